- id: tenues
  prompt: Sékou a 4 chemises, 3 pantalons et 2 paires de sandales. Combien de tenues complètes peut-il composer ?
  options:
    - wrong: 9
    - wrong: 12
    - wrong: 14
    - right: 24
  explanation: >-
    Chaque choix se combine avec tous les autres : 4 × 3 × 2 = 24. La somme 9 compte les articles, pas les tenues.
- id: deux-delegues
  prompt: De combien de façons peut-on choisir deux délégués, de même rôle, parmi dix élèves ?
  options:
    - right: 45
    - wrong: 90
    - wrong: 20
    - wrong: 100
  explanation: >-
    L'ordre ne compte pas. Le produit 10 × 9 = 90 compte chaque paire deux fois, d'où 45.
- id: podiums
  prompt: Six coureuses disputent une finale. Sans ex æquo, combien de podiums or, argent, bronze sont possibles ?
  options:
    - wrong: 20
    - wrong: 216
    - right: 120
    - wrong: 18
  explanation: >-
    L'ordre compte et personne n'a deux médailles : 6 × 5 × 4 = 120. Le nombre 20 compte les trios sans les classer.
- id: sans-ordre
  prompt: Quelles situations se comptent par des combinaisons, sans tenir compte de l'ordre ?
  options:
    - wrong: Composer un code secret
    - right: Tirer trois cartes à la fois
    - wrong: Classer cinq candidats par mérite
    - right: Choisir quatre livres à emporter
  explanation: >-
    Échanger deux cartes d'une main ou deux livres d'un sac ne change rien. Dans un code ou un classement, cela donne un autre résultat.
- id: anagrammes
  prompt: Combien de mots, ayant un sens ou non, peut-on écrire en utilisant une fois chaque lettre de MALI ?
  options:
    - wrong: 16
    - right: 24
    - wrong: 10
    - wrong: 256
  explanation: >-
    On range quatre lettres distinctes : 4 × 3 × 2 × 1 = 24. On en trouverait 256 si les lettres pouvaient se répéter.
