- id: ecart-type-population
  prompt: Une population se compose des quatre valeurs 2, 2, 8 et 8. Quel est son écart-type ?
  options:
    - right: 3
    - wrong: 5
    - wrong: 6
    - wrong: 9
  explanation: >-
    La moyenne vaut 5 et chaque écart au carré vaut 9. La variance est donc 9 et l'écart-type 3. Répondre 9, c'est oublier la racine carrée.
- id: coefficient-variation
  prompt: Le prix d'un kilo de riz a une moyenne de 500 F CFA et un écart-type de 40 F CFA. Quel est le coefficient de variation ?
  options:
    - wrong: 0,08 %
    - wrong: 3,2 %
    - right: 8 %
    - wrong: 12,5 %
  explanation: >-
    On divise l'écart-type par la moyenne : 40 ÷ 500 = 0,08, soit 8 %. Le nombre 12,5 vient de la division faite à l'envers.
- id: prime-uniforme
  prompt: Chaque salarié reçoit une hausse de 5 000 F CFA. Quels indicateurs des salaires restent inchangés ?
  options:
    - right: L'écart-type
    - wrong: La moyenne
    - right: L'étendue
    - wrong: Le premier quartile
  explanation: >-
    Les distances entre salaires ne changent pas, donc l'écart-type et l'étendue non plus. La moyenne et les quartiles, qui sont des positions, montent de 5 000 F CFA.
- id: ecart-interquartile
  prompt: Une série a pour minimum 4, pour quartiles $Q_1 = 10$ et $Q_3 = 22$, et pour maximum 40. Quel est son écart interquartile ?
  options:
    - wrong: 36
    - wrong: 32
    - wrong: 16
    - right: 12
  explanation: >-
    L'écart interquartile vaut 22 − 10 = 12. Le nombre 36 est l'étendue, calculée avec les deux valeurs extrêmes.
- id: variance-corrigee
  prompt: Dans un échantillon de 6 valeurs, la somme des carrés des écarts à la moyenne vaut 90. Quelle est la variance corrigée ?
  options:
    - wrong: 15
    - right: 18
    - wrong: $\sqrt{15}$
    - wrong: $\sqrt{18}$
  explanation: >-
    On divise par $n-1$ : 90 ÷ 5 = 18. Diviser par 6 donne 15, la variance non corrigée. La racine carrée ne sert que pour l'écart-type.
