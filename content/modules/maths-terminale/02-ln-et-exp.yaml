- id: ecritures-ln-douze
  prompt: Quelles expressions sont égales à $\ln12$ ?
  options:
    - right: $\ln3+\ln4$
    - wrong: $\ln10+\ln2$
    - right: $\ln24-\ln2$
    - wrong: $\ln3\times\ln4$
  explanation: >-
    Une somme de logarithmes donne le logarithme du produit, une différence celui du quotient. Ainsi $\ln10+\ln2$ vaut $\ln20$.
- id: equation-exp
  prompt: Quelle est la solution de $e^{2x}=5$ ?
  options:
    - wrong: $\ln\frac52$
    - right: $\frac{\ln5}{2}$
    - wrong: $2\ln5$
    - wrong: $\ln3$
  explanation: >-
    Prends d'abord le logarithme : $2x=\ln5$. Divise seulement ensuite par 2, car le 2 se trouvait dans l'exposant.
- id: derivee-ln
  prompt: Quelle est la dérivée de $f(x)=\ln(x^2+1)$ ?
  options:
    - wrong: $\frac{1}{x^2+1}$
    - wrong: $\frac{1}{2x}$
    - wrong: $\frac{x^2+1}{2x}$
    - right: $\frac{2x}{x^2+1}$
  explanation: >-
    Avec $u=x^2+1$, on applique $\frac{u'}{u}$. Laisser 1 au numérateur revient à oublier $u'=2x$.
- id: domaine-ln
  prompt: Quelle condition donne l'ensemble de définition de $f(x)=\ln(3-x)$ ?
  options:
    - right: $x<3$
    - wrong: $x>0$
    - wrong: $x>3$
    - wrong: $x\leq3$
  explanation: >-
    Il faut $3-x>0$, donc $x<3$. C'est l'expression placée dans le logarithme, et non $x$, qui doit être strictement positive.
- id: limite-exp
  prompt: Quelle est la limite de $2+e^{-x}$ en $+\infty$ ?
  options:
    - wrong: $-\infty$
    - wrong: $3$
    - right: $2$
    - wrong: $+\infty$
  explanation: >-
    L'exposant tend vers $-\infty$, donc $e^{-x}$ tend vers 0. Une exponentielle reste positive : elle ne tend jamais vers $-\infty$.
