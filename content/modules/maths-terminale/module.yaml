title: Mathématiques Terminale
summary: Calcule des limites et des intégrales, utilise ln et exp, les nombres complexes et les probabilités pour préparer le Bac.
kind: grade
subject: maths
language: fr
grade: 12
exam: BAC
