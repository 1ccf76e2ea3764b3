title: Français CE2
summary: Accorde le verbe et l'adjectif, conjugue au futur et cherche le sens des mots dans le dictionnaire.
kind: grade
subject: french
language: fr
grade: 3
