- id: presuppose-art
  prompt: Un sujet demande « Pourquoi avons-nous besoin de l'art ? » Que présuppose-t-il ?
  options:
    - wrong: Que l'art doit imiter la nature
    - wrong: Que chacun est artiste
    - right: Que l'art nous est nécessaire
    - wrong: Que l'art est un luxe
  explanation: >-
    Demander pourquoi nous en avons besoin, c'est admettre que ce besoin existe. Dire que l'art est un luxe serait contester ce présupposé.
- id: sens-peut-on
  prompt: Un sujet demande « Peut-on tout dire ? » Quelles questions contient-il ?
  options:
    - right: Est-il possible de tout dire ?
    - wrong: Est-on obligé de tout dire ?
    - wrong: A-t-on envie de tout dire ?
    - right: A-t-on le droit de tout dire ?
  explanation: >-
    « Pouvoir » désigne une capacité ou une permission. L'obligation correspondrait à « Doit-on tout dire ? ».
- id: reconnaitre-these
  prompt: Laquelle de ces formulations est une thèse ?
  options:
    - wrong: Les rapports du langage et de la pensée
    - right: Il n'existe pas de pensée sans langage
    - wrong: Peut-on penser sans recourir aux mots ?
  explanation: >-
    Une thèse affirme quelque chose que l'on peut discuter. Un groupe nominal indique seulement un thème, et une question ouvre un problème.
- id: nom-celebre
  prompt: Un candidat écrit « C'est vrai, puisque Platon l'affirme ». Quel procédé emploie-t-il ?
  options:
    - right: Un argument d'autorité
    - wrong: Une démonstration
    - wrong: Un contre-exemple
    - wrong: Une définition
  explanation: >-
    Le prestige de l'auteur tient lieu de preuve. Pour démontrer, il faudrait exposer les raisons de Platon.
- id: etude-ordonnee
  prompt: Que fait-on dans l'étude ordonnée d'un texte philosophique ?
  options:
    - wrong: On raconte la vie de son auteur
    - wrong: On récite le cours sur le thème
    - wrong: On réfute d'emblée la thèse
    - right: On explique son raisonnement
  explanation: >-
    Elle montre comment l'auteur établit sa thèse. Le cours peut éclairer un concept, mais ne remplace jamais l'explication du passage.
