- id: noter-exactement
  prompt: Pendant un cours magistral, que faut-il noter avec exactitude ?
  options:
    - wrong: Le récit d'une anecdote
    - right: La définition d'un concept
    - right: L'énoncé d'une formule
    - wrong: Chaque reprise d'une même idée
  explanation: >-
    Un mot ou un signe changé peut fausser une définition ou une formule. Une anecdote se résume, et une idée répétée ne se note qu'une fois.
- id: colonne-cornell
  prompt: Sur une page Cornell, à quoi sert la colonne étroite de gauche ?
  options:
    - wrong: À recopier les notes au propre
    - wrong: À rédiger le résumé de la page
    - wrong: À noter ce que dit l'enseignant
    - right: À poser des questions de révision
  explanation: >-
    On y écrit, après le cours, les questions qui serviront à s'interroger. Les notes vont à droite et le résumé en bas.
- id: signal-oral
  prompt: Un enseignant énonce une règle, puis commence sa phrase suivante par « Néanmoins ». Que vous préparez-vous à noter ?
  options:
    - right: Une limite de la règle
    - wrong: Une cause de la règle
    - wrong: Une reformulation de la règle
    - wrong: Une conséquence de la règle
  explanation: >-
    « Néanmoins », comme « toutefois », introduit une réserve. Une reformulation serait annoncée par « autrement dit ».
- id: phrase-manquee
  prompt: En amphi, vous manquez une phrase et le cours continue. Quelle réaction vous fait perdre le moins d'informations ?
  options:
    - wrong: Copier aussitôt la page du voisin
    - wrong: Chercher la phrase dans votre mémoire
    - right: Laisser un blanc et suivre le cours
  explanation: >-
    Le blanc se comblera après la séance. Pendant que vous copiez sur le voisin, vous manquez la suite et le retard grandit.
- id: note-fidele
  prompt: Vous entendez « Les semis réussissent à condition que les pluies soient régulières ». Quelle note garde le sens ?
  options:
    - wrong: Semis réussis, donc pluies à venir
    - right: Semis réussis si pluies régulières
    - wrong: Semis réussis malgré pluies régulières
    - wrong: Semis réussis dès la première pluie
  explanation: >-
    « À condition que » se condense en « si ». On peut supprimer des articles, mais changer le lien logique change l'idée.
