- id: modele-log-log
  prompt: On régresse le logarithme de la quantité de riz achetée sur le logarithme du prix. La pente vaut −0,4. À quoi une hausse du prix de 1 % est-elle associée ?
  options:
    - wrong: À une baisse d'environ 40 %
    - right: À une baisse d'environ 0,4 %
    - wrong: À une baisse d'environ 0,4 kg
    - wrong: À une baisse d'environ 4 %
  explanation: >-
    Quand les deux variables sont en logarithme, la pente est une élasticité. On ne la multiplie par 100 que si la variable expliquée est seule en logarithme.
- id: coefficients-significatifs
  prompt: En grand échantillon, quels coefficients sont significatifs au seuil bilatéral de 5 % ?
  options:
    - right: 0,6 avec une erreur type de 0,2
    - wrong: 15 avec une erreur type de 10
    - right: −2 avec une erreur type de 0,5
    - wrong: −0,3 avec une erreur type de 0,3
  explanation: >-
    Les rapports 0,6 ÷ 0,2 = 3 et −2 ÷ 0,5 = −4 dépassent 1,96 en valeur absolue. Le coefficient 15 est grand, mais sa statistique ne vaut que 1,5.
- id: nombre-indicatrices
  prompt: Chaque entreprise appartient à un seul de cinq secteurs. Combien d'indicatrices faut-il pour les distinguer tous, dans un modèle avec constante ?
  options:
    - wrong: Une
    - wrong: Six
    - wrong: Cinq
    - right: Quatre
  explanation: >-
    Un secteur sert de référence. Avec cinq indicatrices, leur somme serait égale à la constante et les coefficients ne seraient pas identifiés.
- id: variance-non-constante
  prompt: Les variables explicatives sont exogènes, mais l'erreur est hétéroscédastique. Quelle en est la conséquence pour les MCO ?
  options:
    - right: Les erreurs types usuelles sont faussées
    - wrong: Les coefficients sont biaisés vers zéro
    - wrong: Les coefficients sont biaisés vers le haut
  explanation: >-
    L'absence de biais ne dépend pas de la variance de l'erreur. C'est la formule usuelle des erreurs types qui la suppose constante, d'où le recours à leur version robuste.
- id: sens-valeur-p
  prompt: Le test de nullité d'un coefficient donne une valeur p de 0,03. Que peut-on affirmer ?
  options:
    - wrong: Le coefficient a 3 % de chances d'être nul
    - wrong: La nullité est rejetée au seuil de 1 %
    - right: La nullité est rejetée au seuil de 5 %
    - wrong: La variable explique 3 % de la variance
  explanation: >-
    La valeur 0,03 est inférieure à 0,05, mais pas à 0,01. Calculée en supposant le coefficient nul, elle ne donne pas la probabilité qu'il le soit.
