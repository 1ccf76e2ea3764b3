- id: premier-degre
  prompt: Résous $7x + 3 = 4x - 9$.
  options:
    - wrong: $x = 4$
    - wrong: $x = -2$
    - wrong: $x = -15$
    - right: $x = -4$
  explanation: >-
    Retire $4x$ et 3 aux deux membres : $3x = -12$, donc $x = -4$. On trouve $-2$ en ajoutant 3 à droite au lieu de le retirer.
- id: produit-nul
  prompt: Quels nombres sont solutions de $(x + 5)(2x - 6) = 0$ ?
  options:
    - right: $-5$
    - wrong: $5$
    - right: $3$
    - wrong: $6$
    - wrong: $-3$
  explanation: >-
    $x + 5 = 0$ donne $x = -5$, et $2x - 6 = 0$ donne $x = 3$. Ne recopie pas les nombres des parenthèses : résous chaque petite équation.
- id: coefficient-negatif
  prompt: Résous $-3x + 1 \leq 13$.
  options:
    - wrong: $x \leq -4$
    - right: $x \geq -4$
    - wrong: $x \leq 4$
    - wrong: $x \geq 4$
  explanation: >-
    Tu obtiens $-3x \leq 12$. En divisant par $-3$, qui est négatif, tu retournes le sens : $x \geq -4$.
- id: budget-cahiers
  prompt: Issa a 5 000 F. Il achète un compas à 1 200 F et des cahiers à 400 F l'un. Combien de cahiers peut-il acheter au plus ?
  options:
    - right: 9
    - wrong: 10
    - wrong: 12
    - wrong: 15
  explanation: >-
    Après le compas, il reste 3 800 F. $400x \leq 3\,800$ donne $x \leq 9{,}5$, donc 9 cahiers. En arrondissant à 10, Issa dépasserait son budget.
- id: mise-en-equation
  prompt: Un enclos rectangulaire a une largeur de $x$ mètres, et 5 m de plus en longueur. Son périmètre vaut 50 m. Quelle équation traduit cela ?
  options:
    - wrong: $2x + 5 = 50$
    - wrong: $x(x + 5) = 50$
    - right: $4x + 10 = 50$
    - wrong: $4x + 5 = 50$
  explanation: >-
    Le tour compte deux largeurs et deux longueurs : $2x + 2(x + 5)$, soit $4x + 10$. L'expression $2x + 5$ n'est que le demi-périmètre.
