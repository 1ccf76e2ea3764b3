title: Évaluer et gérer un projet
summary: Bâtir un cadre logique, juger la rentabilité d'un investissement, trouver le chemin critique et suivre coûts et délais.
kind: lmd
subject: economics
language: fr
lmdLevel: M
creditCost: 5
