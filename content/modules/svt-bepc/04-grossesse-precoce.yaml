- id: lieu-fecondation
  prompt: Où la fécondation a-t-elle normalement lieu ?
  options:
    - wrong: Dans un ovaire
    - right: Dans une trompe
    - wrong: Dans la cavité de l'utérus
    - wrong: Dans le col de l'utérus
  explanation: >-
    Les deux cellules reproductrices se rencontrent dans une trompe. L'embryon ne rejoint l'utérus que quelques jours plus tard.
- id: fixation-embryon
  prompt: Comment appelle-t-on la fixation de l'embryon dans l'utérus ?
  options:
    - right: La nidation
    - wrong: L'ovulation
    - wrong: La fécondation
    - wrong: La menstruation
  explanation: >-
    L'embryon fait son « nid » dans la paroi de l'utérus. La fécondation, environ une semaine plus tôt, est l'union des deux cellules reproductrices.
- id: risques-grossesse
  prompt: Quels risques une grossesse précoce augmente-t-elle ?
  options:
    - wrong: Un changement de groupe sanguin
    - right: Une naissance prématurée
    - right: Un abandon de la scolarité
    - wrong: Une drépanocytose chez la mère
  explanation: >-
    Les risques touchent à la fois la santé et les études. Le groupe sanguin et la drépanocytose sont héréditaires : une grossesse ne les détermine pas.
- id: calendrier-peu-fiable
  prompt: Pourquoi compter les jours du cycle est-il un moyen de contraception peu fiable ?
  options:
    - wrong: L'ovule survit pendant un mois.
    - wrong: L'ovulation a lieu chaque semaine.
    - wrong: Les règles déclenchent la nidation.
    - right: La date de l'ovulation peut varier.
  explanation: >-
    L'ovulation peut avancer ou reculer d'un cycle à l'autre. L'ovule ne vit qu'environ un jour, mais les spermatozoïdes survivent plusieurs jours.
- id: double-protection
  prompt: Quel moyen de contraception protège aussi des infections sexuellement transmissibles ?
  options:
    - wrong: La pilule quotidienne
    - wrong: L'implant hormonal
    - right: Le préservatif masculin
    - wrong: Le calcul des jours
  explanation: >-
    Le préservatif fait barrière aux spermatozoïdes et à de nombreux microbes. Les hormones de la pilule ou de l'implant n'agissent pas sur les infections.
