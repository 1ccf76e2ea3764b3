- id: longue-replique
  prompt: Une reine adresse à son conseiller trente vers de reproches, sans être interrompue. Comment s'appelle cette prise de parole ?
  options:
    - wrong: un monologue
    - right: une tirade
    - wrong: un aparté
    - wrong: une didascalie
  explanation: >-
    La réplique est longue et s'adresse à un personnage présent. Pour un monologue, il faudrait que la reine soit seule ou croie l'être.
- id: reperer-les-didascalies
  prompt: >-
    On lit dans une pièce : « LE CHEF, se levant. Sortez tous ! (Il frappe le sol.) Je veux être seul. » Quels passages sont des didascalies ?
  options:
    - right: « se levant »
    - wrong: « Sortez tous ! »
    - right: « Il frappe le sol. »
    - wrong: « Je veux être seul. »
  explanation: >-
    Les didascalies indiquent ce que fait l'acteur et ne sont pas prononcées. « Sortez tous ! » commande un mouvement, mais c'est une parole du personnage.
- id: double-enonciation
  prompt: Au théâtre, que désigne la double énonciation ?
  options:
    - wrong: Deux personnages parlent en même temps.
    - wrong: Un acteur joue deux rôles dans la même pièce.
    - wrong: Une même réplique revient dans deux scènes.
    - right: Une parole vise un personnage et le public.
  explanation: >-
    Pendant que les personnages se parlent, l'auteur informe ou émeut les spectateurs. Chaque réplique a donc deux destinataires.
- id: faux-prefet
  prompt: Dans une comédie, des villageois prennent un simple voyageur pour le nouveau préfet. Comment s'appelle cette situation ?
  options:
    - right: un quiproquo
    - wrong: un dénouement
    - wrong: un aparté
    - wrong: un monologue
  explanation: >-
    Le quiproquo consiste à prendre une personne ou une chose pour une autre. Le public, qui connaît la vérité, s'amuse de la méprise.
- id: role-de-l-exposition
  prompt: Quel est le rôle principal d'une scène d'exposition ?
  options:
    - wrong: tirer la morale de l'histoire
    - wrong: résoudre le conflit principal
    - right: présenter les héros et la situation
    - wrong: renverser le cours de l'action
  explanation: >-
    Placée au début, l'exposition apprend au public qui sont les personnages et ce qui est en jeu. Le conflit ne se résout qu'au dénouement.
