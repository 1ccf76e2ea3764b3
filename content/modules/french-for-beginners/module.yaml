title: French for beginners
summary: Greet people, shop at the market, talk about your day and find your way in French, with every step explained in English.
kind: language
subject: french
language: en
