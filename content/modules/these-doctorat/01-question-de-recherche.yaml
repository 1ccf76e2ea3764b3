- id: question-delimitee
  prompt: Quelle question de recherche est à la fois délimitée et sans jugement préalable ?
  options:
    - wrong: Comment l'éducation peut-elle transformer l'avenir du continent africain ?
    - wrong: Pourquoi la désastreuse réforme des collèges a-t-elle échoué à Zinder ?
    - right: À Zinder, le décrochage des filles est-il lié à la distance au collège ?
  explanation: >-
    Elle précise une relation, une population et un lieu. La question sur le continent est sans limites, et celle sur la réforme la condamne avant l'enquête.
- id: hypotheses-refutables
  prompt: Quelles hypothèses sont réfutables ?
  options:
    - right: Le paillage augmente le rendement du sorgho
    - wrong: Le climat peut agir ou non sur les récoltes
    - wrong: Tout échec a une cause à jamais indétectable
    - right: Les impayés baissent avec l'âge du client
  explanation: >-
    Des mesures pourraient contredire l'effet du paillage ou celui de l'âge. Un énoncé compatible avec toutes les observations ne peut pas être mis à l'épreuve.
- id: concept-et-mesure
  prompt: Un doctorant décide de mesurer la « participation associative » par le nombre de réunions suivies dans l'année. Que fait-il ?
  options:
    - wrong: Il généralise un résultat
    - right: Il opérationnalise un concept
    - wrong: Il valide une hypothèse
    - wrong: Il construit une problématique
  explanation: >-
    Il traduit une notion abstraite en indicateur observable. Aucune hypothèse n'est encore testée, puisqu'il n'a pas recueilli de données.
- id: statut-enonce
  prompt: Dans un projet de thèse, que représente l'énoncé « La pêche artisanale au Sénégal » ?
  options:
    - right: Un thème de recherche
    - wrong: Une problématique
    - wrong: Une hypothèse de travail
    - wrong: Un cadre théorique
  explanation: >-
    L'énoncé nomme un domaine et un lieu. Pour devenir une problématique, il devrait exposer une difficulté que les connaissances actuelles ne résolvent pas.
- id: archives-fermees
  prompt: Une question précise et nouvelle exige des archives qui resteront fermées pendant vingt ans. Quelle qualité lui manque ?
  options:
    - wrong: L'originalité
    - wrong: La délimitation
    - wrong: La neutralité
    - right: La faisabilité
  explanation: >-
    Sans accès aux sources, la question ne peut pas être traitée pendant la thèse, si bien délimitée soit-elle. Il faut d'autres sources ou une autre question.
