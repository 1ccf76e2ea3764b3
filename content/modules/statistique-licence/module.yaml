title: Statistique en licence
summary: Résumer des données, mesurer leur dispersion, utiliser la loi normale et construire un intervalle de confiance.
kind: lmd
subject: maths
language: fr
lmdLevel: L
creditCost: 4
