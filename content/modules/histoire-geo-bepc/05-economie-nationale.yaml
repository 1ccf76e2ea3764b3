- id: metiers-de-service
  prompt: Quels métiers appartiennent au secteur tertiaire ?
  options:
    - wrong: Éleveur de zébus
    - right: Chauffeur de taxi
    - wrong: Ouvrière d'huilerie
    - right: Vendeuse de poisson
  explanation: >-
    Le transport et le commerce sont des services, même quand on vend un produit de la pêche. L'élevage relève du primaire et l'huilerie du secondaire.
- id: culture-vivriere
  prompt: Laquelle de ces plantes est une culture vivrière ?
  options:
    - right: L'igname
    - wrong: Le cacao
    - wrong: Le coton
    - wrong: L'hévéa
  explanation: >-
    L'igname sert d'abord à nourrir la population. Le cacao se mange aussi, mais il est cultivé pour être exporté : c'est une culture de rente.
- id: pays-enclave
  prompt: Lequel de ces pays est enclavé ?
  options:
    - wrong: Le Togo
    - wrong: Le Bénin
    - right: Le Tchad
    - wrong: Le Cameroun
  explanation: >-
    Le Tchad n'a aucun accès à la mer. Le Togo et le Bénin ont une côte courte, mais chacun possède un grand port.
- id: minerai-de-guinee
  prompt: De quelle ressource la Guinée, dont la capitale est Conakry, est-elle un très grand producteur ?
  options:
    - wrong: L'uranium
    - wrong: Le pétrole
    - wrong: Le phosphate
    - right: La bauxite
  explanation: >-
    La Guinée possède d'immenses gisements de bauxite, le minerai de l'aluminium. L'uranium est exploité au Niger.
- id: activite-informelle
  prompt: Qu'est-ce qu'une activité informelle ?
  options:
    - wrong: Une activité qui ne rapporte aucun revenu
    - right: Une activité non enregistrée par l'État
    - wrong: Une activité qui utilise l'informatique
    - wrong: Une activité réservée aux campagnes
  explanation: >-
    Elle échappe aux registres officiels. Elle rapporte pourtant un revenu et fait vivre beaucoup de familles, en ville comme au village.
