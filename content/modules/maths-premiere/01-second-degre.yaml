- id: calcul-discriminant
  prompt: Quel est le discriminant de $2x^2-3x-5$ ?
  options:
    - wrong: $-31$
    - wrong: $31$
    - right: $49$
    - wrong: $19$
  explanation: >-
    On calcule (−3)² − 4 × 2 × (−5) = 9 + 40 = 49. Oublier le signe de −5 donne −31.
- id: trouver-racines
  prompt: Quels nombres sont racines de $x^2-2x-15$ ?
  options:
    - right: $-3$
    - wrong: $3$
    - wrong: $-5$
    - right: $5$
  explanation: >-
    Le discriminant vaut 64, d'où $x=\frac{2\pm8}{2}$. On trouve 3 et −5 si l'on écrit $b$ à la place de $-b$.
- id: signe-trinome
  prompt: Quel est l'ensemble des solutions de $(x-2)(x-7)<0$ ?
  options:
    - wrong: $]{-\infty}\,;2[$
    - right: $]2\,;7[$
    - wrong: $]7\,;+\infty[$
    - wrong: $]{-7}\,;-2[$
  explanation: >-
    Les racines sont 2 et 7, et le coefficient de $x^2$ est positif. Le produit n'est négatif qu'entre elles : avant 2, ses deux facteurs sont négatifs.
- id: abscisse-sommet
  prompt: Quelle est l'abscisse du sommet de la parabole $y=2x^2-12x+1$ ?
  options:
    - right: $3$
    - wrong: $-3$
    - wrong: $6$
    - wrong: $-6$
  explanation: >-
    Elle vaut $-\frac{b}{2a}=\frac{12}{4}=3$. On trouve 6 en divisant par $a$ au lieu de $2a$.
- id: sans-racine
  prompt: Un trinôme vérifie $a>0$ et $\Delta<0$. Que peut-on en dire ?
  options:
    - wrong: Il est toujours négatif
    - wrong: Il change deux fois de signe
    - wrong: Il s'annule une seule fois
    - right: Il est toujours positif
  explanation: >-
    Sans racine, il garde le signe de $a$. Le signe du discriminant n'est pas celui du trinôme.
