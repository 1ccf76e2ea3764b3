- id: deux-pieces
  prompt: Tu as une pièce de 100 francs et une pièce de 50 francs. Combien as-tu en tout ?
  options:
    - wrong: 105 francs
    - right: 150 francs
    - wrong: 200 francs
  explanation: >-
    Pars de 100. Ajoute 50. Tu as 150 francs. Pour faire 200 francs, il manque encore 50 francs.

- id: trois-pieces
  prompt: Fanta a trois pièces de 100 francs. Combien a-t-elle en tout ?
  options:
    - wrong: 103 francs
    - wrong: 200 francs
    - right: 300 francs
  explanation: >-
    Chaque pièce vaut 100 francs. Compte trois fois : 100, 200, 300. Il ne faut pas ajouter 3 à 100.

- id: billet-et-piece
  prompt: Yao a un billet de 500 francs. Il reçoit une pièce de 25 francs. Combien a-t-il maintenant ?
  options:
    - right: 525 francs
    - wrong: 750 francs
    - wrong: 475 francs
  explanation: >-
    Yao reçoit de l'argent. Il faut donc ajouter. 500 plus 25 font 525.

- id: bien-compter
  prompt: Tu comptes tes pièces. Quels gestes t'aident à trouver le bon total ?
  options:
    - right: Trier les pièces par valeur
    - right: Mettre à part les pièces comptées
    - wrong: Remettre les pièces comptées dans le tas
  explanation: >-
    Trie d'abord tes pièces. Puis mets à part chaque pièce comptée. Sinon, tu peux la compter deux fois.

- id: continuer-compte
  prompt: Tu as déjà compté 250 francs. Il reste une pièce de 50 francs. Quel est le total ?
  options:
    - wrong: 255 francs
    - right: 300 francs
    - wrong: 200 francs
  explanation: >-
    Ajoute la dernière pièce. 250 plus 50 font 300. Tu trouves 255 ? Tu as ajouté 5 au lieu de 50.
