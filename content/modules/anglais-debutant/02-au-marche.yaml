- id: prix-entendu
  prompt: Un vendeur te demande *thirty cedis*. Combien dois-tu payer ?
  options:
    - wrong: 3 cedis
    - wrong: 13 cedis
    - right: 30 cedis
    - wrong: 40 cedis
  explanation: >-
    La fin *-ty* indique une dizaine : *thirty* vaut 30. Le nombre 13 se dit *thirteen*.
- id: choisir-article
  prompt: Quels groupes de mots sont corrects en anglais ?
  options:
    - wrong: a egg
    - right: an onion
    - wrong: an banana
    - right: a tomato
  explanation: >-
    On met *an* devant un son de voyelle (*an onion*, *an egg*) et *a* devant un son de consonne (*a tomato*, *a banana*).
- id: sacs-verts
  prompt: Comment dit-on « quatre sacs verts » en anglais ?
  options:
    - right: four green bags
    - wrong: four greens bags
    - wrong: four bags green
    - wrong: four green bag
  explanation: >-
    L'adjectif *green* se place avant le nom et ne change pas. Seul le nom *bags* prend le s du pluriel.
- id: prix-des-tomates
  prompt: >-
    Complète : *How much ___ tomatoes?*
  options:
    - wrong: is this
    - wrong: are this
    - wrong: is these
    - right: are these
  explanation: >-
    *Tomatoes* est au pluriel : il faut à la fois *are* et *these*. On garde *is this* pour une seule chose.
- id: commander-poliment
  prompt: Au marché, une cliente dit *I would like twelve eggs*. Que fait-elle ?
  options:
    - wrong: Elle commande vingt œufs.
    - right: Elle commande douze œufs.
    - wrong: Elle commande deux œufs.
    - wrong: Elle dit qu'elle aime les œufs.
  explanation: >-
    *I would like* signifie « je voudrais » et *twelve* vaut 12. Ne le confonds pas avec *twenty*, qui vaut 20.
