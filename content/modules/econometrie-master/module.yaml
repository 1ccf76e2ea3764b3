title: Économétrie appliquée
summary: Estimer et lire une régression, tester un coefficient, repérer l'endogénéité et évaluer l'effet d'un programme.
kind: lmd
subject: economics
language: fr
lmdLevel: M
creditCost: 6
