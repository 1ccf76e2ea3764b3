- id: fondateur-mali
  prompt: Qui a fondé l'empire du Mali ?
  options:
    - wrong: Kankou Moussa
    - wrong: Soumaoro Kanté
    - wrong: Askia Mohammed
    - right: Soundiata Keïta
  explanation: >-
    Soundiata fonde l'empire après sa victoire de Kirina. Kankou Moussa règne plus tard, au siècle suivant.

- id: capitale-songhai
  prompt: Quelle était la capitale de l'empire songhaï ?
  options:
    - right: Gao
    - wrong: Djenné
    - wrong: Tombouctou
    - wrong: Koumbi Saleh
  explanation: >-
    Les souverains songhaï gouvernaient depuis Gao. Tombouctou était une grande ville de commerce et d'études.

- id: siecle-tondibi
  prompt: La bataille de Tondibi a lieu en 1591. En quel siècle est-ce ?
  options:
    - wrong: Au quatorzième
    - right: Au seizième
    - wrong: Au dix-septième
    - wrong: Au quinzième
  explanation: En 1591, quinze siècles entiers sont passés. On est dans le seizième, qui va de 1501 à 1600.

- id: royaume-lac-tchad
  prompt: Quel ancien État s'étendait autour du lac Tchad ?
  options:
    - wrong: L'empire du Ghana
    - wrong: Le royaume Kongo
    - right: Le Kanem-Bornou
    - wrong: L'empire du Mali
  explanation: >-
    Le Kanem-Bornou dominait la région du lac Tchad. Le Kongo se trouvait bien plus au sud, près de l'océan
    Atlantique.

- id: produits-caravanes
  prompt: Quels produits ont fait la richesse des empires du Ghana et du Mali ?
  options:
    - right: Le sel
    - wrong: Le pétrole
    - wrong: Le cacao
    - right: L'or
  explanation: >-
    Les caravanes échangeaient le sel du Sahara contre l'or du sud. Le cacao et le pétrole ont été exploités des
    siècles plus tard.
