- id: cotes-triangle
  prompt: Combien de côtés a un triangle ?
  options:
    - wrong: 2
    - wrong: 4
    - right: 3
  explanation: Le triangle a 3 côtés. Le carré et le rectangle en ont 4.

- id: roue-velo
  prompt: Quelle est la forme d'une roue de vélo ?
  options:
    - wrong: Un triangle
    - right: Un cercle
    - wrong: Un carré
  explanation: La roue est toute ronde, sans coin. C'est un cercle.

- id: page-cahier
  prompt: Une page a 4 coins droits, 2 grands côtés et 2 petits côtés. Quelle est sa forme ?
  options:
    - right: Un rectangle
    - wrong: Un triangle
    - wrong: Un carré
  explanation: C'est un rectangle. Dans un carré, les 4 côtés ont la même longueur.

- id: forme-tournee
  prompt: Tu poses un carré en carton sur sa pointe. Combien de côtés a-t-il maintenant ?
  options:
    - right: 4
    - wrong: 5
    - wrong: 3
  explanation: Tourner une forme ne la change pas. Le carré garde ses 4 côtés.

- id: quatre-coins
  prompt: Quelles formes ont 4 coins ?
  options:
    - right: Le carré
    - wrong: Le triangle
    - right: Le rectangle
    - wrong: Le cercle
  explanation: Le carré et le rectangle ont 4 coins. Le triangle en a 3. Le cercle n'en a pas.
