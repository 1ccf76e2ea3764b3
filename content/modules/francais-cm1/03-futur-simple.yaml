- id: finir-demain
  prompt: >-
    Complète au futur : « Demain, les maçons ___ le mur. »
  options:
    - wrong: finirons
    - wrong: finissent
    - wrong: finira
    - right: finiront
  explanation: >-
    « Les maçons » se remplace par « ils » : la terminaison est -ont. « Finirons » se prononce pareil, mais va avec « nous ».
- id: oublier-au-futur
  prompt: Comment s'écrit le verbe « oublier » au futur, avec « tu » ?
  options:
    - wrong: tu oubliras
    - right: tu oublieras
    - wrong: tu oubliera
    - wrong: tu oublierais
  explanation: >-
    On garde l'infinitif « oublier », avec son e qu'on n'entend pas. Puis on ajoute -as, la terminaison de « tu ».
- id: reconnaitre-le-futur
  prompt: Quelles phrases sont au futur simple ?
  options:
    - right: Nous ferons un feu.
    - right: Vous verrez la mer.
    - wrong: Nous tirons le filet.
    - wrong: Vous réparez un vélo.
  explanation: >-
    « Ferons » et « verrez » sont les futurs de faire et de voir. « Tirons » et « réparez » sont au présent. Au futur, on dirait « tirerons » et « réparerez ».
- id: infinitif-irai
  prompt: Quel est l'infinitif du verbe dans « Samedi, j'irai à Bouaké » ?
  options:
    - right: aller
    - wrong: avoir
    - wrong: être
    - wrong: rire
  explanation: >-
    Aujourd'hui je vais, demain j'irai : c'est le verbe aller. Avoir donne « j'aurai » et être donne « je serai ».
- id: venir-au-futur
  prompt: >-
    Complète avec « venir » au futur : « Mon oncle ___ à la fête. »
  options:
    - wrong: venira
    - wrong: viendras
    - right: viendra
    - wrong: venait
  explanation: >-
    Venir se transforme au futur : je viendrai, il viendra. On ne garde pas son infinitif, donc « venira » n'existe pas.
