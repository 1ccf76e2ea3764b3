- id: voyage-lagos
  prompt: Complète la phrase « My uncle ___ to Lagos three days ago. »
  options:
    - wrong: has gone
    - right: went
    - wrong: goes
    - wrong: has been
  explanation: >-
    *Ago* situe le fait dans un passé terminé et appelle le prétérit. *Has gone* imite à tort le passé composé français.
- id: traduire-depuis
  prompt: Comment traduire « Elle est malade depuis lundi » ?
  options:
    - wrong: She is ill since Monday.
    - wrong: She has been ill for Monday.
    - wrong: She has been ill during Monday.
    - right: She has been ill since Monday.
  explanation: >-
    La maladie dure encore, d'où le present perfect malgré le présent français. Lundi est le point de départ, d'où *since*.
- id: apres-since
  prompt: Quelles expressions peuvent compléter « We have lived here since ___ » ?
  options:
    - right: last June
    - wrong: six months
    - right: I was born
    - wrong: a long time
  explanation: >-
    *Since* introduit un point de départ, date ou événement. *Six months* et *a long time* sont des durées : il leur faut *for*.
- id: question-did
  prompt: Complète la question « Did you ___ the match last night? »
  options:
    - right: see
    - wrong: saw
    - wrong: seen
    - wrong: seeing
  explanation: >-
    *Did* porte déjà la marque du passé. Le verbe reste à la base verbale, sans repasser au prétérit *saw*.
- id: marche-ferme
  prompt: Complète la phrase « When Ali got there, the market ___ already closed. »
  options:
    - wrong: has
    - wrong: have
    - right: had
    - wrong: did
  explanation: >-
    La fermeture précède un autre fait passé, l'arrivée d'Ali : c'est le past perfect. *Has* relierait le fait au présent.
