- id: traits-moraux
  prompt: Quels adjectifs appartiennent au portrait moral ?
  options:
    - wrong: trapu
    - right: loyal
    - right: rancunier
    - wrong: grisonnant
    - right: rusé
  explanation: >-
    « Loyal », « rancunier » et « rusé » décrivent le caractère, en bien ou en mal. « Trapu » décrit la silhouette et « grisonnant » les cheveux.
- id: caractere-devine
  prompt: Quel trait de caractère montre la phrase « Mado partageait toujours son repas avec ceux qui n'avaient rien » ?
  options:
    - wrong: la gourmandise
    - wrong: la prudence
    - right: la générosité
    - wrong: la curiosité
  explanation: >-
    Donner ce qu'on a, c'est être généreux. La phrase parle d'un repas, mais c'est le geste de partager qui révèle le caractère.
- id: mot-qui-critique
  prompt: Quelle expression donne une image péjorative d'une voix ?
  options:
    - right: une voix criarde
    - wrong: une voix mélodieuse
    - wrong: une voix grave
    - wrong: une voix chaleureuse
  explanation: >-
    « Criarde » dit que la voix est désagréable. « Grave » décrit sans juger, tandis que « mélodieuse » et « chaleureuse » sont mélioratifs.
- id: temps-du-portrait
  prompt: Dans un récit au passé, à quel temps décrit-on d'ordinaire le visage d'un personnage ?
  options:
    - wrong: au passé simple
    - right: à l'imparfait
    - wrong: au passé composé
  explanation: >-
    L'imparfait est le temps de la description : « ses yeux étaient noirs ». Le passé simple et le passé composé font avancer l'action.
- id: reperer-la-comparaison
  prompt: Quelle phrase contient une comparaison ?
  options:
    - wrong: Comme il pleuvait, le lutteur rentra.
    - wrong: Comme ce lutteur était fort !
    - wrong: Le lutteur avait de larges épaules.
    - right: Le lutteur était fort comme un buffle.
  explanation: >-
    Une comparaison rapproche deux éléments qui ont un point commun : le lutteur et le buffle, par la force. « Comme » peut aussi exprimer la cause ou l'exclamation.
