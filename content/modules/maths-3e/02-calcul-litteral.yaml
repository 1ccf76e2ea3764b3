- id: carre-difference
  prompt: Développe $(2x - 3)^2$.
  options:
    - wrong: $4x^2 - 6x + 9$
    - wrong: $2x^2 - 12x + 9$
    - right: $4x^2 - 12x + 9$
    - wrong: $4x^2 - 12x - 9$
  explanation: >-
    Le carré de $2x$ est $4x^2$, le double produit est $2 \times 2x \times 3 = 12x$ et le carré de 3 est 9. Seul le double produit porte le signe moins.
- id: difference-de-carres
  prompt: Factorise $9x^2 - 25$.
  options:
    - right: $(3x - 5)(3x + 5)$
    - wrong: $(3x - 5)(3x - 5)$
    - wrong: $(9x - 5)(9x + 5)$
    - wrong: $(3x - 25)(3x + 25)$
  explanation: >-
    C'est $a^2 - b^2$ avec $a = 3x$ et $b = 5$. Il faut une somme et une différence : deux signes moins feraient apparaître le terme $-30x$.
- id: moins-devant-parenthese
  prompt: Réduis $5x - (2x - 7)$.
  options:
    - wrong: $3x - 7$
    - wrong: $7x - 7$
    - wrong: $7x + 7$
    - right: $3x + 7$
  explanation: >-
    Le signe moins change les deux signes de la parenthèse : $5x - 2x + 7$, soit $3x + 7$. On trouve $3x - 7$ en ne changeant que le premier.
- id: ecritures-equivalentes
  prompt: Quelles expressions sont égales à $4x^2 + 8x$ pour tout nombre $x$ ?
  options:
    - wrong: $4x(x + 8)$
    - right: $4x(x + 2)$
    - wrong: $(2x + 2)^2$
    - right: $2x(2x + 4)$
  explanation: >-
    Développe pour vérifier. $4x(x + 2)$ et $2x(2x + 4)$ redonnent $4x^2 + 8x$. Mais $4x(x + 8)$ donne $4x^2 + 32x$, et $(2x + 2)^2$ donne $4x^2 + 8x + 4$.
- id: valeur-interdite
  prompt: Pour quelle valeur de $x$ la fraction $\frac{x + 1}{x - 4}$ n'existe-t-elle pas ?
  options:
    - right: $4$
    - wrong: $-1$
    - wrong: $-4$
    - wrong: $0$
  explanation: >-
    On ne peut pas diviser par zéro, et $x - 4$ s'annule pour $x = 4$. Pour $x = -1$, c'est le numérateur qui s'annule : la fraction existe et vaut 0.
