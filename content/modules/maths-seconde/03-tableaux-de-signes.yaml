- id: signe-d-un-facteur
  prompt: Quel est l'ensemble des réels $x$ pour lesquels $-3x+12$ est strictement positif ?
  options:
    - right: $]{-\infty}\,;4[$
    - wrong: $]4\,;+\infty[$
    - wrong: $]{-\infty}\,;-4[$
    - wrong: $]{-4}\,;+\infty[$
  explanation: >-
    L'expression s'annule en 4. Le coefficient de $x$ est négatif, donc elle est positive avant 4. Contrôle : pour $x=0$, elle vaut 12.
- id: inequation-produit
  prompt: Quel est l'ensemble des solutions de $(x+1)(x-5)\leq0$ ?
  options:
    - wrong: $[-5\,;1]$
    - wrong: $]{-1}\,;5[$
    - right: $[-1\,;5]$
    - wrong: $]{-\infty}\,;-1]$
  explanation: >-
    Les facteurs s'annulent en −1 et en 5, et sont de signes contraires entre ces valeurs. L'inégalité est large : on garde les bornes.
- id: inequation-quotient
  prompt: Quel est l'ensemble des solutions de $\frac{x-1}{x-3}\leq0$ ?
  options:
    - wrong: $[1\,;3]$
    - right: $[1\,;3[$
    - wrong: $]1\,;3]$
    - wrong: $]1\,;3[$
  explanation: >-
    Le quotient est négatif entre 1 et 3. Il est nul en 1, que l'on garde. Le nombre 3 annule le dénominateur : il est exclu, même si l'inégalité est large.
- id: tester-des-solutions
  prompt: Quels nombres sont solutions de l'inéquation $x^2>4x$ ?
  options:
    - right: $-2$
    - right: $-1$
    - wrong: $0$
    - wrong: $3$
    - right: $5$
  explanation: >-
    L'inéquation s'écrit $x(x-4)>0$. Elle est vraie pour $x<0$ ou $x>4$. En divisant par $x$, on oublierait les solutions négatives, comme −2 et −1.
- id: factoriser-d-abord
  prompt: On veut dresser le tableau de signes de $4x^2-9$. Quelle est sa forme factorisée ?
  options:
    - wrong: $(4x-3)(4x+3)$
    - wrong: $(2x-3)(2x-3)$
    - wrong: $(2x-9)(2x+9)$
    - right: $(2x-3)(2x+3)$
  explanation: >-
    C'est une différence de deux carrés : $4x^2$ est le carré de $2x$, et 9 celui de 3. On applique $a^2-b^2=(a-b)(a+b)$.
