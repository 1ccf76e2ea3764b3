title: Mathématiques 5e
summary: Calcule avec les nombres relatifs et les fractions, décompose un entier en facteurs premiers et raisonne dans un triangle.
kind: grade
subject: maths
language: fr
grade: 7
