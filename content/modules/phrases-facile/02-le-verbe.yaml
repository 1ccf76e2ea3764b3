- id: action-fanta
  prompt: >-
    « Fanta lance la balle. » Quel mot est le verbe ?
  options:
    - wrong: Fanta
    - right: lance
    - wrong: balle
  explanation: >-
    Que fait Fanta ? Elle lance. Le verbe est « lance ». La balle est une chose.

- id: action-poisson
  prompt: >-
    « Le petit poisson nage. » Quel mot est le verbe ?
  options:
    - wrong: petit
    - wrong: poisson
    - right: nage
  explanation: >-
    Que fait le poisson ? Il nage. Le mot « poisson » est le nom de l'animal.

- id: mots-action
  prompt: Quels mots disent une action ?
  options:
    - wrong: panier
    - right: danser
    - right: sauter
  explanation: >-
    Danser et sauter sont des actions. Ces mots sont des verbes. Un panier est une chose.

- id: completer-yao
  prompt: Il manque un verbe entre « Yao » et « une banane ». Quel mot choisis-tu ?
  options:
    - right: mange
    - wrong: repas
    - wrong: sucrée
  explanation: >-
    On dit : « Yao mange une banane. » Le mot « mange » dit l'action. Le mot « repas » est un nom.

- id: role-balaie
  prompt: >-
    « Papa balaie la cour. » Que dit le mot « balaie » ?
  options:
    - wrong: Où se trouve Papa
    - right: Ce que fait Papa
    - wrong: Comment est Papa
  explanation: >-
    Le mot « balaie » est le verbe. Il dit ce que fait Papa. Le lieu, c'est la cour.
