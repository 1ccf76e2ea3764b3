- id: troisieme-angle
  prompt: Deux angles d'un triangle mesurent 45° et 75°. Combien mesure le troisième ?
  options:
    - right: 60°
    - wrong: 120°
    - wrong: 30°
    - wrong: 240°
  explanation: >-
    Les deux angles connus font 120°. Il faut retirer cette somme de 180°, et non de 360° : il reste 60°.
- id: angle-aigu-restant
  prompt: Un triangle rectangle a un angle de 28°. Combien mesure son autre angle aigu ?
  options:
    - wrong: 152°
    - wrong: 72°
    - wrong: 28°
    - right: 62°
  explanation: >-
    Les deux angles aigus font 90° ensemble : 90 − 28 = 62. On trouve 152° en oubliant l'angle droit.
- id: triangles-possibles
  prompt: Avec quelles longueurs peut-on construire un triangle ?
  options:
    - wrong: 2 cm, 5 cm et 8 cm
    - right: 4 cm, 6 cm et 9 cm
    - right: 5 cm, 5 cm et 7 cm
    - wrong: 9 cm, 4 cm et 4 cm
  explanation: >-
    On compare le plus grand côté à la somme des deux autres. 4 + 6 dépasse 9 et 5 + 5 dépasse 7. Mais 2 + 5 n'atteint pas 8, et 4 + 4 n'atteint pas 9.
- id: sommet-isocele
  prompt: Le triangle EFG est isocèle en E. Son angle en F mesure 40°. Combien mesure son angle en E ?
  options:
    - wrong: 70°
    - right: 100°
    - wrong: 140°
    - wrong: 40°
  explanation: >-
    Les angles à la base, en F et en G, mesurent chacun 40°. Il reste 180 − 80 = 100° en E. On trouve 70° en prenant F pour le sommet principal.
- id: triangle-impossible
  prompt: Qu'est-ce qu'un triangle ne peut jamais avoir ?
  options:
    - wrong: trois angles aigus
    - wrong: deux angles égaux
    - right: deux angles obtus
  explanation: >-
    Deux angles obtus dépassent déjà 180° à eux seuls. Trois angles aigus sont possibles : le triangle équilatéral en a trois de 60°.
