- id: diagonale-du-champ
  prompt: Un potager rectangulaire mesure 15 m sur 8 m. Combien mesure sa diagonale ?
  options:
    - wrong: 23 m
    - right: 17 m
    - wrong: 289 m
    - wrong: 11,5 m
  explanation: >-
    La diagonale est une hypoténuse. Son carré vaut 225 + 64 = 289, donc elle mesure $\sqrt{289} = 17$ mètres. 23 m est le trajet qui longe les deux côtés.
- id: cote-angle-droit
  prompt: EFG est rectangle en E, avec FG = 13 cm et EF = 5 cm. Combien mesure EG ?
  options:
    - wrong: 8 cm
    - wrong: 18 cm
    - right: 12 cm
    - wrong: 144 cm
  explanation: >-
    L'hypoténuse est [FG], donc $EG^2 = 169 - 25 = 144$ et EG = 12 cm. On trouve 8 cm en soustrayant les longueurs au lieu de leurs carrés.
- id: triplets
  prompt: Voici les côtés de quatre triangles, en centimètres. Lesquels sont rectangles ?
  options:
    - wrong: 4 ; 5 ; 6
    - right: 9 ; 12 ; 15
    - right: 7 ; 24 ; 25
    - wrong: 8 ; 10 ; 12
  explanation: >-
    81 + 144 = 225 = 15² et 49 + 576 = 625 = 25². En revanche, 16 + 25 ne fait pas 36, et 64 + 100 ne fait pas 144.
- id: sommet-angle-droit
  prompt: Dans un triangle RST, on a $RS^2 = RT^2 + TS^2$. Où se trouve l'angle droit ?
  options:
    - wrong: Au sommet R
    - wrong: Au sommet S
    - right: Au sommet T
  explanation: >-
    Le côté isolé dans l'égalité, [RS], est l'hypoténuse. L'angle droit lui fait face, en T. Il n'est jamais à une extrémité de l'hypoténuse.
- id: hauteur-relative
  prompt: ABC est rectangle en A, avec AB = 6 cm, AC = 8 cm et BC = 10 cm. Combien mesure la hauteur issue de A ?
  options:
    - right: 4,8 cm
    - wrong: 2,4 cm
    - wrong: 7,5 cm
    - wrong: 5 cm
  explanation: >-
    La hauteur multipliée par 10 vaut 6 × 8 = 48 : elle mesure 4,8 cm. La moitié de l'hypoténuse, 5 cm, est la longueur de la médiane, pas de la hauteur.
