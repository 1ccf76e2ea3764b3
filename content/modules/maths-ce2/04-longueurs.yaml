- id: hauteur-porte
  prompt: Quelle peut être la hauteur de la porte d'une classe ?
  options:
    - right: 2 m
    - wrong: 2 km
    - wrong: 2 mm
    - wrong: 2 cm
  explanation: >-
    Une porte est un peu plus haute qu'un adulte : environ 2 m. Deux centimètres, c'est à peu près la largeur d'un
    pouce.

- id: taille-enfant
  prompt: Nadia mesure 1 m et 25 cm. Quelle est sa taille en centimètres ?
  options:
    - wrong: 1 025 cm
    - wrong: 26 cm
    - wrong: 35 cm
    - right: 125 cm
  explanation: 1 m vaut 100 cm. Donc 100 + 25 = 125 cm. Il faut changer le mètre en centimètres avant d'ajouter.

- id: tour-jardin
  prompt: Un jardin rectangulaire mesure 8 m de long et 5 m de large. Quel est son périmètre ?
  options:
    - wrong: 40 m
    - right: 26 m
    - wrong: 21 m
    - wrong: 13 m
  explanation: >-
    Ajoute les quatre côtés : 8 + 5 + 8 + 5 = 26 m. Avec 13 m, tu n'as que la moitié du tour.

- id: tour-mouchoir
  prompt: Un mouchoir carré a 20 cm de côté. Quel est son périmètre ?
  options:
    - wrong: 40 cm
    - wrong: 400 cm
    - right: 80 cm
    - wrong: 24 cm
  explanation: >-
    Le carré a quatre côtés égaux : 20 × 4 = 80 cm. Avec 40 cm, tu n'as compté que deux côtés.

- id: plus-un-metre
  prompt: Quelles longueurs dépassent 1 m ?
  options:
    - wrong: 200 mm
    - right: 130 cm
    - wrong: 95 cm
    - right: 1 km
  explanation: >-
    1 m vaut 100 cm : 130 cm et 1 km sont plus longs. 200 mm ne font que 20 cm.
