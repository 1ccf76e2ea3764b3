- id: pluriel-mangue
  prompt: Quelle lettre ajoutes-tu à « mangue » quand il y en a plusieurs ?
  options:
    - wrong: Un t
    - right: Un s
    - wrong: Un x
  explanation: On écrit « des mangues », avec un s, comme pour la plupart des noms.

- id: pluriel-oiseau
  prompt: Quelle lettre ajoutes-tu à « oiseau » pour le mettre au pluriel ?
  options:
    - right: Un x
    - wrong: Un s
    - wrong: Un z
  explanation: >-
    « Oiseau » finit par eau. Il prend un x, pas un s : des oiseaux.

- id: devant-sandales
  prompt: >-
    Complète : « Je mets ___ sandales. »
  options:
    - wrong: mon
    - right: mes
    - wrong: ma
  explanation: >-
    « Sandales » a un s : il y en a plusieurs. Il faut « mes ». On dirait « ma » pour une seule sandale.

- id: nom-sans-changement
  prompt: Quel nom s'écrit pareil au singulier et au pluriel ?
  options:
    - wrong: tortue
    - wrong: chapeau
    - right: souris
  explanation: >-
    « Souris » finit déjà par s : une souris, des souris. On écrit « des chapeaux » et « des tortues ».

- id: groupes-pluriel
  prompt: Quels groupes de mots sont au pluriel ?
  options:
    - wrong: la craie
    - right: les bancs
    - right: des gâteaux
    - wrong: un tapis
  explanation: >-
    « Les » et « des » annoncent le pluriel. « Un tapis » finit par s, mais il n'y en a qu'un.
