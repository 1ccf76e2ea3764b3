title: Écrire et publier un article
summary: Structurer un article scientifique, soigner son résumé, choisir une revue sérieuse et répondre aux évaluateurs.
kind: lmd
subject: methods
language: fr
lmdLevel: D
creditCost: 6
