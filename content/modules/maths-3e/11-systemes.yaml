- id: somme-et-difference
  prompt: Quel couple $(x \,;\, y)$ vérifie à la fois $x + y = 10$ et $x - y = 4$ ?
  options:
    - wrong: $(3 \,;\, 7)$
    - right: $(7 \,;\, 3)$
    - wrong: $(6 \,;\, 4)$
    - wrong: $(8 \,;\, 4)$
  explanation: >-
    La somme des équations donne $2x = 14$, donc $x = 7$ et $y = 3$. L'ordre compte : avec $(3 \,;\, 7)$, la différence vaudrait $-4$.
- id: substituer
  prompt: On sait que $y = 2x - 1$ et que $3x + 2y = 12$. Quelle équation obtient-on en remplaçant $y$ ?
  options:
    - wrong: $7x - 1 = 12$
    - wrong: $5x - 1 = 12$
    - wrong: $7x + 2 = 12$
    - right: $7x - 2 = 12$
  explanation: >-
    $3x + 2(2x - 1)$ donne $3x + 4x - 2$. Écris les parenthèses : sans elles, on oublie de multiplier $-1$ par 2.
- id: poules-et-chevres
  prompt: Dans une cour, des poules et des chèvres totalisent 12 têtes et 34 pattes. Combien y a-t-il de chèvres ?
  options:
    - right: 5
    - wrong: 7
    - wrong: 6
    - wrong: 10
  explanation: >-
    Avec $p$ poules et $c$ chèvres, on a $p + c = 12$ et $2p + 4c = 34$. Retire de la seconde équation le double de la première : $2c = 10$. Il y a 5 chèvres ; 7 est le nombre de poules.
- id: couples-demi-plan
  prompt: Quels couples $(x \,;\, y)$ vérifient $2x + y < 6$ ?
  options:
    - right: $(1 \,;\, 3)$
    - wrong: $(2 \,;\, 2)$
    - right: $(0 \,;\, 5)$
    - wrong: $(3 \,;\, 1)$
  explanation: >-
    $(1 \,;\, 3)$ et $(0 \,;\, 5)$ donnent 5. Le couple $(3 \,;\, 1)$ donne 7, et $(2 \,;\, 2)$ donne exactement 6, ce que l'inégalité stricte refuse.
- id: nombre-de-solutions
  prompt: Combien de solutions a le système formé par $y = 3x + 1$ et $y = 3x - 4$ ?
  options:
    - wrong: Une seule
    - wrong: Deux
    - right: Aucune
    - wrong: Une infinité
  explanation: >-
    Les deux droites ont le même coefficient directeur, mais pas la même ordonnée à l'origine. Strictement parallèles, elles n'ont aucun point commun.
