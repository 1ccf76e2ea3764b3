title: Français CM1
summary: Reconnais les types de phrases, écris les noms au pluriel, conjugue au futur et trouve vite un mot dans le dictionnaire.
kind: grade
subject: french
language: fr
grade: 4
