- id: conjuguer-prendre
  prompt: >-
    Complète au passé simple : « Le chasseur ___ son arc. »
  options:
    - wrong: prena
    - wrong: prenait
    - right: prit
    - wrong: pris
  explanation: >-
    Prendre fait « il prit », avec un t. La terminaison -a ne convient qu'aux verbes en -er, et « prenait » est un imparfait.
- id: choisir-les-temps
  prompt: >-
    Complète : « Awa ___ depuis une heure quand, tout à coup, on ___ à la porte. »
  options:
    - right: dormait, frappa
    - wrong: dormit, frappait
    - wrong: dormit, frappa
    - wrong: dormait, frappait
  explanation: >-
    Le sommeil est en cours : imparfait. Le coup à la porte survient et fait avancer l'histoire : passé simple.
- id: reperer-passe-simple
  prompt: Quels verbes sont au passé simple ?
  options:
    - right: ils dansèrent
    - wrong: ils préfèrent
    - right: elle vint
    - wrong: elle dansera
    - right: il fit
  explanation: >-
    « Dansèrent », « vint » et « fit » sont les passés simples de danser, venir et faire. « Ils préfèrent » est un présent : au passé simple, on dirait « ils préférèrent ».
- id: valeur-imparfait
  prompt: Qu'exprime l'imparfait dans « Tous les jeudis, Koffi accompagnait son père au champ » ?
  options:
    - wrong: une action soudaine
    - right: une action habituelle
    - wrong: une action à venir
  explanation: >-
    « Tous les jeudis » montre que l'action se répète : c'est l'imparfait d'habitude. Une action soudaine serait au passé simple.
- id: infinitif-furent
  prompt: Quel est l'infinitif du verbe dans « Les villageois furent heureux » ?
  options:
    - wrong: faire
    - wrong: fuir
    - wrong: avoir
    - right: être
  explanation: >-
    Au présent, on dirait « ils sont heureux » : c'est le verbe être. Faire donne « ils firent » et avoir donne « ils eurent ».
