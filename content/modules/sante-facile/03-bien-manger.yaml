- id: aliment-energie
  prompt: Quel aliment sert surtout à donner de l'énergie ?
  options:
    - wrong: Le gombo
    - wrong: Le poisson
    - right: Le manioc
  explanation: >-
    Le manioc donne de l'énergie, comme le riz. Le poisson construit le corps. Le gombo protège.

- id: aliments-muscles
  prompt: Quels aliments servent surtout à construire le corps ?
  options:
    - right: Les œufs
    - wrong: Les oranges
    - right: La viande
  explanation: >-
    Les œufs et la viande construisent les muscles. Les oranges sont des fruits. Elles aident à protéger le corps.

- id: role-fruits
  prompt: À quoi servent surtout les fruits et les légumes ?
  options:
    - right: À protéger le corps
    - wrong: À construire les muscles
    - wrong: À remplacer la viande
  explanation: >-
    Les fruits et les légumes apportent des vitamines. Les vitamines aident le corps à se défendre.

- id: completer-repas
  prompt: Amina a de l'igname et du poisson. Que doit-elle ajouter pour un repas complet ?
  options:
    - wrong: Un morceau de pain
    - wrong: Un bol de riz
    - right: Des légumes
  explanation: >-
    L'igname donne de l'énergie. Le poisson construit. Il manque un aliment qui protège. Le pain et le riz sont dans la famille de l'igname.

- id: sans-viande
  prompt: Aujourd'hui, il n'y a pas de viande. Quel aliment la remplace le mieux ?
  options:
    - wrong: Les bananes mûres
    - right: Les haricots
    - wrong: Les patates douces
  explanation: >-
    Les haricots construisent le corps, comme la viande. Les patates douces donnent surtout de l'énergie.
