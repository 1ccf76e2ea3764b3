- id: rendu-arachides
  prompt: Des arachides coûtent 75 francs. Tu donnes 100 francs. Combien la vendeuse doit-elle rendre ?
  options:
    - right: 25 francs
    - wrong: 35 francs
    - wrong: 75 francs
  explanation: >-
    Pars de 75. Ajoute 25. Tu arrives à 100. La vendeuse rend 25 francs. Elle garde 75 francs.

- id: rendu-cahier
  prompt: Un cahier coûte 300 francs. Tu donnes 500 francs. Combien le vendeur doit-il rendre ?
  options:
    - wrong: 800 francs
    - wrong: 300 francs
    - right: 200 francs
  explanation: >-
    300 plus 200 font 500. Le vendeur rend 200 francs. Les 300 francs sont le prix du cahier.

- id: rendu-bouillie
  prompt: Une bouillie coûte 100 francs. Tu donnes deux pièces de 50 francs. Combien la vendeuse doit-elle rendre ?
  options:
    - wrong: 50 francs
    - right: 0 franc
    - wrong: 100 francs
  explanation: >-
    50 plus 50 font 100. Tu as donné juste le prix. La vendeuse ne rend rien.

- id: monnaie-fausse
  prompt: Le vendeur te rend la monnaie. Tu penses qu'il manque une pièce. Quelles sont les bonnes idées ?
  options:
    - right: Recompter près du vendeur
    - wrong: Rentrer vite sans rien lui dire
    - right: Lui demander de vérifier
  explanation: >-
    Recompte tout de suite. Demande poliment au vendeur de vérifier. Après ton départ, c'est plus difficile.

- id: rendu-riz
  prompt: Du riz coûte 850 francs. Salif donne 1 000 francs. Combien le vendeur doit-il rendre ?
  options:
    - right: 150 francs
    - wrong: 250 francs
    - wrong: 100 francs
  explanation: >-
    De 850 à 900, il y a 50. De 900 à 1 000, il y a 100. Ajoute 50 et 100. Le vendeur rend 150 francs.
