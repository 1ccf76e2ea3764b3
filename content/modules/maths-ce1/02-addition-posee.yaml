- id: somme-38-24
  prompt: Combien font 38 + 24 ?
  options:
    - wrong: 52
    - wrong: 512
    - right: 62
    - wrong: 14
  explanation: >-
    8 + 4 = 12 : tu écris 2 et tu retiens 1. Puis 1 + 3 + 2 = 6. Sans la retenue, tu trouverais 52.

- id: eleves-classe
  prompt: Dans une classe, il y a 29 filles et 26 garçons. Combien y a-t-il d'élèves ?
  options:
    - right: 55
    - wrong: 415
    - wrong: 45
    - wrong: 54
  explanation: >-
    9 + 6 = 15 : tu écris 5 et tu retiens 1. Puis 1 + 2 + 2 = 5. Il y a 55 élèves.

- id: somme-43-5
  prompt: Combien font 43 + 5 ?
  options:
    - wrong: 93
    - right: 48
    - wrong: 58
  explanation: >-
    Le 5 se place sous les unités : 3 + 5 = 8. Si tu le mets sous les dizaines, tu trouves 93 par erreur.

- id: somme-156-27
  prompt: Combien font 156 + 27 ?
  options:
    - wrong: 173
    - right: 183
    - wrong: 426
  explanation: >-
    6 + 7 = 13 : tu écris 3 et tu retiens 1. Puis 1 + 5 + 2 = 8. La centaine ne change pas : 183.

- id: avec-retenue
  prompt: Quelles additions ont une retenue ?
  options:
    - right: 36 + 17
    - wrong: 61 + 18
    - wrong: 52 + 34
    - right: 45 + 25
  explanation: >-
    Regarde les unités : 6 + 7 = 13 et 5 + 5 = 10. Dès que tu arrives à 10, il y a une retenue.
