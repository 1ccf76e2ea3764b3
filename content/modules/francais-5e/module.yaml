title: Français 5e
summary: Enrichis le groupe nominal, accorde le participe passé, rédige un portrait et fais parler tes personnages.
kind: grade
subject: french
language: fr
grade: 7
