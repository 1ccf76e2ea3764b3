- id: raisonnement-mangues
  prompt: Quel raisonnement reconnais-tu dans « Ces dix mangues sont sucrées, donc toutes les mangues le sont » ?
  options:
    - wrong: Une déduction
    - wrong: Un syllogisme
    - wrong: Une réfutation
    - right: Une induction
  explanation: >-
    On généralise à partir de quelques cas. Le mot « donc » ne suffit pas à faire une déduction : une seule mangue acide ruinerait la conclusion.
- id: critere-popper
  prompt: Selon Popper, qu'est-ce qui rend une théorie scientifique ?
  options:
    - right: Un test pourrait la contredire
    - wrong: Elle a une réponse à tout
    - wrong: Elle est prouvée pour toujours
    - wrong: La majorité des savants y croit
  explanation: >-
    Une théorie scientifique prend le risque d'être démentie. Celle qui s'accorde avec tous les résultats possibles ne peut pas être testée.
- id: obstacles
  prompt: Qu'est-ce qui peut constituer un obstacle épistémologique, au sens de Bachelard ?
  options:
    - wrong: Une panne de microscope
    - right: Une opinion jamais examinée
    - wrong: Un manque de financement
    - right: Une évidence trompeuse
  explanation: >-
    Ces obstacles sont intérieurs à la pensée : on croit déjà savoir. Les difficultés matérielles sont d'un autre ordre.
- id: role-experience
  prompt: À quoi sert l'expérimentation dans la méthode de Claude Bernard ?
  options:
    - wrong: À se passer de raisonnement
    - wrong: À accumuler des faits au hasard
    - right: À contrôler une hypothèse
    - wrong: À illustrer une certitude
  explanation: >-
    Elle répond à une question préparée par le raisonnement. Le savant doit accepter qu'elle lui donne tort : ce n'est pas une simple illustration.
- id: porteur-de-verite
  prompt: Au sens strict, qu'est-ce qui peut être vrai ou faux ?
  options:
    - wrong: Un objet
    - right: Un jugement
    - wrong: Un ordre
    - wrong: Un souhait
  explanation: >-
    La pluie est réelle ; c'est l'affirmation « il pleut » qui est vraie ou fausse. Un ordre ou un souhait n'affirme rien.
