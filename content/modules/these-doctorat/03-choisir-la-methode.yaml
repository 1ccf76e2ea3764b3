- id: etudier-un-vecu
  prompt: Vous voulez comprendre le sens que des éleveurs donnent à leur sédentarisation. Quel dispositif convient le mieux ?
  options:
    - wrong: Un recensement des troupeaux
    - right: Une série d'entretiens approfondis
    - wrong: Une expérience randomisée
    - wrong: Un questionnaire fermé
  explanation: >-
    Les entretiens laissent les éleveurs exposer leurs propres catégories. Un questionnaire fermé leur imposerait des réponses prévues par le chercheur.
- id: type-de-tirage
  prompt: Vous tirez au hasard 50 étudiants dans chacune des six facultés d'une université. De quel échantillon s'agit-il ?
  options:
    - right: D'un échantillon stratifié
    - wrong: D'un échantillon par grappes
    - wrong: D'un échantillon raisonné
    - wrong: D'un échantillon par quotas
  explanation: >-
    Chaque faculté est une strate dans laquelle on tire au hasard. Par grappes, on n'aurait retenu que certaines facultés ; par quotas, il n'y aurait pas de tirage.
- id: station-et-champs
  prompt: Un essai randomisé bien mené en station irriguée montre l'effet d'une semence. On doute qu'il se retrouve dans les champs non irrigués. Qu'est-ce qui est en cause ?
  options:
    - wrong: La validité interne
    - wrong: La fidélité de la mesure
    - right: La validité externe
    - wrong: La saturation des données
  explanation: >-
    Le doute porte sur le transfert du résultat à un autre contexte. La validité interne, qui concerne l'effet dans la station, est protégée par la randomisation.
- id: portee-entretiens
  prompt: Que permettent vingt-cinq entretiens avec des artisans choisis pour la diversité de leurs parcours ?
  options:
    - wrong: Estimer le taux national de faillite
    - right: Décrire des façons de se financer
    - wrong: Calculer une marge d'erreur de sondage
    - right: Faire émerger de nouvelles hypothèses
  explanation: >-
    Des cas contrastés révèlent des pratiques et suggèrent des explications. Un taux national et sa marge d'erreur demandent un échantillon probabiliste.
- id: croiser-sources
  prompt: Pour étudier un conflit foncier, vous confrontez des témoignages, des jugements et vos observations. Comment nomme-t-on cette démarche ?
  options:
    - wrong: La stratification
    - wrong: La randomisation
    - wrong: La saturation
    - right: La triangulation
  explanation: >-
    Trianguler, c'est éclairer un même objet par plusieurs sources. La saturation désigne le moment où de nouveaux cas n'apportent plus rien à l'analyse.
