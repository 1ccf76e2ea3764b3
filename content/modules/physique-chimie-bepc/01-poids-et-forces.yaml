- id: poids-igname
  prompt: Quel est le poids d'une igname de 2 500 g ? Prends $g = 10 \text{ N/kg}$.
  options:
    - wrong: 2,5 N
    - wrong: 250 N
    - right: 25 N
    - wrong: 25 000 N
  explanation: >-
    2 500 g = 2,5 kg, et 2,5 × 10 = 25 N. On trouve 25 000 N en oubliant de convertir les grammes.
- id: mesurer-une-force
  prompt: Quel appareil mesure la valeur d'une force ?
  options:
    - right: Le dynamomètre
    - wrong: Le baromètre
    - wrong: La balance
    - wrong: L'éprouvette graduée
  explanation: >-
    Le dynamomètre est gradué en newtons : son ressort s'allonge avec la force. La balance, elle, indique une masse.
- id: caisse-sur-la-lune
  prompt: On transporte une caisse de la Terre à la Lune. Quelles affirmations sont vraies ?
  options:
    - wrong: Sa masse diminue.
    - right: Son poids diminue.
    - right: Sa masse reste la même.
    - wrong: Son poids reste le même.
  explanation: >-
    La caisse contient toujours autant de matière, donc sa masse ne change pas. La Lune l'attire moins fort, donc son poids diminue.
- id: bois-flottant
  prompt: Un morceau de bois de 3 kg flotte, immobile. Que vaut la poussée d'Archimède ? Prends $g = 10 \text{ N/kg}$.
  options:
    - wrong: 0 N
    - wrong: 3 N
    - wrong: 60 N
    - right: 30 N
  explanation: >-
    À l'équilibre, la poussée compense exactement le poids : 3 × 10 = 30 N. Si elle était plus grande, le bois monterait.
- id: direction-du-poids
  prompt: Une brique est posée sur une pente. Comment son poids est-il orienté ?
  options:
    - wrong: Le long de la pente
    - right: Verticalement, vers le bas
    - wrong: Perpendiculairement à la pente
    - wrong: Verticalement, vers le haut
  explanation: >-
    Le poids est l'attraction de la Terre : il est toujours vertical et dirigé vers le bas, quelle que soit l'inclinaison du support.
