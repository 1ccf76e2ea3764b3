title: Français Première
summary: Analyse une argumentation et une scène de théâtre, situe les mouvements du XIXe siècle et étudie l'épopée africaine.
kind: grade
subject: french
language: fr
grade: 11
