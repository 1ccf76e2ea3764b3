- id: tantes-lome
  prompt: >-
    Complète : « Mes tantes sont ___ à Lomé. »
  options:
    - wrong: aller
    - wrong: allée
    - right: allées
    - wrong: allés
  explanation: >-
    Avec être, le participe s'accorde avec le sujet. « Mes tantes » est féminin pluriel : on ajoute -es.

- id: filles-cour
  prompt: >-
    Complète : « Les filles ont ___ la cour. »
  options:
    - wrong: balayer
    - wrong: balayées
    - wrong: balayée
    - right: balayé
  explanation: >-
    Avec avoir, on n'accorde pas avec le sujet. Le COD « la cour » est placé après le verbe : le participe ne change
    pas.

- id: goyaves-ali
  prompt: >-
    Complète : « Ces goyaves, Ali les a ___ ce matin. »
  options:
    - right: cueillies
    - wrong: cueillie
    - wrong: cueillis
    - wrong: cueilli
  explanation: >-
    Le COD « les » remplace « ces goyaves », féminin pluriel. Il est placé avant le verbe : le participe prend -es.

- id: puits-sali
  prompt: >-
    Complète : « Sali va ___ de l'eau. »
  options:
    - wrong: puisée
    - right: puiser
    - wrong: puisez
    - wrong: puisé
  explanation: >-
    On peut dire « Sali va vendre de l'eau ». Il faut donc l'infinitif en -er, et non le participe passé.

- id: accords-corrects
  prompt: Dans quelles phrases le participe passé est-il bien écrit ?
  options:
    - right: Aminata est tombée.
    - wrong: Ma mère a chantée.
    - right: Les élèves ont joué.
    - wrong: Les maçons sont venu.
  explanation: >-
    « Tombée » s'accorde avec le sujet, car l'auxiliaire est être. « Joué », avec avoir, ne change pas. Il fallait
    écrire « sont venus » et « a chanté ».
