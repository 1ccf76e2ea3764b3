- id: arrivee-ecole
  prompt: Tu pars à 7 heures 15. Ton trajet dure 20 minutes. À quelle heure arrives-tu ?
  options:
    - wrong: 7 heures 20
    - right: 7 heures 35
    - wrong: 6 heures 55
  explanation: >-
    L'arrivée vient après le départ. Il faut ajouter. 15 plus 20 font 35. Tu arrives à 7 heures 35.

- id: arrivee-taxi
  prompt: Un taxi part à 10 heures 40. Il roule pendant 30 minutes. À quelle heure arrive-t-il ?
  options:
    - wrong: 10 heures 10
    - wrong: 11 heures 30
    - right: 11 heures 10
  explanation: >-
    Après 20 minutes, il est 11 heures. Il reste 10 minutes de trajet. Le taxi arrive à 11 heures 10.

- id: depart-college
  prompt: Kadi doit arriver à 8 heures. Son trajet dure 15 minutes. À quelle heure doit-elle partir, au plus tard ?
  options:
    - right: 7 heures 45
    - wrong: 8 heures 15
    - wrong: 7 heures 55
  explanation: >-
    Le départ vient avant 8 heures. Enlève 15 minutes. 60 moins 15 font 45. Kadi part à 7 heures 45.

- id: departs-possibles
  prompt: La chorale commence à 16 heures. Ton trajet dure 30 minutes. Avec quels départs arrives-tu sans retard ?
  options:
    - right: 15 heures 10
    - right: 15 heures 25
    - wrong: 15 heures 45
  explanation: >-
    Il faut partir à 15 heures 30, au plus tard. Tu pars à 15 heures 45 ? Tu arrives à 16 heures 15, en retard.

- id: depart-car
  prompt: Un car arrive à 13 heures. Son voyage a duré 4 heures. À quelle heure est-il parti ?
  options:
    - right: 9 heures
    - wrong: 17 heures
    - wrong: 10 heures
  explanation: >-
    Tu cherches le départ. Il faut enlever la durée. 13 moins 4 font 9. Tu trouves 17 ? Tu as ajouté.
