title: Mathématiques CE1
summary: Lis les nombres jusqu'à 999, pose une addition, découvre la multiplication et rends la monnaie.
kind: grade
subject: maths
language: fr
grade: 2
