title: Mathématiques 4e
summary: Multiplie et divise des rationnels, utilise les puissances, résous une équation et démontre avec la droite des milieux.
kind: grade
subject: maths
language: fr
grade: 8
