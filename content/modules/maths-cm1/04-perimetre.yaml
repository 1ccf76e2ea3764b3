- id: enclos-carre
  prompt: Un enclos carré a 9 m de côté. Quel est son périmètre ?
  options:
    - wrong: 18 m
    - wrong: 81 m
    - right: 36 m
    - wrong: 13 m
  explanation: >-
    Le carré a quatre côtés égaux : 9 × 4 = 36 m. Avec 18 m, on ne compte que deux côtés.
- id: tour-de-la-cour
  prompt: Une cour rectangulaire mesure 30 m sur 20 m. Quel est son périmètre ?
  options:
    - right: 100 m
    - wrong: 50 m
    - wrong: 600 m
    - wrong: 80 m
  explanation: >-
    30 + 20 = 50 m, mais ce n'est que la moitié du tour. Le périmètre est 50 × 2 = 100 m.
- id: cote-du-foulard
  prompt: Le périmètre d'un foulard carré est de 200 cm. Combien mesure un côté ?
  options:
    - wrong: 100 cm
    - right: 50 cm
    - wrong: 800 cm
    - wrong: 196 cm
  explanation: >-
    On partage le tour entre les quatre côtés : 200 ÷ 4 = 50 cm. En divisant par 2, on trouve la longueur de deux côtés.
- id: meme-perimetre
  prompt: Quelles figures ont un périmètre de 20 cm ?
  options:
    - wrong: un rectangle de 5 cm sur 4 cm
    - right: un carré de 5 cm de côté
    - right: un rectangle de 7 cm sur 3 cm
    - wrong: un carré de 10 cm de côté
  explanation: >-
    5 × 4 = 20 pour le petit carré, et (7 + 3) × 2 = 20. Le rectangle de 5 cm sur 4 cm a un tour de 18 cm, et le grand carré un tour de 40 cm.
- id: bord-de-la-natte
  prompt: Une natte rectangulaire mesure 2 m de long et 80 cm de large. Quel est son périmètre ?
  options:
    - wrong: 164 cm
    - wrong: 280 cm
    - wrong: 160 cm
    - right: 560 cm
  explanation: >-
    On convertit d'abord : 2 m = 200 cm. Puis (200 + 80) × 2 = 560 cm. On trouve 164 si on mélange les mètres et les centimètres.
