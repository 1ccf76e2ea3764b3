- id: trouver-demande
  prompt: Tu veux savoir si ton ami a faim. Que dis-tu ?
  options:
    - wrong: Je sais que tu as faim.
    - right: Est-ce que tu as faim ?
    - wrong: Tu as toujours très faim.
  explanation: >-
    Pour savoir, tu poses une question. Les mots « est-ce que » servent à demander.

- id: demander-lieu
  prompt: Tu veux connaître le lieu de la fête. Que demandes-tu ?
  options:
    - right: Où est la fête ?
    - wrong: Quand est la fête ?
    - wrong: Qui vient à la fête ?
  explanation: >-
    Le mot « où » sert pour un lieu. Le mot « quand » sert pour un moment.

- id: signe-final
  prompt: Quel signe finit une question écrite ?
  options:
    - wrong: Le point d'exclamation
    - wrong: Les points de suspension
    - right: Le point d'interrogation
  explanation: >-
    Interroger, c'est poser une question. La question finit donc par un point d'interrogation.

- id: repondre-quand
  prompt: >-
    On te demande : « Quand viens-tu ? » Quelles réponses disent un moment ?
  options:
    - right: Demain matin.
    - right: Ce soir.
    - wrong: À la maison.
  explanation: >-
    « Demain matin » et « ce soir » sont des moments. La maison est un lieu.

- id: repondre-qui
  prompt: >-
    On te demande : « Qui chante ? » Quelle est la bonne réponse ?
  options:
    - wrong: C'est dehors.
    - wrong: C'est ce matin.
    - right: C'est Mariam.
  explanation: >-
    Le mot « qui » sert pour une personne. Mariam est une personne. Le mot « dehors » dit un lieu.
