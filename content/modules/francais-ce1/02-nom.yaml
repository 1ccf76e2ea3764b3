- id: trouver-nom
  prompt: >-
    « Le mouton mange. » Quel mot est un nom ?
  options:
    - right: mouton
    - wrong: mange
    - wrong: le
  explanation: >-
    « Mouton » désigne un animal : c'est un nom. « Le » est son déterminant.

- id: devant-marmite
  prompt: >-
    Complète : « Maman lave ___ marmite. »
  options:
    - wrong: le
    - right: la
    - wrong: un
  explanation: >-
    On dit « une marmite ». Ce nom est féminin : il faut « la ».

- id: nom-masculin
  prompt: Quel nom est masculin ?
  options:
    - right: l'arbre
    - wrong: l'ardoise
    - wrong: l'orange
  explanation: >-
    On dit « un arbre » : ce nom est masculin. On dit « une ardoise » et « une orange ».

- id: trouver-determinant
  prompt: >-
    « Issa cherche son cahier. » Quel mot est un déterminant ?
  options:
    - wrong: cahier
    - wrong: cherche
    - right: son
  explanation: >-
    « Son » est le petit mot placé devant le nom « cahier ». Tu peux le remplacer par « le ».

- id: noms-propres
  prompt: >-
    « Demain, Fatou ira à Dakar avec sa tante. » Quels mots sont des noms propres ?
  options:
    - wrong: tante
    - right: Dakar
    - wrong: Demain
    - right: Fatou
  explanation: >-
    Fatou est un prénom et Dakar est une ville. « Demain » a une majuscule seulement parce qu'il commence la phrase.
