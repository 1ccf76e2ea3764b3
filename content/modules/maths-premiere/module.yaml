title: Mathématiques Première
summary: Résous des problèmes du second degré, dérive une fonction, calcule avec des suites et apprends à dénombrer.
kind: grade
subject: maths
language: fr
grade: 11
