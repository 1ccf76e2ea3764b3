- id: roues-motos
  prompt: Une moto a 2 roues. Combien de roues ont 6 motos ?
  options:
    - wrong: 8
    - wrong: 10
    - right: 12
  explanation: >-
    Il y a 6 fois 2 roues : 6 × 2 = 12. Si tu trouves 8, tu as fait 6 + 2.

- id: remplacer-addition
  prompt: Quel calcul remplace 5 + 5 + 5 ?
  options:
    - right: 3 × 5
    - wrong: 5 × 5
    - wrong: 3 + 5
  explanation: Le nombre 5 est écrit 3 fois. C'est donc 3 × 5, qui fait 15.

- id: boites-craies
  prompt: Tu as 7 boîtes de 10 craies. Combien as-tu de craies ?
  options:
    - wrong: 700
    - wrong: 17
    - right: 70
  explanation: >-
    7 boîtes de 10, ce sont 7 dizaines : 70. Si tu trouves 17, tu as fait une addition.

- id: double-de-huit
  prompt: Quel est le double de 8 ?
  options:
    - right: 16
    - wrong: 4
    - wrong: 10
  explanation: >-
    Le double, c'est deux fois le nombre : 8 + 8 = 16. Le nombre 4 est la moitié de 8.

- id: faire-vingt
  prompt: Quels calculs font 20 ?
  options:
    - right: 2 × 10
    - wrong: 5 + 4
    - wrong: 10 × 10
    - right: 5 × 4
  explanation: >-
    2 × 10 et 5 × 4 font 20. Attention : 10 + 10 fait 20, mais 10 × 10 fait 100.
