- id: sens-du-biais
  prompt: L'engrais est surtout utilisé sur les sols pauvres, et un bon sol augmente la récolte. On régresse la récolte sur l'engrais seul. Que devient l'effet estimé de l'engrais ?
  options:
    - right: Il est biaisé vers le bas
    - wrong: Il est biaisé vers le haut
    - wrong: Il est juste, mais imprécis
  explanation: >-
    La qualité du sol a un effet positif et une covariance négative avec l'engrais. Leur produit est négatif : une variable omise ne gonfle pas toujours le coefficient.
- id: conditions-instrument
  prompt: Quelles conditions un instrument doit-il remplir ?
  options:
    - wrong: Agir directement sur la variable expliquée
    - right: Être corrélé à la variable explicative endogène
    - right: Être sans corrélation avec le terme d'erreur
    - wrong: Être sans corrélation avec la variable expliquée
  explanation: >-
    Ce sont la pertinence et l'exogénéité. Un bon instrument peut être corrélé à la variable expliquée, pourvu que ce lien passe par la variable endogène.
- id: calcul-wald
  prompt: Un bon d'achat attribué par tirage au sort fait passer l'adoption d'une semence de 25 % à 75 %, et augmente la récolte moyenne de 100 kg. Que vaut l'estimateur de Wald de l'effet de l'adoption ?
  options:
    - wrong: 50 kg
    - wrong: 100 kg
    - wrong: 133 kg
    - right: 200 kg
  explanation: >-
    On divise 100 par l'écart d'adoption, 0,5. Les 100 kg mesurent l'effet d'offrir le bon, qui ne change le choix que d'un producteur sur deux.
- id: premiere-etape
  prompt: La statistique F d'un instrument vaut 2,5 en première étape. Quel problème signale-t-elle ?
  options:
    - wrong: L'instrument viole l'exclusion
    - right: L'instrument est trop faible
    - wrong: L'erreur est hétéroscédastique
    - wrong: L'effet causal est négligeable
  explanation: >-
    Cette statistique mesure la force du lien entre l'instrument et la variable endogène. Elle ne renseigne ni sur l'exclusion ni sur la taille de l'effet.
- id: police-et-vols
  prompt: Les patrouilles réduisent les vols, mais la ville en envoie davantage là où les vols augmentent. Quel problème touche la régression des vols sur les patrouilles ?
  options:
    - wrong: L'erreur de mesure
    - wrong: La colinéarité
    - right: La simultanéité
    - wrong: L'autocorrélation
  explanation: >-
    Chaque variable agit sur l'autre, et la pente mélange les deux relations. La colinéarité désigne un lien entre plusieurs variables explicatives.
