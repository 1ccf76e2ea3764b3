title: Concevoir sa thèse
summary: Passer d'un thème à une question de recherche, situer votre apport, choisir une méthode et préparer un terrain éthique.
kind: lmd
subject: methods
language: fr
lmdLevel: D
