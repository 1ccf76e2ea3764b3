title: Français 6e
summary: Suis les étapes d'un conte, raconte au passé, repère les compléments d'objet et comprends comment se forment les mots.
kind: grade
subject: french
language: fr
grade: 6
