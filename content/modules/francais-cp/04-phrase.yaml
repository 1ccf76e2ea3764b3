- id: mots-ranges
  prompt: Où les mots sont-ils bien rangés ?
  options:
    - right: Le bébé dort.
    - wrong: Dort bébé le.
    - wrong: Bébé le dort.
  explanation: >-
    « Le bébé dort » veut dire quelque chose. Le petit mot « le » se place avant « bébé ».

- id: nombre-de-mots
  prompt: >-
    « Ali a un ballon. » Combien de mots y a-t-il dans cette phrase ?
  options:
    - wrong: 6
    - wrong: 3
    - right: 4
  explanation: >-
    Compte : Ali, a, un, ballon. Le tout petit mot « a » compte aussi.

- id: qui-porte
  prompt: >-
    « Rémi regarde Fanta. Fanta porte un seau. » Qui porte un seau ?
  options:
    - wrong: Maman
    - right: Fanta
    - wrong: Rémi
  explanation: >-
    Tu lis : « Fanta porte un seau. » Rémi, lui, regarde.

- id: finir-phrase
  prompt: Quel mot finit bien la phrase ? « Le chat boit du ___. »
  options:
    - wrong: loup
    - wrong: lit
    - right: lait
  explanation: >-
    Le chat boit du lait. Les trois mots commencent par l : lis-les jusqu'au bout.

- id: marques-phrase
  prompt: Que faut-il pour bien écrire une phrase ?
  options:
    - wrong: Une majuscule à la fin
    - right: Un point à la fin
    - right: Une majuscule au début
    - wrong: Un point après chaque mot
  explanation: La majuscule montre le début. Le point montre la fin. Entre les mots, tu laisses un espace.
