- id: figure-marche
  prompt: Quelle figure reconnais-tu dans « Le marché est une fourmilière » ?
  options:
    - wrong: Une comparaison
    - wrong: Une antithèse
    - right: Une métaphore
    - wrong: Une anaphore
  explanation: >-
    Le marché est assimilé à une fourmilière sans mot de comparaison. Avec « comme » ou « pareil à », ce serait une comparaison.
- id: phrase-qui-commente
  prompt: Quelle phrase interprète un procédé du vers « Le vieux baobab pleure ses enfants partis » ?
  options:
    - right: L'arbre personnifié fait sentir la douleur de l'exil.
    - wrong: Le poète dit que le vieux baobab pleure ses enfants absents.
    - wrong: On relève une personnification dans ce vers.
    - wrong: Le baobab est un grand arbre des savanes.
  explanation: >-
    Interpréter, c'est relier le procédé à un effet. Nommer la personnification sans dire ce qu'elle fait sentir laisse l'analyse inachevée.
- id: bons-axes
  prompt: Quels titres peuvent servir de centres d'intérêt dans un commentaire composé ?
  options:
    - wrong: La liste des figures
    - right: Une ville menaçante
    - wrong: La vie de l'auteur
    - right: Un héros solitaire
  explanation: >-
    Un axe formule une idée sur le texte. Une liste de figures sépare la forme du sens ; la biographie éloigne du passage.
- id: figure-repetition
  prompt: Quelle figure organise « Pour toi j'ai marché, pour toi j'ai veillé, pour toi j'ai chanté » ?
  options:
    - wrong: L'antithèse
    - wrong: La métaphore
    - wrong: La comparaison
    - right: L'anaphore
  explanation: >-
    « Pour toi » revient en tête de chaque proposition. Cette anaphore insiste sur le dévouement ; aucune idée n'est opposée à une autre.
- id: defaut-de-copie
  prompt: Dans son commentaire, Yao redit chaque phrase du texte avec d'autres mots. Comment s'appelle ce défaut ?
  options:
    - wrong: Le contresens
    - right: La paraphrase
    - wrong: La périphrase
    - wrong: La digression
  explanation: >-
    La paraphrase répète sans analyser. La périphrase est une figure qui remplace un mot par une expression, comme « l'or blanc » pour le coton.
