- id: credits-restants
  prompt: Koffi a validé quatre semestres complets. Combien de crédits universitaires lui manque-t-il pour obtenir la licence ?
  options:
    - wrong: 30
    - right: 60
    - wrong: 90
    - wrong: 120
  explanation: >-
    Il a acquis 4 × 30 = 120 crédits sur les 180 de la licence. Il en manque 60, soit deux semestres.
- id: heures-personnelles
  prompt: Une UE vaut 4 crédits de 25 heures. Elle comprend 40 heures de cours et de TD. Combien d'heures de travail personnel prévoir par semaine, sur 10 semaines ?
  options:
    - wrong: 14 heures
    - wrong: 10 heures
    - right: 6 heures
    - wrong: 4 heures
  explanation: >-
    La charge totale est de 100 heures, dont 40 en salle. Il reste 60 heures, soit 6 par semaine. On trouve 10 en oubliant de retirer les cours.
- id: taches-verifiables
  prompt: Quelles tâches de planning ont un résultat vérifiable ?
  options:
    - right: Résoudre les exercices 1 à 4 du TD
    - wrong: Avancer sérieusement en microéconomie
    - wrong: Me remettre à niveau en anglais
    - right: Rédiger le plan de mon exposé
  explanation: >-
    Quatre exercices résolus ou un plan rédigé se constatent. « Avancer » et « se remettre à niveau » sont des intentions : rien ne dit quand la tâche est finie.
- id: depart-retroplanning
  prompt: Quelle date fixe-t-on en premier dans le rétroplanning d'un dossier ?
  options:
    - right: Celle de la remise du dossier
    - wrong: Celle de la première lecture
    - wrong: Celle du début de la rédaction
  explanation: >-
    Un rétroplanning part de l'échéance et remonte le temps. La date de la première lecture se déduit en dernier, d'après la durée des étapes.
- id: sens-capitalisation
  prompt: Dans le système LMD, que désigne la capitalisation ?
  options:
    - wrong: Une bonne note en rattrape une mauvaise
    - wrong: Une UE manquée se repasse en seconde session
    - wrong: Une UE majeure compte double dans la moyenne
    - right: Une UE validée reste acquise par la suite
  explanation: >-
    Capitaliser, c'est conserver les crédits obtenus, même si le reste du semestre n'est pas validé. Quand une note en rattrape une autre, on parle de compensation.
