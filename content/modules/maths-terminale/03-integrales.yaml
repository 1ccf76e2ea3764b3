- id: primitives-monome
  prompt: Quelles expressions définissent une primitive de $f(x)=6x^2$ ?
  options:
    - wrong: $12x$
    - right: $2x^3$
    - right: $2x^3+5$
    - wrong: $2x^3+5x$
  explanation: >-
    La dérivée de $2x^3$ est $6x^2$, et ajouter une constante n'y change rien. L'expression $12x$ est la dérivée de $f$.
- id: integrale-affine
  prompt: Que vaut $\int_1^3 2x\,dx$ ?
  options:
    - wrong: $4$
    - wrong: $9$
    - wrong: $10$
    - right: $8$
  explanation: >-
    Une primitive est $x^2$, d'où 9 − 1 = 8. On trouve 4 si l'on remplace les bornes dans $2x$ sans chercher de primitive.
- id: primitive-exp
  prompt: Quelle expression est une primitive de $e^{3x}$ ?
  options:
    - right: $\frac13e^{3x}$
    - wrong: $3e^{3x}$
    - wrong: $e^{3x}$
    - wrong: $\frac14e^{4x}$
  explanation: >-
    Dériver $e^{3x}$ fait apparaître un facteur 3 ; le coefficient $\frac13$ le compense. La règle des puissances ne s'applique pas ici.
- id: unite-aire
  prompt: Un domaine mesure 4 unités d'aire. L'unité vaut 2 cm en abscisse et 3 cm en ordonnée. Quelle est son aire ?
  options:
    - wrong: 20 cm²
    - right: 24 cm²
    - wrong: 12 cm²
    - wrong: 8 cm²
  explanation: >-
    L'unité d'aire est un rectangle de 2 × 3 = 6 cm², d'où 4 × 6 = 24 cm². On multiplie les unités des axes, on ne les additionne pas.
- id: valeur-moyenne
  prompt: On sait que $\int_2^6 f(x)\,dx=12$. Quelle est la valeur moyenne de $f$ sur $[2\,;6]$ ?
  options:
    - wrong: $2$
    - wrong: $6$
    - right: $3$
    - wrong: $48$
  explanation: >-
    On divise par la longueur de l'intervalle, 6 − 2 = 4, et non par sa borne supérieure : 12 ÷ 4 = 3.
