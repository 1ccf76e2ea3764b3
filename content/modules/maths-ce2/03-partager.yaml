- id: partage-dattes
  prompt: On partage 24 dattes entre 4 enfants, en parts égales. Combien chacun en reçoit-il ?
  options:
    - wrong: 8
    - wrong: 20
    - wrong: 28
    - right: 6
  explanation: 4 × 6 = 24, donc chacun reçoit 6 dattes. Si tu trouves 20, tu as enlevé 4 au lieu de partager.

- id: reste-23-par-5
  prompt: Quel est le reste de la division de 23 par 5 ?
  options:
    - wrong: 2
    - wrong: 4
    - right: 3
    - wrong: 8
  explanation: 5 × 4 = 20, et 23 − 20 = 3. Le reste est 3. Le nombre 4 est le quotient.

- id: moitie-cinquante
  prompt: Quelle est la moitié de 50 ?
  options:
    - wrong: 100
    - wrong: 48
    - wrong: 20
    - right: 25
  explanation: 25 + 25 = 50, donc la moitié de 50 est 25. Le nombre 100 est son double.

- id: tas-oranges
  prompt: Kadia a 29 oranges. Combien de tas complets de 3 oranges peut-elle faire au plus ?
  options:
    - wrong: 8
    - right: 9
    - wrong: 26
    - wrong: 10
  explanation: >-
    3 × 9 = 27 : elle fait 9 tas et il reste 2 oranges. Pour 10 tas, il en faudrait 30.

- id: sans-reste
  prompt: Quels nombres peut-on diviser par 4 sans reste ?
  options:
    - right: 16
    - right: 28
    - wrong: 14
    - wrong: 22
  explanation: >-
    16 et 28 sont dans la table de 4 : 4 × 4 et 4 × 7. Avec 14 ou 22, il reste 2.
