title: Mathématiques CE2
summary: Soustrais de grands nombres, multiplie, partage et mesure des longueurs pour résoudre des problèmes.
kind: grade
subject: maths
language: fr
grade: 3
