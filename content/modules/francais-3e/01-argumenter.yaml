- id: role-dune-phrase
  prompt: >-
    « Le sport rapproche les gens. Samedi, nos deux quartiers ont partagé un repas après le match. » Quel est le rôle de la seconde phrase ?
  options:
    - wrong: Elle énonce la thèse.
    - wrong: Elle fait une concession.
    - right: Elle donne un exemple.
    - wrong: Elle réfute une idée.
  explanation: >-
    Elle raconte un fait précis et daté, qui illustre l'idée générale de la première phrase. Une thèse exprimerait une opinion.
- id: consigne-refuter
  prompt: Un sujet te demande de « réfuter » une opinion. Que dois-tu faire ?
  options:
    - right: Montrer pourquoi elle est fausse
    - wrong: Prouver qu'elle est juste
    - wrong: La redire en moins de mots
    - wrong: Raconter comment elle est née
  explanation: >-
    Réfuter, c'est combattre une thèse avec des arguments. Si le sujet te demandait de la soutenir, il emploierait le verbe « étayer ».
- id: arguments-cantine
  prompt: Quelles phrases sont des arguments en faveur de la thèse « Chaque collège doit avoir une cantine » ?
  options:
    - wrong: Il faut des cantines dans tous les collèges.
    - right: Un élève bien nourri se concentre mieux.
    - wrong: Une cantine coûte très cher à entretenir.
    - right: Manger sur place évite de longs trajets.
  explanation: >-
    La concentration et les trajets évités sont des raisons. Dire qu'il faut des cantines partout répète la thèse, et le coût est un argument contraire.
- id: connecteur-ville
  prompt: >-
    Complète en marquant l'opposition : « La ville offre des emplois. ___, beaucoup de jeunes y restent au chômage. »
  options:
    - wrong: En effet
    - wrong: Par conséquent
    - wrong: De plus
    - right: Cependant
  explanation: >-
    La seconde idée va contre ce que la première laissait attendre : il faut « cependant ». « En effet » annoncerait une justification.
- id: certes-mais
  prompt: >-
    « Certes, le téléphone peut distraire, mais il aide à apprendre. » Que fait l'auteur dans la partie qui commence par « certes » ?
  options:
    - wrong: Une conclusion
    - right: Une concession
    - wrong: Une comparaison
    - wrong: Une définition
  explanation: >-
    Il reconnaît une part de vérité à l'opinion adverse : c'est une concession. L'idée qu'il veut faire retenir vient après « mais ».
