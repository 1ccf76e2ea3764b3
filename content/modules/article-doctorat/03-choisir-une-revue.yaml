- id: signaux-alerte
  prompt: Quels signes doivent faire soupçonner une revue prédatrice ?
  options:
    - right: Une acceptation garantie sous trois jours
    - right: Une indexation démentie par l'index lui-même
    - wrong: Des frais clairement annoncés avant la soumission
    - wrong: Une demande de corrections après évaluation
  explanation: >-
    Garantir l'acceptation exclut une vraie évaluation, et une fausse indexation est une tromperie. Des frais transparents existent aussi dans des revues sérieuses.
- id: portee-issn
  prompt: Une revue possède un ISSN valide. Qu'est-ce que cela établit ?
  options:
    - wrong: Que ses articles sont évalués par des pairs
    - wrong: Qu'elle est reconnue par votre université
    - wrong: Qu'elle est souvent citée dans sa discipline
    - right: Qu'elle est identifiée comme un périodique
  explanation: >-
    L'ISSN est un numéro d'identification. Il ne certifie ni l'évaluation par les pairs ni la réputation de la revue.
- id: qualite-auteur
  prompt: Toutes ces personnes approuvent le manuscrit et acceptent d'en répondre. Laquelle remplit les critères pour le signer ?
  options:
    - wrong: Le doyen qui a autorisé et financé la mission
    - right: La collègue qui a conçu, mené et rédigé l'analyse
    - wrong: Le professeur dont le nom rassurera la revue
    - wrong: L'ami qui a corrigé les fautes de frappe
  explanation: >-
    La signature suppose une contribution intellectuelle substantielle. Un financement ou une correction de forme se mentionnent dans les remerciements.
- id: attente-decision
  prompt: Votre article est en évaluation depuis cinq mois et une autre revue vous attire. Quelle démarche est correcte ?
  options:
    - wrong: Le soumettre aussi à l'autre, sous un nouveau titre
    - wrong: Le soumettre à l'autre, puis garder la plus rapide
    - right: Faire confirmer son retrait, puis le soumettre à l'autre
  explanation: >-
    Un manuscrit ne doit être examiné que par une revue à la fois. Vous pouvez relancer la rédaction ou le retirer ; changer le titre ne change rien à la règle.
- id: modele-diamant
  prompt: Dans une revue en libre accès « diamant », qui paie des frais pour publier ou pour lire ?
  options:
    - right: Ni l'auteur ni le lecteur
    - wrong: L'auteur, mais pas le lecteur
    - wrong: Le lecteur, mais pas l'auteur
    - wrong: L'auteur et le lecteur
  explanation: >-
    Ces revues sont soutenues par des institutions ou des sociétés savantes. Libre accès ne signifie donc pas toujours frais de publication.
