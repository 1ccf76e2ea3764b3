- id: niveau-forages
  prompt: Dans la chaîne de résultats d'un projet d'eau potable, où se place « douze forages sont livrés » ?
  options:
    - wrong: Parmi les ressources
    - right: Parmi les produits
    - wrong: Parmi les effets
    - wrong: Parmi les impacts
  explanation: >-
    Les forages sont des biens livrés par le projet. L'effet serait que les ménages boivent cette eau ; l'impact, une meilleure santé de la population.
- id: hypotheses-maraichage
  prompt: Quels énoncés ont leur place parmi les hypothèses du cadre logique d'un projet maraîcher ?
  options:
    - wrong: L'équipe organise six formations
    - right: La frontière reste ouverte au commerce
    - wrong: Le projet achète vingt pompes solaires
    - right: Le fleuve garde un débit suffisant
  explanation: >-
    Une hypothèse est une condition nécessaire qui échappe au projet. Former et acheter dépendent de l'équipe : ce sont des activités.
- id: cible-complete
  prompt: Un projet vise à « faire passer de 40 % à 70 % la part des ménages de la commune raccordés à l'eau ». Que manque-t-il à cet énoncé ?
  options:
    - wrong: Une valeur de départ
    - wrong: Une valeur cible
    - wrong: Une population visée
    - right: Une date d'échéance
  explanation: >-
    Le départ (40 %), la cible (70 %) et la population sont donnés. Sans échéance, on ne sait pas quand juger si la cible est atteinte.
- id: racines-arbre
  prompt: Le problème central d'une laiterie est « le lait tourne avant la vente ». Quel élément se place dans les racines de l'arbre à problèmes ?
  options:
    - right: Les bidons voyagent des heures en plein soleil
    - wrong: Les éleveurs perdent une part de leur revenu
    - wrong: Les clients déçus passent au lait en poudre
  explanation: >-
    Les racines portent les causes, comme la chaleur pendant le transport. Les revenus perdus et le départ des clients sont des conséquences, donc des branches.
- id: role-registre
  prompt: Un projet suit le taux de vaccination grâce au registre du centre de santé. Dans le cadre logique, que représente ce registre ?
  options:
    - wrong: Un indicateur de résultat
    - wrong: Une hypothèse extérieure
    - right: Une source de vérification
    - wrong: Un produit du projet
  explanation: >-
    Le registre est l'endroit où l'on trouve la donnée. L'indicateur est la grandeur mesurée, ici le taux de vaccination.
