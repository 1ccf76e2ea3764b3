- id: r-puis-a
  prompt: Tu écris la lettre r, puis la lettre a. Que lis-tu ?
  options:
    - right: ra
    - wrong: ri
    - wrong: ar
  explanation: >-
    Tu lis de gauche à droite : r, puis a. Cela fait « ra ». Dans « ar », le a est en premier.

- id: frapper-domino
  prompt: Combien de syllabes y a-t-il dans « domino » ?
  options:
    - wrong: 2
    - wrong: 6
    - right: 3
  explanation: >-
    Frappe dans tes mains : do, mi, no. Il y a 3 syllabes. Ne compte pas les lettres.

- id: fin-velo
  prompt: Quelle est la dernière syllabe de « vélo » ?
  options:
    - wrong: ol
    - right: lo
    - wrong: vé
  explanation: Tu dis d'abord « vé », puis « lo ». La dernière syllabe est « lo ».

- id: assembler-mot
  prompt: Quel mot fais-tu avec « mi », puis « di » ?
  options:
    - right: midi
    - wrong: mardi
    - wrong: demi
  explanation: >-
    Colle « mi » et « di » : tu lis « midi ». Le mot « mardi » commence par « mar ».

- id: commence-par-ba
  prompt: Quels mots commencent par « ba » ?
  options:
    - right: balai
    - wrong: bébé
    - wrong: datte
    - right: banane
  explanation: >-
    « Banane » et « balai » commencent par b et a. « Datte » commence par d : regarde bien la lettre.
