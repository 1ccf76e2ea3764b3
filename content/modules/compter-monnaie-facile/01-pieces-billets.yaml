- id: plus-grande-valeur
  prompt: Quelle pièce vaut le plus ?
  options:
    - wrong: La pièce de 25 francs
    - wrong: La pièce de 10 francs
    - right: La pièce de 50 francs
  explanation: >-
    50 est plus grand que 25. 50 est aussi plus grand que 10. La pièce de 50 francs vaut le plus.

- id: plus-petit-billet
  prompt: Quel billet vaut le moins ?
  options:
    - right: Le billet de 500 francs
    - wrong: Le billet de 1 000 francs
    - wrong: Le billet de 2 000 francs
  explanation: >-
    500, c'est 5 centaines. 1 000, c'est 10 centaines. 2 000, c'est encore plus. Le billet de 500 francs vaut le moins.

- id: decrire-piece
  prompt: Tu tiens une pièce de monnaie. Quelles phrases sont vraies ?
  options:
    - right: Elle est en métal.
    - wrong: Elle est en papier.
    - right: Elle est dure.
  explanation: >-
    Une pièce est en métal. Le métal est dur. C'est le billet qui est en papier.

- id: ali-ou-binta
  prompt: Ali a trois pièces de 10 francs. Binta a une pièce de 50 francs. Qui a le plus d'argent ?
  options:
    - wrong: Ali a le plus d'argent.
    - right: Binta a le plus d'argent.
    - wrong: Les deux ont autant d'argent.
  explanation: >-
    Ali a plus de pièces. Mais ses pièces font seulement 30 francs. Binta a 50 francs. Elle a le plus d'argent.

- id: echanger-cent
  prompt: Tu as une pièce de 100 francs. Tu l'échanges contre des pièces de 50 francs. Combien de pièces reçois-tu ?
  options:
    - right: 2 pièces
    - wrong: 4 pièces
    - wrong: 5 pièces
  explanation: >-
    50 plus 50 font 100. Tu reçois donc 2 pièces. Avec 4 pièces, tu aurais 200 francs.
