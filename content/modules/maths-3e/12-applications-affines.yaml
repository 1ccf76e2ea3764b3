- id: calcul-image
  prompt: Soit $f(x) = -2x + 7$. Quelle est l'image de $-3$ ?
  options:
    - wrong: $1$
    - wrong: $5$
    - wrong: $-13$
    - right: $13$
  explanation: >-
    Le produit de $-2$ par $-3$ vaut 6, et 6 + 7 = 13. On trouve 1 en oubliant que le produit de deux négatifs est positif.
- id: calcul-antecedent
  prompt: Soit $g(x) = 4x - 1$. Quel est l'antécédent de 11 ?
  options:
    - right: 3
    - wrong: 43
    - wrong: 2,5
    - wrong: 12
  explanation: >-
    Résous $4x - 1 = 11$ : $4x = 12$, donc $x = 3$. Le nombre 43 est l'image de 11, pas son antécédent.
- id: sens-de-variation
  prompt: Quelles applications sont décroissantes ?
  options:
    - wrong: $f(x) = 2x - 9$
    - right: $g(x) = 5 - x$
    - wrong: $h(x) = 0{,}1x$
    - right: $k(x) = -3x + 8$
  explanation: >-
    Seul compte le coefficient de $x$. Il est négatif pour $g$, où il vaut $-1$, et pour $k$. Dans $2x - 9$, il vaut 2 : l'application est croissante.
- id: location-de-chaises
  prompt: Un loueur demande 2 000 F de transport et 150 F par chaise. Quel est le prix, en francs, pour $x$ chaises ?
  options:
    - wrong: $2\,000x + 150$
    - right: $150x + 2\,000$
    - wrong: $150(x + 2\,000)$
    - wrong: $2\,150x$
  explanation: >-
    Seul le prix d'une chaise est multiplié par $x$. Écrire $2\,150x$ reviendrait à payer le transport pour chaque chaise.
- id: retrouver-application
  prompt: Une application affine vérifie $f(0) = 3$ et $f(2) = 11$. Quelle est son expression ?
  options:
    - wrong: $f(x) = 8x + 3$
    - wrong: $f(x) = 3x + 4$
    - right: $f(x) = 4x + 3$
    - wrong: $f(x) = 3x + 5$
  explanation: >-
    L'image de 0 donne $b = 3$. Les images augmentent de 8 quand $x$ augmente de 2, donc $a = 4$. On trouve 8 en oubliant de diviser par 2.
