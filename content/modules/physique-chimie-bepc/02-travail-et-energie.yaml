- id: travail-charrette
  prompt: Un âne tire une charrette sur 50 m, avec une force de 200 N dans le sens du déplacement. Quel travail fournit-il ?
  options:
    - wrong: 4 J
    - right: 10 000 J
    - wrong: 250 J
    - wrong: 100 000 J
  explanation: >-
    Le travail vaut 200 × 50 = 10 000 J. La force est déjà en newtons : il ne faut pas la multiplier par l'intensité de la pesanteur.
- id: puissance-treuil
  prompt: Un treuil fournit un travail de 6 000 J en 2 minutes. Quelle est sa puissance ?
  options:
    - wrong: 3 000 W
    - wrong: 12 000 W
    - wrong: 100 W
    - right: 50 W
  explanation: >-
    2 minutes font 120 s, et 6 000 ÷ 120 = 50 W. On trouve 3 000 W en laissant la durée en minutes.
- id: energie-du-ballon
  prompt: Un ballon de 0,4 kg se déplace à 10 m/s. Quelle est son énergie cinétique ?
  options:
    - right: 20 J
    - wrong: 2 J
    - wrong: 40 J
    - wrong: 4 J
  explanation: >-
    Le carré de la vitesse vaut 100, et 0,5 × 0,4 × 100 = 20 J. Oublier le carré donne 2 J ; oublier la moitié donne 40 J.
- id: chute-noix
  prompt: Une noix de coco tombe. On néglige les frottements. Que se passe-t-il pendant la chute ?
  options:
    - right: Son énergie cinétique augmente.
    - wrong: Son énergie mécanique augmente.
    - right: Son énergie potentielle diminue.
    - wrong: Son poids fait un travail résistant.
  explanation: >-
    Elle perd de la hauteur et gagne de la vitesse, mais la somme des deux énergies reste constante. Le poids aide le mouvement : son travail est moteur.
- id: travail-du-poids-a-plat
  prompt: Une caisse de poids 300 N glisse de 4 m sur un sol horizontal. Que vaut le travail de son poids ?
  options:
    - wrong: 1 200 J
    - wrong: 75 J
    - right: 0 J
    - wrong: 300 J
  explanation: >-
    Le poids est vertical, donc perpendiculaire au déplacement : il ne travaille pas. Il fournirait 1 200 J si la caisse descendait de 4 m.
