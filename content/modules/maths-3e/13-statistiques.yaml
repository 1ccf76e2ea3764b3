- id: mediane-serie
  prompt: En cinq jours, un pêcheur prend 12, 5, 20, 7 et 6 poissons. Quelle est la médiane de cette série ?
  options:
    - right: 7
    - wrong: 20
    - wrong: 10
    - wrong: 15
  explanation: >-
    Dans l'ordre : 5, 6, 7, 12, 20. La valeur centrale est 7. On trouve 20 en oubliant de ranger la série, et 10 est la moyenne.
- id: moyenne-ponderee
  prompt: Un planteur pèse 3 sacs de 40 kg et 2 sacs de 65 kg. Quelle est la masse moyenne d'un sac ?
  options:
    - wrong: 52,5 kg
    - wrong: 21 kg
    - wrong: 40 kg
    - right: 50 kg
  explanation: >-
    Les 5 sacs pèsent 120 + 130 = 250 kg, soit 50 kg en moyenne. Le résultat 52,5 kg oublie que les sacs légers sont plus nombreux.
- id: frequence-velo
  prompt: Dans une classe de 60 élèves, 12 viennent à vélo. Quelle est la fréquence de ce moyen de transport ?
  options:
    - wrong: 12 %
    - right: 20 %
    - wrong: 5 %
    - wrong: 48 %
  explanation: >-
    12 ÷ 60 = 0,2, soit 20 %. Le nombre 12 est un effectif : il ne serait le pourcentage que pour un total de 100 élèves.
- id: angle-du-secteur
  prompt: Dans un diagramme circulaire, quel angle représente une fréquence de 30 % ?
  options:
    - wrong: 30°
    - wrong: 54°
    - right: 108°
    - wrong: 120°
  explanation: >-
    Le disque entier mesure 360°, et 0,30 × 360° = 108°. L'angle de 54° conviendrait à un diagramme semi-circulaire.
- id: lire-une-serie
  prompt: Quelles affirmations sont vraies pour la série 2 ; 2 ; 3 ; 5 ; 8 ?
  options:
    - right: Le mode est 2.
    - right: La moyenne est 4.
    - wrong: La médiane est 5.
    - wrong: L'effectif total est 20.
  explanation: >-
    La valeur 2 revient le plus souvent. Il y a 5 données, de somme 20, donc la moyenne vaut 4. La médiane est la troisième valeur, 3.
