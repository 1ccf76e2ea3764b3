- id: placer-sechage
  prompt: Dans quelle section d'un article placer « Les échantillons ont été séchés à 60 °C pendant 48 heures » ?
  options:
    - wrong: L'introduction
    - right: Les méthodes
    - wrong: Les résultats
    - wrong: La discussion
  explanation: >-
    La phrase décrit une opération à reproduire. La présence de nombres n'en fait pas un résultat : ce sont des réglages choisis par le chercheur.
- id: placer-ecart
  prompt: Dans quelle section placer « L'écart entre nos valeurs et celles des études antérieures pourrait tenir à la saison » ?
  options:
    - wrong: L'introduction
    - wrong: Les méthodes
    - wrong: Les résultats
    - right: La discussion
  explanation: >-
    La phrase compare à la littérature et propose une explication. La section des résultats s'en tient à ce qui a été observé.
- id: figure-autonome
  prompt: Que faut-il indiquer pour qu'un graphique scientifique se comprenne seul ?
  options:
    - right: Les unités de chaque axe
    - wrong: Le résumé des études antérieures
    - right: Le sens des barres d'erreur
    - wrong: Le nom du logiciel de dessin
  explanation: >-
    Sans unités, les valeurs sont illisibles, et une barre d'erreur peut être un écart-type comme un intervalle de confiance. La littérature se discute dans le texte.
- id: ordre-introduction
  prompt: Quel est l'enchaînement habituel d'une introduction d'article ?
  options:
    - right: Connaissances, lacune, objectif
    - wrong: Objectif, résultats, connaissances
    - wrong: Lacune, limites, recommandations
    - wrong: Définitions, annexes, objectif
  explanation: >-
    L'état des connaissances fait apparaître un manque, qui justifie l'objectif. Limites et recommandations appartiennent à la discussion.
- id: resultat-inattendu
  prompt: En explorant vos données, vous découvrez une relation que vous n'aviez pas prévue. Comment la présenter ?
  options:
    - wrong: Comme une hypothèse posée dès le départ
    - wrong: Comme un fait établi, dans la conclusion
    - right: Comme un résultat exploratoire à tester
  explanation: >-
    Une relation trouvée après coup peut venir du hasard. La déguiser en hypothèse initiale tromperait le lecteur sur la force de la preuve.
