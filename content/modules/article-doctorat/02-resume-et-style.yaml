- id: titre-informatif
  prompt: Quel titre renseigne le mieux sur le contenu d'un article ?
  options:
    - wrong: Contribution à l'étude de quelques aspects de l'agriculture
    - wrong: Regards croisés sur les grands défis du monde rural
    - right: Effet du paillage sur le rendement du mil au Niger
    - wrong: Vers une approche nouvelle de la question des sols
  explanation: >-
    Ce titre nomme l'intervention, la mesure, la plante et le lieu. Les autres pourraient coiffer des centaines d'études différentes.
- id: contenu-resume
  prompt: Quels éléments ont leur place dans le résumé d'un article empirique ?
  options:
    - wrong: Un renvoi au tableau 3
    - right: Le résultat principal
    - wrong: Les remerciements
    - right: La méthode employée
  explanation: >-
    Le résumé dit ce qui a été fait et trouvé. Comme il circule sans l'article, un renvoi à un tableau y serait inutilisable.
- id: verbe-et-preuve
  prompt: Une enquête ponctuelle trouve une corrélation positive entre possession d'un téléphone et revenu. Quelle phrase respecte cette preuve ?
  options:
    - right: Posséder un téléphone est associé à un revenu plus élevé.
    - wrong: Posséder un téléphone entraîne une hausse du revenu.
    - wrong: Distribuer des téléphones permettra d'élever les revenus.
  explanation: >-
    L'enquête établit une association. La relation peut aller dans l'autre sens, les plus aisés achetant plus souvent un téléphone.
- id: hausse-adoption
  prompt: Un taux d'adoption passe de 40 % à 50 %. Comment décrire correctement cette hausse ?
  options:
    - wrong: 10 points, soit 10 % en valeur relative
    - right: 10 points, soit 25 % en valeur relative
    - wrong: 10 points, soit 20 % en valeur relative
    - wrong: 25 points, soit 10 % en valeur relative
  explanation: >-
    La différence est de 10 points. Rapportée à la valeur de départ, elle vaut 10 ÷ 40 = 25 %. On trouve 20 % en divisant à tort par la valeur d'arrivée.
- id: termes-variables
  prompt: Un manuscrit appelle la même variable tantôt « revenu », tantôt « gain », tantôt « recette ». Que conseillez-vous ?
  options:
    - wrong: Ajouter des synonymes pour alléger le style
    - wrong: Employer un terme différent par section
    - wrong: Mettre les trois termes entre guillemets
    - right: Définir un seul terme et le garder partout
  explanation: >-
    Dans un texte scientifique, changer de mot suggère que l'on change d'objet. La répétition d'un terme défini évite cette ambiguïté.
