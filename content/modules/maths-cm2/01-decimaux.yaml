- id: rang-du-six
  prompt: Dans 48,263, que représente le chiffre 6 ?
  options:
    - wrong: Les dizaines
    - right: Les centièmes
    - wrong: Les millièmes
    - wrong: Les dixièmes
  explanation: >-
    Après la virgule, on lit 2 dixièmes, 6 centièmes et 3 millièmes. Les dizaines sont à gauche de la virgule.

- id: somme-riz
  prompt: >-
    Maman verse 4,6 kg de riz dans un sac qui en contient déjà 2,75 kg. Quelle masse de riz obtient-elle ?
  options:
    - wrong: 6,35 kg
    - wrong: 3,21 kg
    - wrong: 6,81 kg
    - right: 7,35 kg
  explanation: >-
    On aligne les virgules : 4,60 + 2,75 = 7,35. On trouve 6,81 si l'on prend les 6 dixièmes pour des centièmes.

- id: fois-cent
  prompt: Combien font 5,4 × 100 ?
  options:
    - wrong: 5 400
    - wrong: 54
    - right: 540
    - wrong: 5,400
  explanation: >-
    Chaque chiffre gagne deux rangs : 5 unités deviennent 5 centaines. Ajouter des zéros après 5,4 ne change pas sa
    valeur.

- id: produit-decimal
  prompt: Combien font 2,3 × 1,2 ?
  options:
    - right: 2,76
    - wrong: 27,6
    - wrong: 2,6
    - wrong: 3,5
  explanation: >-
    23 × 12 = 276. Il y a en tout deux chiffres après les virgules : le résultat est 2,76, et non 27,6.

- id: comparer-decimaux
  prompt: Quels nombres sont plus grands que 3,5 ?
  options:
    - right: 3,52
    - wrong: 3,125
    - wrong: 3,48
    - right: 3,7
  explanation: Écris 3,500 pour comparer. 3,520 et 3,700 sont plus grands ; 3,480 et 3,125 sont plus petits.
