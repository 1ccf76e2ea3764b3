- id: composer-nombre
  prompt: Quel nombre est fait de 5 milliers et 3 dizaines ?
  options:
    - right: 5 030
    - wrong: 530
    - wrong: 5 003
    - wrong: 5 300
  explanation: 5 000 + 30 = 5 030. Les zéros gardent la place des centaines et des unités.

- id: difference-73-28
  prompt: Combien font 73 − 28 ?
  options:
    - wrong: 51
    - right: 45
    - wrong: 55
    - wrong: 101
  explanation: >-
    Casse une dizaine : 13 − 8 = 5. Il reste 6 dizaines, et 6 − 2 = 4. On trouve 55 si on oublie la dizaine cassée.

- id: reste-marche
  prompt: Maman part au marché avec 2 500 F. Elle dépense 1 350 F. Combien lui reste-t-il ?
  options:
    - wrong: 1 250 F
    - wrong: 3 850 F
    - right: 1 150 F
    - wrong: 1 050 F
  explanation: >-
    Dépenser, c'est enlever : 2 500 − 1 350 = 1 150. Vérifie : 1 150 + 1 350 = 2 500.

- id: verifier-soustraction
  prompt: Tu as trouvé 640 − 215 = 425. Quelle addition permet de vérifier ?
  options:
    - right: 425 + 215
    - wrong: 640 + 215
    - wrong: 640 + 425
  explanation: >-
    Remets ce que tu as enlevé : 425 + 215. Tu dois retrouver le nombre de départ, 640.

- id: valoir-mille
  prompt: Quelles quantités valent 1 000 ?
  options:
    - right: 100 dizaines
    - wrong: 10 dizaines
    - wrong: 100 centaines
    - right: 10 centaines
  explanation: 10 × 100 et 100 × 10 font 1 000. Mais 10 dizaines font 100, et 100 centaines font 10 000.
