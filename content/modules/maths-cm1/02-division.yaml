- id: partage-oranges
  prompt: On partage 96 oranges en parts égales entre 4 vendeuses. Combien chacune en reçoit-elle ?
  options:
    - wrong: 21
    - right: 24
    - wrong: 92
    - wrong: 384
  explanation: >-
    En 9, il y a 2 fois 4 et il reste 1. J'abaisse le 6 : en 16, il y a 4 fois 4. Cela fait 24. On trouve 21 si on oublie la dizaine qui reste.
- id: restes-possibles
  prompt: On divise un nombre entier par 5. Quels restes sont possibles ?
  options:
    - right: 0
    - wrong: 5
    - right: 4
    - wrong: 7
  explanation: >-
    Le reste est plus petit que le diviseur : 0, 1, 2, 3 ou 4. S'il reste 5 ou plus, le partage n'est pas fini.
- id: quotient-de-824
  prompt: Combien font 824 ÷ 4 ?
  options:
    - wrong: 26
    - wrong: 260
    - wrong: 201
    - right: 206
  explanation: >-
    En 8, il y a 2 fois 4. En 2, il y a 0 fois 4 : j'écris 0. En 24, il y a 6 fois 4. On vérifie : 206 × 4 = 824.
- id: nom-du-resultat
  prompt: On divise 45 par 7. On trouve 6 et il reste 3. Comment s'appelle le nombre 6 ?
  options:
    - right: le quotient
    - wrong: le dividende
    - wrong: le diviseur
  explanation: >-
    Le résultat d'une division est le quotient. Ici, 45 est le dividende et 7 est le diviseur.
- id: pirogues
  prompt: Une pirogue porte 8 passagers au plus. Combien de pirogues faut-il au moins pour porter 50 passagers en même temps ?
  options:
    - wrong: 6
    - wrong: 2
    - right: 7
    - wrong: 42
  explanation: >-
    50 = (8 × 6) + 2. Avec 6 pirogues, 2 passagers restent sur la rive. Il faut donc une septième pirogue.
