- id: trouver-le-sommet
  prompt: Quel est le sommet de l'angle $\widehat{KLM}$ ?
  options:
    - wrong: le point K
    - wrong: le point M
    - right: le point L
  explanation: >-
    Le sommet est la lettre du milieu, et non la première. Les points K et M sont chacun sur un côté de l'angle.
- id: angles-obtus
  prompt: Quelles mesures sont celles d'angles obtus ?
  options:
    - wrong: 89°
    - right: 95°
    - wrong: 90°
    - right: 160°
    - right: 179°
  explanation: >-
    Un angle obtus mesure plus de 90° et moins de 180°, même de très peu. À 90° exactement, l'angle est droit ; à 89°, il est encore aigu.
- id: bissectrice
  prompt: On trace la bissectrice d'un angle de 70°. Combien mesure chacun des deux angles ainsi formés ?
  options:
    - right: 35°
    - wrong: 140°
    - wrong: 45°
    - wrong: 20°
  explanation: >-
    La bissectrice partage l'angle en deux parts égales : 70 ÷ 2 = 35. Elle ne donne 45° que pour un angle droit.
- id: double-graduation
  prompt: Bintou mesure un angle plus ouvert qu'un angle droit. Sur son rapporteur bien placé, le second côté passe sur 65 et 115. Combien mesure l'angle ?
  options:
    - wrong: 65°
    - right: 115°
    - wrong: 180°
    - wrong: 50°
  explanation: >-
    L'angle est obtus, donc il dépasse 90° : il mesure 115°. Le nombre 65 appartient à la graduation qui part de l'autre zéro.
- id: cotes-prolonges
  prompt: Un angle mesure 40°. On prolonge ses côtés pour que les traits soient deux fois plus longs. Combien mesure-t-il alors ?
  options:
    - wrong: 80°
    - wrong: 20°
    - wrong: 160°
    - right: 40°
  explanation: >-
    La mesure d'un angle dépend seulement de l'écartement de ses côtés. Allonger les traits ne change pas l'ouverture.
