- id: calcul-va
  prompt: Un projet a un budget de 80 millions. Il devrait être réalisé à 50 %, mais ne l'est qu'à 25 %, pour 30 millions dépensés. Quelle est sa valeur acquise ?
  options:
    - wrong: 40 millions
    - wrong: 30 millions
    - wrong: 7,5 millions
    - right: 20 millions
  explanation: >-
    La valeur acquise est le budget du travail fait : 25 % de 80, soit 20 millions. Les 40 millions sont la valeur planifiée et les 30 millions le coût réel.
- id: diagnostic-indices
  prompt: Un chantier a un indice de performance des coûts de 1,1 et un indice de performance des délais de 0,8. Quels constats sont justes ?
  options:
    - right: Le travail fait coûte moins que prévu
    - wrong: Le travail fait coûte plus que prévu
    - wrong: Le chantier a pris de l'avance
    - right: Le chantier a pris du retard
  explanation: >-
    Au-dessus de 1, un indice est favorable : chaque franc dépensé produit ici 1,1 franc de travaux. En revanche, 80 % seulement du travail prévu est fait.
- id: cout-final
  prompt: Le budget d'un dispensaire est de 60 millions. L'indice de performance des coûts vaut 0,75 et devrait se maintenir. Quel coût final prévoir ?
  options:
    - wrong: 45 millions
    - wrong: 75 millions
    - right: 80 millions
    - wrong: 105 millions
  explanation: >-
    On divise le budget par l'indice : 60 ÷ 0,75 = 80 millions. Ajouter 25 % au budget donne 75 millions et sous-estime le dépassement.
- id: perte-attendue
  prompt: Quel risque présente la plus forte perte attendue ?
  options:
    - right: Une panne (probabilité de 40 %, coût de 10 millions)
    - wrong: Un incendie (probabilité de 2 %, coût de 100 millions)
    - wrong: Un retard (probabilité de 80 %, coût de 3 millions)
  explanation: >-
    Probabilité × dommage donne 4 millions pour la panne, 2 pour l'incendie et 2,4 pour le retard. Le dommage le plus lourd ne fait pas toujours la plus forte perte attendue.
- id: reponse-assurance
  prompt: Une entreprise assure ses engins contre le vol. Quelle réponse au risque choisit-elle ?
  options:
    - wrong: L'évitement
    - right: Le transfert
    - wrong: L'acceptation
  explanation: >-
    Le vol reste possible, mais sa charge financière passe à l'assureur. Éviter le risque supposerait de supprimer la situation qui le crée.
