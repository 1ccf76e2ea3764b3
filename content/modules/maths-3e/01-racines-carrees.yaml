- id: racine-de-64
  prompt: Que vaut $\sqrt{64}$ ?
  options:
    - wrong: $32$
    - right: $8$
    - wrong: $-8$
    - wrong: $128$
  explanation: >-
    8 est positif et 8 × 8 = 64. Le carré de $-8$ vaut aussi 64, mais une racine carrée n'est jamais négative. Quant à 32, c'est la moitié de 64.
- id: simplifier-72
  prompt: Quelle écriture est égale à $\sqrt{72}$ ?
  options:
    - wrong: $36\sqrt{2}$
    - wrong: $2\sqrt{6}$
    - wrong: $8\sqrt{3}$
    - right: $6\sqrt{2}$
  explanation: >-
    72 = 36 × 2 et $\sqrt{36} = 6$, donc $\sqrt{72} = 6\sqrt{2}$. C'est la racine de 36 qui sort du radical, et non 36 lui-même.
- id: somme-de-radicaux
  prompt: Réduis $\sqrt{20} + \sqrt{45}$.
  options:
    - right: $5\sqrt{5}$
    - wrong: $\sqrt{65}$
    - wrong: $5\sqrt{10}$
    - wrong: $13\sqrt{5}$
  explanation: >-
    $\sqrt{20} = 2\sqrt{5}$ et $\sqrt{45} = 3\sqrt{5}$. Leur somme vaut $5\sqrt{5}$. On n'additionne pas les nombres placés sous deux radicaux.
- id: egalites-de-racines
  prompt: Quelles égalités sont vraies ?
  options:
    - right: $\sqrt{2} \times \sqrt{8} = 4$
    - wrong: $\sqrt{36 + 64} = 14$
    - right: $(\sqrt{11})^2 = 11$
    - wrong: $\sqrt{(-3)^2} = -3$
  explanation: >-
    2 × 8 = 16, dont la racine est 4, et le carré de $\sqrt{11}$ vaut 11 par définition. En revanche, $\sqrt{36 + 64} = 10$ et $\sqrt{(-3)^2} = 3$.
- id: cour-carree
  prompt: Une cour carrée a une aire de 144 m². Quel est son périmètre ?
  options:
    - wrong: 12 m
    - wrong: 36 m
    - right: 48 m
    - wrong: 24 m
  explanation: >-
    Le côté mesure $\sqrt{144} = 12$ mètres, donc le périmètre vaut 4 × 12 = 48 m. Si tu as répondu 12 m, tu as trouvé le côté : il restait à faire le tour.
- id: radical-au-denominateur
  prompt: Écris $\frac{10}{\sqrt{2}}$ sans radical au dénominateur.
  options:
    - wrong: $10\sqrt{2}$
    - right: $5\sqrt{2}$
    - wrong: $\sqrt{5}$
    - wrong: $2\sqrt{5}$
  explanation: >-
    Multiplie le haut et le bas par $\sqrt{2}$ : tu obtiens $\frac{10\sqrt{2}}{2}$, soit $5\sqrt{2}$. Le dénominateur devient 2, il ne disparaît pas.
