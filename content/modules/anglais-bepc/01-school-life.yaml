- id: every-morning
  prompt: >-
    Complète : *My brother ___ to school every morning.*
  options:
    - wrong: go
    - wrong: going
    - right: goes
    - wrong: is go
  explanation: >-
    *Every morning* indique une habitude, donc le présent simple. *My brother* équivaut à *he* : *go* devient *goes*.
- id: listen
  prompt: >-
    Complète : *Listen! The pupils ___ right now.*
  options:
    - right: are singing
    - wrong: is singing
    - wrong: sings
    - wrong: does singing
  explanation: >-
    L'action se déroule en ce moment : il faut le présent continu. *The pupils* est pluriel, donc l'auxiliaire est *are*.
- id: phrases-au-present
  prompt: Quelles phrases sont correctes en anglais ?
  options:
    - wrong: She don't like history.
    - right: She doesn't like history.
    - wrong: Does she likes history?
    - right: Does she like history?
  explanation: >-
    Avec *she*, l'auxiliaire est *does*. Il porte déjà la marque de la troisième personne, donc *like* ne prend pas de s.
- id: faux-ami-examen
  prompt: Que signifie *Aïcha always passes her exams* ?
  options:
    - wrong: Aïcha prépare toujours ses examens.
    - right: Aïcha réussit toujours ses examens.
    - wrong: Aïcha se présente toujours aux examens.
    - wrong: Aïcha manque toujours ses examens.
  explanation: >-
    *To pass an exam* est un faux ami : il signifie « réussir ». Se présenter à un examen se dit *to take an exam*.
- id: emprunter-des-livres
  prompt: >-
    Complète : *Pupils can borrow books for free from the school ___.*
  options:
    - wrong: bookshop
    - wrong: timetable
    - wrong: subject
    - right: library
  explanation: >-
    On emprunte (*borrow*) des livres à la bibliothèque, *library*. La librairie, où on les achète, se dit *bookshop*.
