title: Français CM2
summary: Analyse une phrase, conjugue au passé, évite les pièges de la dictée et rédige un récit pour le CEP.
kind: grade
subject: french
language: fr
grade: 5
exam: CEP
