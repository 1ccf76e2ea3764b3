- id: thales-calcul-an
  prompt: Dans un triangle ABC, M est sur [AB], N est sur [AC] et (MN) est parallèle à (BC). AM = 3 cm, AB = 9 cm et AC = 12 cm. Combien mesure AN ?
  options:
    - wrong: 6 cm
    - wrong: 8 cm
    - right: 4 cm
    - wrong: 36 cm
  explanation: >-
    $\frac{AN}{12} = \frac{3}{9}$, donc AN = 12 × 3 ÷ 9 = 4 cm. Les longueurs sont toutes divisées par 3 ; on ne leur enlève pas à toutes 6 cm.
- id: thales-cote-entier
  prompt: Dans un triangle RST, E est sur [RS], F est sur [RT] et (EF) est parallèle à (ST). RE = 4 cm, ES = 6 cm et ST = 15 cm. Combien mesure EF ?
  options:
    - wrong: 10 cm
    - right: 6 cm
    - wrong: 9 cm
    - wrong: 7,5 cm
  explanation: >-
    RS = 4 + 6 = 10 cm, puis EF = 15 × 4 ÷ 10 = 6 cm. On trouve 10 cm en divisant par ES au lieu du côté entier RS.
- id: thales-quotients
  prompt: Dans un triangle EFG, I est sur [EF], J est sur [EG] et (IJ) est parallèle à (FG). Quels quotients sont toujours égaux à $\frac{EI}{EF}$ ?
  options:
    - right: $\frac{EJ}{EG}$
    - wrong: $\frac{EJ}{JG}$
    - wrong: $\frac{FG}{IJ}$
    - right: $\frac{IJ}{FG}$
  explanation: >-
    Chaque quotient divise un côté du petit triangle EIJ par le côté correspondant du grand triangle EFG. JG n'est pas un de ces côtés, et FG doit rester en bas.
- id: thales-conclure
  prompt: Dans un triangle ABC, M est sur [AB] et N sur [AC]. AM = 2, AB = 8, AN = 3 et AC = 12. Que peut-on dire des droites (MN) et (BC) ?
  options:
    - wrong: Elles sont sécantes, car AM et AN diffèrent.
    - wrong: Elles sont parallèles, car M et N sont des milieux.
    - wrong: Elles sont sécantes, car MB et NC diffèrent.
    - right: Elles sont parallèles, car 2 ÷ 8 = 3 ÷ 12.
  explanation: >-
    Les deux quotients valent 0,25 et les points sont dans le même ordre : la réciproque de Thalès s'applique. Ce sont les quotients qui doivent être égaux, pas les longueurs.
- id: ombre-du-poteau
  prompt: Sur un sol plat, un bâton vertical de 1,5 m a une ombre de 2 m. Au même moment, l'ombre d'un poteau vertical mesure 12 m. Quelle est la hauteur du poteau ?
  options:
    - right: 9 m
    - wrong: 16 m
    - wrong: 11,5 m
    - wrong: 6 m
  explanation: >-
    Les rayons du soleil sont parallèles. L'ombre du poteau vaut 6 fois celle du bâton, donc sa hauteur vaut 6 × 1,5 = 9 m. On trouve 16 m en renversant un quotient.
