- id: kadi-tete
  prompt: >-
    Complète dans l'ordre : « Kadi ___ mal ___ la tête. »
  options:
    - right: « a », puis « à »
    - wrong: « a », puis « a »
    - wrong: « à », puis « à »
    - wrong: « à », puis « a »
  explanation: >-
    On peut dire « Kadi avait mal » : le premier mot est le verbe avoir, sans accent. « Mal avait la tête » ne se dit
    pas : le second prend un accent.

- id: pecheurs-pirogue
  prompt: >-
    Complète : « Les pêcheurs ___ tiré la pirogue. »
  options:
    - wrong: son
    - wrong: sont
    - wrong: on
    - right: ont
  explanation: >-
    On peut dire « avaient tiré » : c'est le verbe avoir, avec un t. « On », sans t, est un pronom sujet.

- id: sauce-prete
  prompt: >-
    Complète : « La sauce d'arachide ___ prête. »
  options:
    - wrong: ait
    - right: est
    - wrong: et
    - wrong: es
  explanation: >-
    On peut dire « la sauce était prête » : c'est le verbe être. « Es » ne s'emploie qu'avec « tu », et « et » sert à
    relier.

- id: remplacer-ou
  prompt: >-
    Dans quelle phrase faut-il écrire « ou », sans accent ?
  options:
    - wrong: Voici le village ___ je suis né.
    - right: Veux-tu du riz ___ du fonio ?
    - wrong: Sais-tu ___ se trouve la gare ?
  explanation: >-
    On peut dire « du riz ou bien du fonio » : il n'y a pas d'accent. Dans les deux autres phrases, « où » indique un
    lieu et prend un accent.

- id: phrases-sans-faute
  prompt: Dans quelles phrases « son » ou « sont » est-il bien écrit ?
  options:
    - right: Les greniers sont pleins.
    - wrong: Les poules son dehors.
    - wrong: Abdou a perdu sont cahier.
    - right: Paul cherche son vélo.
  explanation: >-
    On peut dire « étaient pleins » et « étaient dehors » : il faut « sont ». Devant « vélo » et « cahier », on peut
    dire « mon » : il faut « son ».
