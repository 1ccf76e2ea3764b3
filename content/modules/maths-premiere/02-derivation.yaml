- id: derivee-polynome
  prompt: Quelle est la dérivée de $f(x)=2x^3-5x+4$ ?
  options:
    - right: $6x^2-5$
    - wrong: $6x^2-1$
    - wrong: $2x^2-5$
    - wrong: $6x^2-5x$
  explanation: >-
    On dérive terme à terme : $6x^2$, puis −5, puis 0. Garder la constante 4 conduit à $6x^2-1$.
- id: equation-tangente
  prompt: On sait que $f(2)=5$ et $f'(2)=3$. Quelle est l'équation de la tangente au point d'abscisse 2 ?
  options:
    - wrong: $y=3x+5$
    - wrong: $y=5x-7$
    - wrong: $y=3x+11$
    - right: $y=3x-1$
  explanation: >-
    On développe $y=3(x-2)+5$. La droite $y=3x+5$ a la bonne pente, mais ne passe pas par le point de la courbe.
- id: lire-variations
  prompt: Une fonction définie sur $\mathbb R$ a pour dérivée $f'(x)=x-4$. Quelles affirmations sont vraies ?
  options:
    - wrong: Elle a un maximum en 4
    - right: Elle a un minimum en 4
    - right: Elle décroît pour $x<4$
    - wrong: Elle décroît pour $x>4$
  explanation: >-
    La dérivée est négative avant 4 et positive après. La fonction descend puis remonte : elle passe par un minimum.
- id: derivee-quotient
  prompt: Pour $x\neq-1$, quelle est la dérivée de $f(x)=\frac{x}{x+1}$ ?
  options:
    - wrong: $\frac{-1}{(x+1)^2}$
    - right: $\frac{1}{(x+1)^2}$
    - wrong: $\frac{2x+1}{(x+1)^2}$
    - wrong: $1$
  explanation: >-
    Le numérateur $u'v-uv'$ vaut $(x+1)-x=1$. Inverser ses deux termes change le signe du résultat.
- id: derivee-nulle
  prompt: Que signifie $f'(3)=0$ pour la courbe de $f$ au point d'abscisse 3 ?
  options:
    - wrong: Elle coupe l'axe des abscisses
    - wrong: Sa tangente est verticale
    - right: Sa tangente est horizontale
    - wrong: Elle n'a pas de tangente
  explanation: >-
    Une pente nulle donne une droite horizontale. Rencontrer l'axe des abscisses s'écrirait $f(3)=0$.
