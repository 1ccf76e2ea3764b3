- id: poche-idriss
  prompt: Idriss a une pièce de 100 F et deux pièces de 10 F. Combien a-t-il ?
  options:
    - wrong: 110 F
    - right: 120 F
    - wrong: 102 F
  explanation: 100 + 10 + 10 = 120. Pense à compter les deux pièces de 10 F.

- id: monnaie-orange
  prompt: Une orange coûte 60 F. Tu donnes 100 F. Combien te rend-on ?
  options:
    - wrong: 160 F
    - wrong: 50 F
    - right: 40 F
  explanation: >-
    De 60 à 100, il y a 40. On enlève le prix : 100 − 60 = 40.

- id: manque-cahier
  prompt: Un cahier coûte 200 F. Tu as 150 F. Combien te manque-t-il ?
  options:
    - right: 50 F
    - wrong: 150 F
    - wrong: 350 F
  explanation: 150 + 50 = 200. Il te manque 50 F. Il ne faut pas ajouter le prix à ton argent.

- id: plus-argent
  prompt: Qu'est-ce qui vaut le plus ?
  options:
    - wrong: 6 pièces de 10 F
    - right: 2 pièces de 50 F
    - wrong: 3 pièces de 25 F
  explanation: >-
    2 pièces de 50 F font 100 F. Les autres pièces sont plus nombreuses, mais font seulement 75 F et 60 F.

- id: payer-juste
  prompt: Comment peux-tu payer exactement 150 F ?
  options:
    - wrong: 100 F + 5 F
    - wrong: 100 F + 25 F + 10 F
    - right: 100 F + 50 F
    - right: 50 F + 50 F + 50 F
  explanation: >-
    100 + 50 et 50 + 50 + 50 font 150. Les autres sommes font 105 F et 135 F : ce n'est pas assez.
