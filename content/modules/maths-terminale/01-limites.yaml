- id: quotient-infini
  prompt: Quelle est la limite de $\frac{6x^2+1}{2x^2-5}$ en $+\infty$ ?
  options:
    - wrong: $+\infty$
    - wrong: $1$
    - right: $3$
    - wrong: $0$
  explanation: >-
    On garde les termes de plus haut degré : $\frac{6x^2}{2x^2}=3$. « L'infini sur l'infini » ne vaut pas automatiquement 1.
- id: quotient-en-trois
  prompt: Quelle est la limite de $\frac{x^2-9}{x-3}$ quand $x$ tend vers 3 ?
  options:
    - right: $6$
    - wrong: $0$
    - wrong: $1$
    - wrong: $3$
  explanation: >-
    Le numérateur vaut $(x-3)(x+3)$. Après simplification, il reste $x+3$, qui tend vers 6. La forme « zéro sur zéro » ne permet pas de répondre 0.
- id: lire-asymptote
  prompt: On sait que $f(x)$ tend vers $+\infty$ quand $x$ tend vers 4. Quelle asymptote en déduit-on ?
  options:
    - wrong: La droite $y=4$
    - right: La droite $x=4$
    - wrong: La droite $y=4x$
    - wrong: La droite $x=0$
  explanation: >-
    Une limite infinie en un réel donne une asymptote verticale. La droite $y=4$ correspondrait à une limite égale à 4 à l'infini.
- id: formes-indeterminees
  prompt: Parmi ces formes de limites, lesquelles sont indéterminées ?
  options:
    - wrong: $\frac{0}{\infty}$
    - right: $0\times\infty$
    - wrong: $\infty\times\infty$
    - right: $\frac{\infty}{\infty}$
  explanation: >-
    Dans $0\times\infty$ et $\frac{\infty}{\infty}$, deux tendances s'opposent. En revanche, un nombre très petit divisé par un nombre très grand tend bien vers 0.
- id: nombre-solutions
  prompt: La fonction $f$ est continue et strictement décroissante sur $[1\,;5]$, avec $f(1)=3$ et $f(5)=-2$. Combien de fois s'annule-t-elle sur cet intervalle ?
  options:
    - wrong: Aucune fois
    - wrong: Deux fois
    - wrong: On ne peut savoir
    - right: Exactement une fois
  explanation: >-
    Continue, elle passe par 0 pour aller de 3 à −2. Strictement décroissante, elle ne peut pas y repasser. Sa formule est inutile.
