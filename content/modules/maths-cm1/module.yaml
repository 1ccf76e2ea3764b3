title: Mathématiques CM1
summary: Lis les nombres jusqu'à 999 999, pose une division, découvre les fractions et calcule le tour d'un terrain.
kind: grade
subject: maths
language: fr
grade: 4
