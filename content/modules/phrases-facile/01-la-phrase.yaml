- id: ordre-chat
  prompt: Dans quelle réponse les mots sont-ils en ordre ?
  options:
    - wrong: Chat le dort.
    - right: Le chat dort.
    - wrong: Le dort chat.
  explanation: >-
    On dit d'abord « le chat ». Puis on dit ce qu'il fait. Le chat dort.

- id: finir-phrase
  prompt: >-
    Awa commence une phrase par « Je bois du ». Quel mot finit sa phrase ?
  options:
    - right: lait
    - wrong: boire
    - wrong: tasse
  explanation: >-
    Awa boit quoi ? Du lait. La tasse sert à boire. Mais on ne dit pas « du tasse ».

- id: phrases-finies
  prompt: Quelles phrases sont finies ?
  options:
    - right: Le bébé rit.
    - right: Koffi lave un bol.
    - wrong: Maman ouvre la.
  explanation: >-
    On comprend ce que font le bébé et Koffi. Mais Maman ouvre quoi ? Il manque un mot.

- id: fin-ecrite
  prompt: Que met-on à la fin d'une phrase écrite ?
  options:
    - wrong: Une majuscule
    - wrong: Une virgule
    - right: Un point
  explanation: >-
    Le point dit que la phrase est finie. La majuscule est au début.

- id: ranger-mots
  prompt: >-
    Voici trois mots : « tombe, pluie, la ». Mets-les en ordre.
  options:
    - right: La pluie tombe.
    - wrong: Pluie la tombe.
    - wrong: La tombe pluie.
  explanation: >-
    Le mot « la » vient juste avant « pluie ». Que fait la pluie ? Elle tombe.
