- id: centrer-reduire
  prompt: Une variable normale a pour moyenne 10 et pour variance 4. Quelle valeur centrée réduite correspond à $x = 16$ ?
  options:
    - wrong: 1,5
    - right: 3
    - wrong: 6
    - wrong: 8
  explanation: >-
    L'écart-type vaut 2, donc on calcule (16 − 10) ÷ 2 = 3. On obtient 1,5 en divisant à tort par la variance.
- id: aire-a-droite
  prompt: Pour une variable normale centrée réduite, $P(Z \leq 1) \approx 0{,}84$. Que vaut environ $P(Z > 1)$ ?
  options:
    - wrong: 0,84
    - wrong: 0,68
    - wrong: 0,32
    - right: 0,16
  explanation: >-
    Les deux événements sont contraires : 1 − 0,84 = 0,16. La valeur 0,32 additionne les deux queues de la courbe, alors qu'on ne demande que celle de droite.
- id: masse-des-mangues
  prompt: La masse de mangues suit une loi normale de moyenne 400 g et d'écart-type 30 g. Quel intervalle contient environ 95 % des mangues ?
  options:
    - wrong: De 385 g à 415 g
    - wrong: De 370 g à 430 g
    - right: De 340 g à 460 g
    - wrong: De 310 g à 490 g
  explanation: >-
    On prend deux écarts-types, soit 60 g, de chaque côté de la moyenne. Avec un seul écart-type, on ne couvre qu'environ 68 % des mangues.
- id: proprietes-normale
  prompt: Quelles propriétés sont vraies pour toute loi normale ?
  options:
    - right: Sa médiane égale sa moyenne
    - wrong: Son écart-type est égal à 1
    - wrong: Ses valeurs sont toutes positives
    - right: L'aire sous sa courbe vaut 1
  explanation: >-
    La symétrie fait coïncider médiane et moyenne, et l'aire sous toute densité vaut 1. L'écart-type ne vaut 1 que pour une loi réduite, et les valeurs peuvent être négatives.
- id: entre-deux-bornes
  prompt: Pour la loi normale centrée réduite, $\Phi(1) = 0{,}8413$ et $\Phi(2) = 0{,}9772$. Que vaut $P(1 \leq Z \leq 2)$ ?
  options:
    - right: 0,1359
    - wrong: 0,1587
    - wrong: 0,8185
    - wrong: 0,8221
  explanation: >-
    On retire l'aire à gauche de 1 de l'aire à gauche de 2 : 0,9772 − 0,8413 = 0,1359. Multiplier les deux valeurs, ce qui donne 0,8221, n'a pas de sens ici.
