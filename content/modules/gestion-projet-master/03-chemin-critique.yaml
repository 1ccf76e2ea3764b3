- id: duree-minimale
  prompt: La tâche A dure 3 jours. B (5 jours) et C (8 jours) suivent A en parallèle. D (2 jours) attend la fin de B et de C. Quelle est la durée minimale du projet ?
  options:
    - wrong: 8 jours
    - wrong: 10 jours
    - right: 13 jours
    - wrong: 18 jours
  explanation: >-
    Le chemin le plus long est A, C, D : 3 + 8 + 2 = 13 jours. Additionner toutes les durées donne 18, mais B et C se font en même temps.
- id: retard-et-marge
  prompt: Une tâche dispose de 4 jours de marge totale. Elle seule prend 6 jours de retard. De combien la fin du projet recule-t-elle ?
  options:
    - right: 2 jours
    - wrong: 4 jours
    - wrong: 6 jours
    - wrong: 10 jours
  explanation: >-
    La marge absorbe 4 des 6 jours de retard : la fin recule de 2 jours. Le projet ne reculerait de 6 jours que si la tâche était critique dès le départ.
- id: proprietes-chemin
  prompt: Quelles affirmations sur le chemin critique sont exactes ?
  options:
    - wrong: Il réunit toujours les tâches les plus chères
    - right: Il peut changer pendant le projet
    - right: Il fixe la durée minimale du projet
    - wrong: Il est le plus court chemin du réseau
  explanation: >-
    Tous les chemins devant être achevés, c'est le plus long qui fixe la durée. Un retard ailleurs peut le déplacer. Le coût n'entre pas dans sa définition.
- id: debut-au-plus-tot
  prompt: Une tâche a trois antécédents, qui finissent au plus tôt aux dates 4, 5 et 9. À quelle date peut-elle commencer au plus tôt ?
  options:
    - wrong: À la date 4
    - wrong: À la date 6
    - wrong: À la date 18
    - right: À la date 9
  explanation: >-
    Elle attend que tous ses antécédents soient finis : on retient le maximum, 9. À la date 4, deux d'entre eux ne sont pas terminés.
- id: raccourcir-tache
  prompt: Un réseau a deux chemins, de 20 et 18 jours. On raccourcit de 5 jours une tâche située seulement sur le premier. Combien dure alors le projet ?
  options:
    - wrong: 20 jours
    - right: 18 jours
    - wrong: 15 jours
    - wrong: 13 jours
  explanation: >-
    Le premier chemin tombe à 15 jours, mais le second dure toujours 18 jours et devient critique. On ne gagne que 2 jours.
