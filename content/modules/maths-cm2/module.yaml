title: Mathématiques CM2
summary: Calcule avec les décimaux, les fractions, les prix, les aires et les vitesses pour résoudre les problèmes du CEP.
kind: grade
subject: maths
language: fr
grade: 5
exam: CEP
