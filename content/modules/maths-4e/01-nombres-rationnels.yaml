- id: produits-positifs
  prompt: Quels calculs ont un résultat positif ?
  options:
    - right: $(-6)\times(-7)$
    - wrong: $(-1)\times(-2)\times(-3)$
    - right: $(-20)\div(-4)$
    - wrong: $15\div(-3)$
  explanation: >-
    Le produit ou le quotient de deux négatifs est positif : on obtient 42 et 5. Avec un ou trois nombres négatifs, le résultat est négatif.
- id: produit-de-fractions
  prompt: Combien vaut $-\frac{2}{5}\times\frac{3}{7}$ ?
  options:
    - wrong: $\frac{6}{35}$
    - right: $-\frac{6}{35}$
    - wrong: $-\frac{14}{15}$
    - wrong: $\frac{1}{35}$
  explanation: >-
    Les signes sont contraires, donc le produit est négatif. On calcule 2 × 3 en haut et 5 × 7 en bas. Multiplier en croix reviendrait à diviser.
- id: trouver-un-inverse
  prompt: Quel est l'inverse de $-\frac{3}{8}$ ?
  options:
    - wrong: $\frac{3}{8}$
    - wrong: $\frac{8}{3}$
    - wrong: $-\frac{1}{8}$
    - right: $-\frac{8}{3}$
  explanation: >-
    On échange numérateur et dénominateur en gardant le signe, pour que le produit vaille 1. Le nombre $\frac{3}{8}$ est l'opposé.
- id: quotient-de-fractions
  prompt: Combien vaut $\frac{2}{3}\div\frac{5}{4}$ ?
  options:
    - right: $\frac{8}{15}$
    - wrong: $\frac{10}{12}$
    - wrong: $\frac{15}{8}$
    - wrong: $\frac{12}{10}$
  explanation: >-
    On multiplie par l'inverse de la seconde fraction : $\frac{2}{3}\times\frac{4}{5}=\frac{8}{15}$. La première fraction ne se retourne pas.
- id: sachets-de-sucre
  prompt: On répartit 6 kg de sucre en sachets de $\frac{2}{3}$ de kilogramme. Combien de sachets obtient-on ?
  options:
    - wrong: 4
    - wrong: 18
    - right: 9
    - wrong: 12
  explanation: >-
    On divise 6 par deux tiers : $6\times\frac{3}{2}=9$. On trouve 4 en multipliant par deux tiers au lieu de diviser.
