title: Mathématiques CP
summary: Compte jusqu'à 20, ajoute, enlève et reconnais les formes autour de toi.
kind: grade
subject: maths
language: fr
grade: 1
