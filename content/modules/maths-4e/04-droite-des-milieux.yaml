- id: longueur-du-cote
  prompt: Dans un triangle RST, M est le milieu de [RS] et N celui de [RT]. On sait que MN = 7 cm. Combien mesure ST ?
  options:
    - right: 14 cm
    - wrong: 3,5 cm
    - wrong: 7 cm
    - wrong: 21 cm
  explanation: >-
    MN est la moitié de ST, donc ST = 2 × 7 = 14 cm. On trouve 3,5 cm en appliquant la propriété dans le mauvais sens.
- id: quelle-parallele
  prompt: Dans un triangle EFG, K est le milieu de [EF] et L celui de [FG]. À quelle droite (KL) est-elle parallèle ?
  options:
    - wrong: (EF)
    - wrong: (FG)
    - right: (EG)
    - wrong: (EL)
  explanation: >-
    La droite des milieux est parallèle au troisième côté, celui qui ne porte ni K ni L. Elle coupe (EF) en K et (FG) en L.
- id: conclusions-sures
  prompt: Dans un triangle ABC quelconque, I est le milieu de [AB]. La parallèle à (BC) passant par I coupe [AC] en J. Que peut-on affirmer ?
  options:
    - wrong: AI et AJ sont des longueurs égales.
    - right: J est le milieu de [AC].
    - right: BC est le double de IJ.
    - wrong: L'angle en I est droit.
  explanation: >-
    Un milieu et une parallèle donnent un second milieu, J. Le segment [IJ] mesure alors la moitié de [BC]. AI = AJ ne serait vrai que dans un triangle isocèle en A.
- id: triangle-des-milieux
  prompt: Un jardin triangulaire a des côtés de 12 m, 16 m et 20 m. On relie les milieux des trois côtés. Quel est le périmètre du triangle obtenu ?
  options:
    - wrong: 12 m
    - right: 24 m
    - wrong: 48 m
    - wrong: 16 m
  explanation: >-
    Chaque côté du petit triangle est la moitié d'un côté du grand : 6 + 8 + 10 = 24 m. Le jardin entier a un périmètre de 48 m.
- id: donnee-manquante
  prompt: Dans un triangle ABC, P est le milieu de [AB] et Q est un point de [AC]. Quelle donnée permet de prouver que (PQ) est parallèle à (BC) ?
  options:
    - wrong: AP = AQ
    - wrong: AB = AC
    - wrong: PQ = PB
    - right: AQ = QC
  explanation: >-
    Q est sur [AC] ; si AQ = QC, il en est le milieu. La droite (PQ) passe alors par deux milieux. AP = AQ compare des longueurs prises sur deux côtés différents.
