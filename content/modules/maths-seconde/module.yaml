title: Mathématiques Seconde
summary: Manie intervalles et valeur absolue, lis une fonction, dresse un tableau de signes et calcule un produit scalaire.
kind: grade
subject: maths
language: fr
grade: 10
