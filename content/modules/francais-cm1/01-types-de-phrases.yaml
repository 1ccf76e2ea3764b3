- id: ferme-la-porte
  prompt: Quel est le type de la phrase « Ferme la porte du poulailler. » ?
  options:
    - wrong: déclarative
    - right: impérative
    - wrong: interrogative
  explanation: >-
    Elle donne un ordre et son verbe n'a pas de sujet écrit : elle est impérative. Un simple point ne suffit pas à rendre une phrase déclarative.
- id: reperer-la-negation
  prompt: Quelles phrases sont à la forme négative ?
  options:
    - right: Sékou ne ment jamais.
    - wrong: Sékou déteste le gombo.
    - right: Sékou n'entend rien.
    - wrong: Sékou fait un grand pas.
  explanation: >-
    « Ne… jamais » et « n'… rien » sont des négations. « Déteste » dit qu'on n'aime pas, mais la phrase n'a aucun mot de négation.
- id: contraire-encore
  prompt: Quelle phrase dit le contraire de « Le bébé dort encore » ?
  options:
    - wrong: Le bébé ne dort jamais.
    - wrong: Le bébé dort toujours.
    - right: Le bébé ne dort plus.
  explanation: >-
    « Encore » dit que l'action continue. « Ne… plus » dit qu'elle est finie. « Ne… jamais » dirait qu'elle n'arrive à aucun moment.
- id: point-manquant
  prompt: Quelle phrase doit se terminer par un point d'interrogation ?
  options:
    - right: Quand pars-tu chez ton oncle
    - wrong: Quand il pleut, je rentre
    - wrong: Comme ce village est beau
    - wrong: Pars vite au village
  explanation: >-
    « Quand pars-tu chez ton oncle ? » attend une réponse, et le sujet « tu » est placé après le verbe. Le mot « quand » n'annonce pas toujours une question.
- id: belle-pirogue
  prompt: À quoi sert la phrase « Quelle belle pirogue ! » ?
  options:
    - wrong: à poser une question
    - wrong: à donner un ordre
    - wrong: à dire non
    - right: à montrer une émotion
  explanation: >-
    Celui qui parle admire la pirogue : la phrase est exclamative. Elle commence par « quelle », mais elle n'attend pas de réponse.
