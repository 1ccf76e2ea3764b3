- id: source-anticorps
  prompt: Quelles cellules sécrètent les anticorps ?
  options:
    - right: Les plasmocytes
    - wrong: Les macrophages
    - wrong: Les lymphocytes T4
    - wrong: Les lymphocytes T8
  explanation: >-
    Les plasmocytes dérivent des lymphocytes B et sécrètent les anticorps. Les T4 les aident, mais produisent des interleukines.
- id: caracteres-adaptative
  prompt: Quels caractères appartiennent à l'immunité adaptative ?
  options:
    - right: Elle vise un antigène précis
    - right: Elle laisse des cellules mémoire
    - wrong: Elle est immédiate au premier contact
    - wrong: Elle se passe de lymphocytes
  explanation: >-
    Elle repose sur des lymphocytes spécifiques, dont certains restent en mémoire. Au premier contact, leur multiplication prend plusieurs jours.
- id: effet-vih
  prompt: Pourquoi le VIH non traité affaiblit-il à la fois les réponses humorale et cellulaire ?
  options:
    - wrong: Il détruit les globules rouges
    - wrong: Il digère les anticorps du plasma
    - wrong: Il se multiplie dans les plasmocytes
    - right: Il détruit les lymphocytes T4
  explanation: >-
    Les T4 stimulent les lymphocytes B et T8. Quand ils disparaissent, les deux voies manquent d'interleukines, sans que le virus ait à attaquer les anticorps.
- id: serum-antitetanique
  prompt: Un blessé non vacciné reçoit un sérum antitétanique. Que lui apporte ce sérum ?
  options:
    - wrong: Une toxine rendue inoffensive
    - right: Des anticorps déjà formés
    - wrong: Des lymphocytes mémoire
    - wrong: Des antibiotiques
  explanation: >-
    Le sérum fournit des anticorps qui agissent tout de suite. La toxine rendue inoffensive, ou anatoxine, est le contenu du vaccin.
- id: maturation-t
  prompt: Dans quel organe les lymphocytes T mûrissent-ils ?
  options:
    - wrong: La moelle osseuse
    - wrong: La thyroïde
    - right: Le thymus
    - wrong: La moelle épinière
  explanation: >-
    Ils naissent dans la moelle osseuse, mais mûrissent dans le thymus, d'où leur lettre T.
