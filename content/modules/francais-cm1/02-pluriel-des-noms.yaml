- id: pluriel-hopital
  prompt: Quel est le pluriel de « un hôpital » ?
  options:
    - right: des hôpitaux
    - wrong: des hôpitals
    - wrong: des hôpiteaux
  explanation: >-
    La fin -al devient -aux, sans e. On écrit -eaux seulement quand le singulier finit par -eau.
- id: noms-en-ou
  prompt: Quels noms prennent un x au pluriel ?
  options:
    - wrong: un boubou
    - right: un genou
    - wrong: un trou
    - right: un bijou
    - right: un caillou
  explanation: >-
    Genou, bijou et caillou font partie des sept noms en -ou qui prennent un x. Les autres prennent un s : des boubous, des trous.
- id: chez-le-mecanicien
  prompt: >-
    Complète : « Le mécanicien change les ___ et les ___. »
  options:
    - wrong: pneux, tuyaux
    - wrong: pneus, tuyaus
    - right: pneus, tuyaux
    - wrong: pneux, tuyaus
  explanation: >-
    Les noms en -au et en -eu prennent en général un x : des tuyaux. « Pneu » est une exception : des pneus.
- id: nom-qui-ne-change-pas
  prompt: Lequel de ces noms s'écrit de la même façon au singulier ?
  options:
    - wrong: des jeux
    - wrong: des amis
    - wrong: des choux
    - right: des prix
  explanation: >-
    On écrit « un prix » : le x est déjà là au singulier. Les autres perdent leur dernière lettre : un jeu, un ami, un chou.
- id: betes-de-la-savane
  prompt: Quel est le pluriel de « un chacal et un lionceau » ?
  options:
    - wrong: des chacaux et des lionceaux
    - right: des chacals et des lionceaux
    - wrong: des chacals et des lionceaus
  explanation: >-
    « Chacal » est une exception, comme bal et festival : il prend un s. « Lionceau » finit par -eau et prend un x.
