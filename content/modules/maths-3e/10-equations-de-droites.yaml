- id: points-sur-droite
  prompt: Quels points sont sur la droite d'équation $y = -2x + 5$ ?
  options:
    - wrong: $(5 \,;\, 0)$
    - right: $(1 \,;\, 3)$
    - right: $(4 \,;\, -3)$
    - wrong: $(-1 \,;\, 3)$
  explanation: >-
    Remplace $x$ par l'abscisse. Pour 1, tu trouves 3 ; pour 4, tu trouves $-3$. Mais 5 donne $-5$, et $-1$ donne 7.
- id: pente-deux-points
  prompt: Quel est le coefficient directeur de la droite passant par $A(2 \,;\, 1)$ et $B(4 \,;\, 9)$ ?
  options:
    - wrong: $\frac{1}{4}$
    - wrong: $8$
    - wrong: $-4$
    - right: $4$
  explanation: >-
    Les ordonnées augmentent de 8 quand les abscisses augmentent de 2 : 8 ÷ 2 = 4. La différence des ordonnées se place au numérateur.
- id: droite-parallele
  prompt: Quelle droite est parallèle à celle d'équation $y = 5x - 2$ ?
  options:
    - right: $y = 5x + 7$
    - wrong: $y = -5x - 2$
    - wrong: $y = 2x - 2$
    - wrong: $y = -2x + 5$
  explanation: >-
    Il faut le même coefficient directeur, ici 5. Avoir la même ordonnée à l'origine signifie seulement couper l'axe des ordonnées au même point.
- id: droite-perpendiculaire
  prompt: Dans un repère orthonormé, une droite est perpendiculaire à celle d'équation $y = 4x + 1$. Quel est son coefficient directeur ?
  options:
    - wrong: $-4$
    - right: $-\frac{1}{4}$
    - wrong: $\frac{1}{4}$
    - wrong: $4$
  explanation: >-
    Le produit des deux coefficients doit valoir $-1$. Il faut donc prendre l'inverse de 4 et changer son signe. Avec $-4$, le produit vaudrait $-16$.
- id: isoler-y
  prompt: Quelle est l'ordonnée à l'origine de la droite d'équation $4x + 2y - 10 = 0$ ?
  options:
    - wrong: $-10$
    - wrong: $-2$
    - right: $5$
    - wrong: $10$
  explanation: >-
    Isole $y$ : $2y = -4x + 10$, puis $y = -2x + 5$. L'ordonnée à l'origine est 5. On trouve 10 en oubliant de diviser par 2.
