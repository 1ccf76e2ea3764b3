- id: trouver-le-cod
  prompt: Quel est le COD dans « Chaque soir, le berger compte ses moutons dans l'enclos » ?
  options:
    - wrong: chaque soir
    - wrong: le berger
    - wrong: dans l'enclos
    - right: ses moutons
  explanation: >-
    Le berger compte quoi ? Ses moutons. « Chaque soir » n'a pas de préposition non plus, mais ce groupe indique le temps.
- id: phrases-avec-coi
  prompt: Quelles phrases contiennent un COI ?
  options:
    - right: Adjoa obéit à sa mère.
    - right: Adjoa rêve de ce voyage.
    - wrong: Adjoa déjeune à midi.
    - wrong: Adjoa écoute sa grand-mère.
  explanation: >-
    On obéit à quelqu'un, on rêve de quelque chose : ce sont des COI. « À midi » répond à « quand ? », et « sa grand-mère » est un COD.
- id: remplacer-par-pronom
  prompt: Dans « Le maître répond aux élèves », on remplace « aux élèves » par un pronom. Quelle phrase obtient-on ?
  options:
    - wrong: Le maître les répond.
    - right: Le maître leur répond.
    - wrong: Le maître leurs répond.
    - wrong: Le maître lui répond.
  explanation: >-
    On répond à quelqu'un : il faut le pronom COI du pluriel, « leur », qui ne prend jamais de s. « Les » remplace un COD.
- id: fonction-mecanicien
  prompt: Quelle est la fonction de « un bon mécanicien » dans « Issa devient un bon mécanicien » ?
  options:
    - right: attribut du sujet
    - wrong: complément d'objet direct
    - wrong: complément d'objet indirect
  explanation: >-
    Issa et le mécanicien sont la même personne, et « devenir » est un verbe d'état. Il est suivi d'un attribut, jamais d'un COD.
- id: fonction-du-pronom
  prompt: Quelle est la fonction de « les » dans « Ces ignames sont belles, je les achète » ?
  options:
    - wrong: sujet du verbe « achète »
    - wrong: COI du verbe « achète »
    - right: COD du verbe « achète »
  explanation: >-
    J'achète quoi ? Ces ignames, remplacées par « les ». Le pronom COD se place avant le verbe, mais le sujet reste « je ».
