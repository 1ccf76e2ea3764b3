- id: coupure-de-courant
  prompt: >-
    Complète pour dire que l'action était en cours : *They ___ dinner when the lights went out.*
  options:
    - wrong: was cooking
    - wrong: are cooking
    - right: were cooking
    - wrong: have been cooking
  explanation: >-
    Une action en cours dans le passé se met au prétérit continu. Avec *they*, l'auxiliaire est *were*, et non *was*.
- id: billet-non-achete
  prompt: Comment dit-on « Elle n'a pas acheté le billet hier » en anglais ?
  options:
    - right: She didn't buy the ticket yesterday.
    - wrong: She didn't bought the ticket yesterday.
    - wrong: She hasn't bought the ticket yesterday.
    - wrong: She wasn't buy the ticket yesterday.
  explanation: >-
    *Yesterday* appelle le prétérit. *Didn't* porte déjà la marque du passé, donc le verbe garde sa forme de base, *buy*.
- id: formes-du-preterit
  prompt: Quelles formes sont des prétérits anglais corrects ?
  options:
    - wrong: goed
    - right: took
    - right: waited
    - wrong: buyed
  explanation: >-
    *Wait* est régulier et *take* devient *took*. *Go* et *buy* sont irréguliers eux aussi : ils donnent *went* et *bought*.
- id: trois-jours
  prompt: Comment dit-on « Il est parti il y a trois jours » en anglais ?
  options:
    - wrong: He left there are three days.
    - wrong: He left ago three days.
    - wrong: He left since three days.
    - right: He left three days ago.
  explanation: >-
    Pour dater un fait passé, on place *ago* après la durée. *There are* traduit « il y a » seulement pour dire que des choses existent.
- id: ordre-des-actions
  prompt: >-
    Que comprends-tu dans *Amina was washing the car when Paul arrived* ?
  options:
    - wrong: Amina a commencé après l'arrivée de Paul.
    - right: Amina a commencé avant l'arrivée de Paul.
    - wrong: Amina avait déjà terminé à l'arrivée de Paul.
  explanation: >-
    *Was washing* montre un lavage commencé et pas encore fini. Pour deux actions successives, on dirait *When Paul arrived, Amina washed the car*.
