- id: somme-et-produit
  prompt: Combien vaut 8 + 2 × 5 ?
  options:
    - wrong: 50
    - right: 18
    - wrong: 15
    - wrong: 42
  explanation: >-
    La multiplication est prioritaire : 2 × 5 = 10, puis 8 + 10 = 18. Pour obtenir 50, il faudrait des parenthèses autour de 8 + 2.
- id: division-puis-produit
  prompt: Combien vaut 36 ÷ 6 × 3 ?
  options:
    - right: 18
    - wrong: 2
    - wrong: 9
    - wrong: 108
  explanation: >-
    Les deux opérations ont la même priorité, donc on va de gauche à droite : 36 ÷ 6 = 6, puis 6 × 3 = 18. On trouve 2 si on commence à tort par 6 × 3.
- id: monnaie-des-pains
  prompt: Yao achète 4 pains à 150 F l'un et paie avec 1 000 F. Quel calcul donne la monnaie rendue ?
  options:
    - wrong: (1 000 − 150) × 4
    - wrong: 1 000 − 150 + 4
    - right: 1 000 − 4 × 150
    - wrong: (1 000 − 4) × 150
  explanation: >-
    On retire de 1 000 le prix des pains, 4 × 150 = 600. La multiplication étant prioritaire, aucune parenthèse n'est nécessaire. On rend 400 F.
- id: calculs-egaux
  prompt: Quels calculs ont pour résultat 20 ?
  options:
    - right: (7 + 3) × 2
    - wrong: 7 + 3 × 2
    - wrong: 30 − 6 + 4
    - right: 26 − 2 × 3
  explanation: >-
    (7 + 3) × 2 = 10 × 2 = 20 et 26 − 2 × 3 = 26 − 6 = 20. En revanche, 7 + 3 × 2 = 13 et 30 − 6 + 4 = 28.
- id: avec-des-decimaux
  prompt: Combien vaut 12 − 2 × (1,5 + 2,5) ?
  options:
    - wrong: 40
    - wrong: 11,5
    - wrong: 17,5
    - right: 4
  explanation: >-
    Les parenthèses valent 4. Ensuite, 2 × 4 = 8, puis 12 − 8 = 4. On obtient 40 en effectuant la soustraction avant la multiplication.
