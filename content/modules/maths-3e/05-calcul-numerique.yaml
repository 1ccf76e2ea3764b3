- id: priorite-fractions
  prompt: Calcule $\frac{1}{2} + \frac{3}{2} \times \frac{1}{3}$.
  options:
    - wrong: $\frac{2}{3}$
    - wrong: $\frac{1}{2}$
    - wrong: $5$
    - right: $1$
  explanation: >-
    Le produit passe d'abord et vaut $\frac{1}{2}$. Deux moitiés font 1. On trouve $\frac{2}{3}$ en commençant à tort par l'addition.
- id: produit-de-puissances
  prompt: Que vaut $10^5 \times 10^{-2}$ ?
  options:
    - wrong: $10^{-10}$
    - right: $10^{3}$
    - wrong: $10^{7}$
    - wrong: $100^{3}$
  explanation: >-
    Garde la base 10 et ajoute les exposants : $5 + (-2) = 3$. On ne multiplie les exposants que pour une puissance de puissance.
- id: ecriture-scientifique
  prompt: Quelle est l'écriture scientifique de 0,0062 ?
  options:
    - right: $6{,}2 \times 10^{-3}$
    - wrong: $0{,}62 \times 10^{-2}$
    - wrong: $6{,}2 \times 10^{-4}$
    - wrong: $6{,}2 \times 10^{3}$
  explanation: >-
    Le 6 occupe le rang des millièmes, d'où l'exposant $-3$. L'écriture avec 0,62 a la bonne valeur, mais elle n'est pas scientifique, car 0,62 est inférieur à 1.
- id: dans-un-intervalle
  prompt: Quels nombres appartiennent à l'intervalle $]{-1} \,;\, 4]$ ?
  options:
    - wrong: $-1$
    - wrong: $4{,}1$
    - right: $4$
    - right: $\sqrt{10}$
  explanation: >-
    Les crochets excluent $-1$ et gardent 4. Comme 10 est entre 9 et 16, $\sqrt{10}$ est entre 3 et 4. Le nombre 4,1 dépasse la borne supérieure.
- id: distance-de-deux-nombres
  prompt: Sur une droite graduée, quelle est la distance entre $-7$ et $2$ ?
  options:
    - wrong: $5$
    - wrong: $-9$
    - right: $9$
    - wrong: $-5$
  explanation: >-
    La distance vaut $|-7 - 2| = 9$ : il y a 7 unités jusqu'à zéro, puis 2 de plus. Une distance n'est jamais négative.
