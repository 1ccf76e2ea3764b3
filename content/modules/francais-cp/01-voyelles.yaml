- id: entendre-a
  prompt: Dans quel mot entends-tu le son « a » ?
  options:
    - wrong: mur
    - right: sac
    - wrong: lit
  explanation: >-
    Dis lentement « sac » : tu entends a. Dans « lit », tu entends i. Dans « mur », tu entends u.

- id: debut-igname
  prompt: Par quelle lettre commence le mot « igname » ?
  options:
    - wrong: a
    - wrong: u
    - right: i
  explanation: Au début du mot, tu entends i. Le son a vient après.

- id: entendre-u
  prompt: Dans quel mot entends-tu le son « u » ?
  options:
    - right: jupe
    - wrong: pile
    - wrong: robe
  explanation: >-
    Pour dire « jupe », tu avances les lèvres : c'est u. Dans « pile », tu entends i.

- id: compter-voyelles
  prompt: Combien de voyelles vois-tu dans le mot « joli » ?
  options:
    - wrong: 4
    - right: 2
    - wrong: 1
  explanation: >-
    Il y a o et i : cela fait 2 voyelles. Les lettres j et l sont des consonnes.

- id: trier-lettres
  prompt: Quelles lettres sont des voyelles ?
  options:
    - right: e
    - right: o
    - wrong: t
    - wrong: m
  explanation: Les lettres o et e sont des voyelles. Les lettres m et t sont des consonnes.
