- id: lesquels-sont-premiers
  prompt: Quels nombres sont premiers ?
  options:
    - right: 2
    - wrong: 1
    - right: 31
    - wrong: 39
    - right: 47
  explanation: >-
    2, 31 et 47 ont exactement deux diviseurs. Le nombre 1 n'en a qu'un, et 39 = 3 × 13, bien qu'il soit impair.
- id: decomposer-60
  prompt: Quelle est la décomposition de 60 en produit de facteurs premiers ?
  options:
    - wrong: $4\times3\times5$
    - wrong: $2\times3\times10$
    - wrong: $2\times3^2\times5$
    - right: $2^2\times3\times5$
  explanation: >-
    60 = 2 × 2 × 3 × 5. Les produits qui contiennent 4 ou 10 valent bien 60, mais 4 et 10 ne sont pas premiers.
- id: recomposer
  prompt: Quel nombre est égal à $2^3\times5$ ?
  options:
    - wrong: 30
    - right: 40
    - wrong: 13
    - wrong: 45
  explanation: >-
    $2^3$ vaut 2 × 2 × 2 = 8, puis 8 × 5 = 40. On trouve 30 en confondant $2^3$ avec 2 × 3.
- id: tester-91
  prompt: Le nombre 91 est-il premier ?
  options:
    - right: Non, il est divisible par 7.
    - wrong: Non, il est divisible par 3.
    - wrong: Oui, car c'est un nombre impair.
    - wrong: Oui, car il se termine par 1.
  explanation: >-
    91 = 7 × 13. Il n'est divisible ni par 2, ni par 3, ni par 5, mais il fallait poursuivre les essais jusqu'à 7.
- id: premier-suivant
  prompt: Quel est le plus petit nombre premier supérieur à 31 ?
  options:
    - wrong: 33
    - wrong: 35
    - right: 37
    - wrong: 41
  explanation: >-
    On écarte les nombres pairs, puis 33 = 3 × 11 et 35 = 5 × 7. Le nombre 37 est premier. 41 l'est aussi, mais il vient après.
