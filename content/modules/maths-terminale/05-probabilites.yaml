- id: conditionnelle
  prompt: On a $P(A)=0{,}5$ et $P(A\cap B)=0{,}2$. Que vaut $P_A(B)$ ?
  options:
    - right: $0{,}4$
    - wrong: $0{,}1$
    - wrong: $0{,}7$
    - wrong: $0{,}3$
  explanation: >-
    On divise par la probabilité de la condition : 0,2 ÷ 0,5 = 0,4. Multiplier les deux nombres donnerait 0,1.
- id: deux-ateliers
  prompt: Un atelier fournit 70 % des sandales d'une boutique, dont 10 % ont un défaut. Un autre fournit le reste, dont 20 % ont un défaut. Quelle part des sandales a un défaut ?
  options:
    - wrong: 30 %
    - wrong: 15 %
    - wrong: 7 %
    - right: 13 %
  explanation: >-
    Additionne les deux chemins : 0,7 × 0,1 + 0,3 × 0,2 = 0,13. La moyenne simple, 15 %, oublie que les ateliers n'ont pas le même poids.
- id: reconnaitre-loi
  prompt: Dans quels cas le nombre compté suit-il une loi binomiale ?
  options:
    - right: Les résultats pairs en dix lancers d'un dé
    - right: Les boules rouges en cinq tirages avec remise
    - wrong: Les boules rouges en cinq tirages sans remise
    - wrong: Les lancers nécessaires pour obtenir un six
  explanation: >-
    Il faut un nombre fixé d'épreuves identiques et indépendantes. Sans remise, chaque tirage modifie l'urne ; en attendant un six, le nombre de lancers n'est pas fixé.
- id: au-moins-un-pile
  prompt: On lance trois fois une pièce équilibrée. Quelle est la probabilité d'obtenir au moins une fois pile ?
  options:
    - wrong: $\frac38$
    - right: $\frac78$
    - wrong: $\frac18$
    - wrong: $\frac12$
  explanation: >-
    « Aucun pile » a la probabilité $\frac18$, donc son contraire $\frac78$. La valeur $\frac38$ correspond à exactement un pile.
- id: esperance
  prompt: La variable $X$ suit la loi binomiale de paramètres $n=50$ et $p=0{,}2$. Quelle est son espérance ?
  options:
    - wrong: $8$
    - wrong: $25$
    - right: $10$
    - wrong: $40$
  explanation: >-
    L'espérance vaut $np$, soit 50 × 0,2 = 10 succès en moyenne. Le nombre 8 est la variance.
