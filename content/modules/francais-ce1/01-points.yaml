- id: point-prenom
  prompt: Quel signe faut-il à la fin de « Comment t'appelles-tu » ?
  options:
    - wrong: Un point d'exclamation
    - wrong: Un point tout simple
    - right: Un point d'interrogation
  explanation: Tu demandes un nom et tu attends une réponse. Une question finit par un point d'interrogation.

- id: phrase-surprise
  prompt: Quelle phrase est une exclamation ?
  options:
    - right: Quel beau pagne !
    - wrong: Quel pagne veux-tu ?
    - wrong: Ce pagne est bleu.
  explanation: >-
    « Quel beau pagne ! » montre qu'on admire le pagne. « Quel pagne veux-tu ? » est une question.

- id: dire-non
  prompt: >-
    Complète : « Le coq ___ chante pas. »
  options:
    - wrong: ni
    - right: ne
    - wrong: non
  explanation: Pour dire non, on met « ne » avant le verbe et « pas » après.

- id: mot-question
  prompt: >-
    Complète la question : « ___ habites-tu ? » On te répond : « À Bangui. »
  options:
    - wrong: Quand
    - wrong: Qui
    - right: Où
  explanation: Bangui est un lieu. Pour demander un lieu, on dit « où ». « Quand » demande un moment.

- id: phrases-negatives
  prompt: Quelles phrases sont négatives ?
  options:
    - right: Je ne cours pas.
    - wrong: Papa fait un pas.
    - right: Bébé ne pleure plus.
    - wrong: Viens-tu jouer ?
  explanation: >-
    Cherche « ne » avec « pas » ou « plus ». Dans « Papa fait un pas », il n'y a pas de « ne » : Papa marche !
