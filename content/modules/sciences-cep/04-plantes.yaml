- id: puiser-eau
  prompt: Quelle partie du maïs puise l'eau et les sels minéraux ?
  options:
    - wrong: La tige
    - right: Les racines
    - wrong: Les fleurs
    - wrong: Les feuilles
  explanation: Les racines puisent dans le sol. La tige ne fait que conduire la sève jusqu'aux feuilles.

- id: origine-pollen
  prompt: Quelle partie de la fleur produit le pollen ?
  options:
    - right: L'étamine
    - wrong: Le pétale
    - wrong: Le sépale
    - wrong: Le pistil
  explanation: Les étamines produisent le pollen. Le pistil le reçoit, puis donne le fruit.

- id: gaz-feuilles
  prompt: Quel gaz une feuille absorbe-t-elle pour fabriquer sa nourriture ?
  options:
    - right: Le gaz carbonique
    - wrong: L'oxygène
    - wrong: L'azote
  explanation: >-
    À la lumière, la feuille utilise le gaz carbonique. L'oxygène est le gaz qu'elle rejette pendant cette
    fabrication.

- id: debut-chaine
  prompt: Quel être vivant se trouve au début d'une chaîne alimentaire de la savane ?
  options:
    - wrong: Le vautour
    - wrong: La gazelle
    - wrong: Le lion
    - right: L'herbe
  explanation: >-
    La chaîne commence par une plante verte, qui fabrique sa propre nourriture. L'herbe nourrit la gazelle, qui
    nourrit le lion.

- id: besoins-graine
  prompt: De quoi une graine de haricot a-t-elle besoin pour germer ?
  options:
    - right: D'eau
    - wrong: D'engrais
    - wrong: De lumière
    - right: D'air
    - right: De chaleur
  explanation: >-
    L'eau, l'air et la chaleur suffisent. La graine contient ses propres réserves et peut germer dans le noir.
