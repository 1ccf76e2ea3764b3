- id: sept-moins-deux
  prompt: Combien font 7 − 2 ?
  options:
    - wrong: 6
    - wrong: 9
    - right: 5
  explanation: >-
    Pars de 7 et recule de 2 : 6, 5. Si tu trouves 9, tu as ajouté.

- id: craies-maitre
  prompt: Le maître a 10 craies. Il en donne 4. Combien de craies lui reste-t-il ?
  options:
    - wrong: 14
    - right: 6
    - wrong: 4
  explanation: Lève 10 doigts. Baisse 4 doigts. Il reste 6 doigts levés.

- id: bananes-singe
  prompt: Un singe a 5 bananes. Il mange les 5 bananes. Combien en reste-t-il ?
  options:
    - right: 0
    - wrong: 10
    - wrong: 5
  explanation: >-
    Le singe a tout mangé. Il ne reste rien : 5 − 5 = 0.

- id: perles-ami
  prompt: Amina a 8 perles. Elle perd 3 perles. Quel calcul donne ce qui reste ?
  options:
    - wrong: 3 − 3
    - wrong: 8 + 3
    - right: 8 − 3
  explanation: Perdre, c'est avoir moins. Tu pars de 8 et tu enlèves 3.

- id: reste-trois
  prompt: Quels calculs font 3 ?
  options:
    - wrong: 7 − 3
    - right: 5 − 2
    - wrong: 3 − 1
    - right: 4 − 1
  explanation: 5 − 2 et 4 − 1 font 3. Mais 7 − 3 fait 4, et 3 − 1 fait 2.
