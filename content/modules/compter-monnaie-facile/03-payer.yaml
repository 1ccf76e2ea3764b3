- id: beignet-orange
  prompt: Un beignet coûte 25 francs. Une orange coûte 50 francs. Quel est le prix total ?
  options:
    - wrong: 25 francs
    - wrong: 70 francs
    - right: 75 francs
  explanation: >-
    Ajoute les deux prix. 50 plus 20 font 70. Ajoute encore 5. Le prix total est de 75 francs.

- id: deux-oeufs
  prompt: Un œuf coûte 125 francs. Combien coûtent deux œufs ?
  options:
    - right: 250 francs
    - wrong: 127 francs
    - wrong: 125 francs
  explanation: >-
    Il y a deux œufs. Compte le prix deux fois. 125 plus 125 font 250.

- id: achats-possibles
  prompt: Tu as 200 francs. Tu veux acheter une seule chose. Quels achats sont possibles ?
  options:
    - wrong: Un cahier à 250 francs
    - right: Un crayon à 100 francs
    - right: Un savon à 200 francs
  explanation: >-
    Le crayon coûte moins de 200 francs. Le savon coûte juste 200 francs. Le cahier est trop cher.

- id: argent-manquant
  prompt: Un jus coûte 300 francs. Adama a 200 francs. Combien lui manque-t-il ?
  options:
    - wrong: 500 francs
    - right: 100 francs
    - wrong: 300 francs
  explanation: >-
    Adama a déjà 200 francs. 200 plus 100 font 300. Il lui manque 100 francs.

- id: payer-juste
  prompt: Un ananas coûte 600 francs. Tu donnes un billet de 500 francs. Que faut-il ajouter pour payer juste ?
  options:
    - wrong: Deux pièces de 25 francs
    - wrong: Deux pièces de 100 francs
    - right: Deux pièces de 50 francs
  explanation: >-
    De 500 à 600, il manque 100 francs. Deux pièces de 50 francs font 100 francs. Deux pièces de 100 francs, c'est trop.
