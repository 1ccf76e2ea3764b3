- id: calcul-vergence
  prompt: Une lentille convergente a une distance focale de 25 cm. Quelle est sa vergence ?
  options:
    - right: 4 dioptries
    - wrong: 0,04 dioptrie
    - wrong: 25 dioptries
    - wrong: 0,25 dioptrie
  explanation: >-
    25 cm = 0,25 m, et 1 ÷ 0,25 = 4 dioptries. On trouve 0,04 en gardant les centimètres.
- id: reconnaitre-convergente
  prompt: Quelles propriétés sont celles d'une lentille convergente ?
  options:
    - wrong: Ses bords sont épais.
    - right: Ses bords sont minces.
    - wrong: Elle corrige la myopie.
    - right: Sa vergence est positive.
  explanation: >-
    Une lentille convergente est plus mince aux bords qu'au centre et sa vergence est positive. La myopie se corrige avec une lentille divergente, à bords épais.
- id: rayon-central
  prompt: Que devient un rayon qui passe par le centre optique d'une lentille mince ?
  options:
    - wrong: Il est dévié vers le foyer.
    - wrong: Il revient vers la source.
    - right: Il continue sans être dévié.
    - wrong: Il s'arrête dans le verre.
  explanation: >-
    Un rayon passant par le centre optique n'est pas dévié. Ce sont les rayons parallèles à l'axe qu'une lentille convergente dévie vers son foyer image.
- id: ecran-de-oeil
  prompt: Quelle partie de l'œil joue le rôle d'écran ?
  options:
    - wrong: Le cristallin
    - right: La rétine
    - wrong: La pupille
    - wrong: La cornée
  explanation: >-
    L'image se forme sur la rétine, au fond de l'œil. La cornée et le cristallin font converger la lumière, et la pupille la laisse entrer.
- id: image-oeil-myope
  prompt: Dans un œil myope sans lunettes, où se forme l'image nette d'un arbre lointain ?
  options:
    - wrong: En arrière de la rétine
    - wrong: Exactement sur la rétine
    - wrong: À la surface de la cornée
    - right: En avant de la rétine
  explanation: >-
    L'œil myope est trop convergent : les rayons se croisent trop tôt. Une image située en arrière de la rétine correspond à l'hypermétropie.
