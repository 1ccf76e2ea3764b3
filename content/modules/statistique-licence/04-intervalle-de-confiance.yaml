- id: erreur-type
  prompt: Un échantillon aléatoire de 64 sacs a un écart-type corrigé de 16 g. Quelle est l'erreur type de la moyenne ?
  options:
    - wrong: 0,25 g
    - wrong: 0,5 g
    - right: 2 g
    - wrong: 4 g
  explanation: >-
    On divise l'écart-type par la racine de l'effectif : 16 ÷ 8 = 2 g. On trouve 0,25 g en oubliant la racine carrée.
- id: taille-echantillon
  prompt: Avec 200 personnes, la marge d'erreur d'un sondage est de 6 points. Combien en faut-il pour la ramener à 2 points, toutes choses égales par ailleurs ?
  options:
    - wrong: 600
    - wrong: 800
    - wrong: 1 200
    - right: 1 800
  explanation: >-
    La marge varie comme $1/\sqrt{n}$. Pour la diviser par 3, il faut multiplier l'effectif par 9, soit 1 800. Le tripler ne suffit pas.
- id: resserrer-intervalle
  prompt: Toutes choses égales par ailleurs, qu'est-ce qui rend un intervalle de confiance plus étroit ?
  options:
    - wrong: Passer du niveau 95 % au niveau 99 %
    - right: Passer du niveau 95 % au niveau 90 %
    - right: Augmenter la taille de l'échantillon
    - wrong: Étudier une population plus dispersée
  explanation: >-
    Un niveau plus faible réduit le coefficient, et un effectif plus grand réduit l'erreur type. Exiger 99 % de confiance élargit au contraire l'intervalle.
- id: marge-proportion
  prompt: Sur 400 ménages tirés au hasard dans une grande ville, 20 % ont un panneau solaire. Quel est, environ, l'intervalle de confiance à 95 % ?
  options:
    - right: De 16 % à 24 %
    - wrong: De 18 % à 22 %
    - wrong: De 19 % à 21 %
    - wrong: De 12 % à 28 %
  explanation: >-
    L'erreur type vaut $\sqrt{0{,}16/400} = 0{,}02$. Multipliée par 1,96, elle donne près de 4 points. L'intervalle de 18 % à 22 % oublie ce coefficient.
- id: lire-intervalle
  prompt: Que signifie le niveau de 95 % d'un intervalle de confiance pour une moyenne ?
  options:
    - wrong: L'intervalle contient 95 % des individus de la population
    - right: La méthode encadre la vraie moyenne dans 95 % des tirages
    - wrong: La moyenne observée est exacte dans 95 % des tirages
  explanation: >-
    Le niveau de confiance est le taux de réussite de la méthode sur des tirages répétés. Il ne décrit pas la répartition des individus, beaucoup plus étalée.
