- id: sept-fois-huit
  prompt: Combien font 7 × 8 ?
  options:
    - wrong: 48
    - wrong: 15
    - wrong: 54
    - right: 56
  explanation: >-
    Tu peux partir de 7 × 7 = 49 et ajouter encore 7 : cela fait 56. Le nombre 54 est 6 × 9.

- id: minibus-places
  prompt: Un minibus a 18 places. Combien y a-t-il de places dans 4 minibus pareils ?
  options:
    - wrong: 22
    - right: 72
    - wrong: 42
    - wrong: 432
  explanation: 4 × 10 = 40 et 4 × 8 = 32. En tout, 40 + 32 = 72. On trouve 42 si on oublie la retenue.

- id: quarante-fois-cent
  prompt: Combien font 40 × 100 ?
  options:
    - right: 4 000
    - wrong: 400
    - wrong: 140
    - wrong: 40 000
  explanation: >-
    Tu écris deux zéros à droite de 40. Avec celui qu'il avait déjà, cela fait trois zéros : 4 000.

- id: prix-savons
  prompt: Un savon coûte 215 F. Combien coûtent 3 savons ?
  options:
    - wrong: 635 F
    - wrong: 665 F
    - right: 645 F
    - wrong: 218 F
  explanation: 3 × 200 = 600 et 3 × 15 = 45. Le total est 645 F. On trouve 635 en oubliant la retenue.

- id: produits-36
  prompt: Quels produits sont égaux à 36 ?
  options:
    - wrong: 5 × 7
    - right: 4 × 9
    - wrong: 3 × 6
    - right: 6 × 6
  explanation: 4 × 9 et 6 × 6 font 36. Mais 3 × 6 fait 18, et 5 × 7 fait 35.
