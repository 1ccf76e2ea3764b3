- id: trouver-verbe
  prompt: >-
    « Le jardinier arrose les salades. » Quel mot est le verbe ?
  options:
    - wrong: salades
    - wrong: jardinier
    - right: arrose
  explanation: Que fait le jardinier ? Il arrose. « Jardinier » et « salades » sont des noms.

- id: nous-ballon
  prompt: >-
    Complète : « Nous ___ au ballon. »
  options:
    - right: jouons
    - wrong: jouent
    - wrong: jouez
  explanation: Avec « nous », le verbe finit par ons. « Jouez » va avec « vous ».

- id: tu-sac
  prompt: >-
    Complète : « Tu ___ un sac. »
  options:
    - wrong: portent
    - right: portes
    - wrong: porte
  explanation: Avec « tu », le verbe porter finit par es. On n'entend pas le s, mais on l'écrit.

- id: infinitif-marche
  prompt: >-
    « Vous marchez vite. » Quel est l'infinitif du verbe ?
  options:
    - wrong: marchez
    - right: marcher
    - wrong: marchons
  explanation: >-
    Dis « il faut » devant le verbe : il faut marcher. Cet infinitif finit par er.

- id: sujets-parlent
  prompt: Quels mots peuvent aller devant « parlent » ?
  options:
    - wrong: Nous
    - right: Elles
    - right: Les voisins
    - wrong: Le maître
  explanation: >-
    « Parlent » va avec ils ou elles. « Les voisins » peut être remplacé par « ils ».
