- id: chiffre-dizaines
  prompt: Quel est le chiffre des dizaines dans 582 ?
  options:
    - wrong: 2
    - wrong: 5
    - right: 8
  explanation: Dans 582, il y a 5 centaines, 8 dizaines et 2 unités. Le chiffre des dizaines est au milieu.

- id: centaines-et-unites
  prompt: Quel nombre est fait de 4 centaines et 7 unités ?
  options:
    - wrong: 470
    - wrong: 47
    - wrong: 4 007
    - right: 407
  explanation: 400 + 7 = 407. Il faut un zéro à la place des dizaines.

- id: apres-399
  prompt: Quel nombre vient juste après 399 ?
  options:
    - wrong: 300
    - right: 400
    - wrong: 398
    - wrong: 410
  explanation: >-
    99 et encore 1, cela fait une nouvelle centaine. Tu passes de 3 centaines à 4 centaines : 400.

- id: tas-de-dix
  prompt: Combien de tas de 10 noix faut-il pour avoir 100 noix ?
  options:
    - right: 10
    - wrong: 100
    - wrong: 90
  explanation: >-
    Compte de 10 en 10 jusqu'à 100 : tu dis 10 nombres. Une centaine vaut 10 dizaines.

- id: plus-que-450
  prompt: Quels nombres sont plus grands que 450 ?
  options:
    - wrong: 399
    - wrong: 405
    - right: 461
    - right: 504
  explanation: >-
    504 a plus de centaines que 450. 461 a autant de centaines, mais plus de dizaines. 405 et 399 viennent avant 450.
