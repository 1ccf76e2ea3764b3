title: Français 3e
summary: Argumente, résume un texte, analyse une phrase et accorde les participes pour aborder le français du BEPC.
kind: grade
subject: french
language: fr
grade: 9
exam: BEPC
