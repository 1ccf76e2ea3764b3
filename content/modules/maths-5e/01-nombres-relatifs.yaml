- id: signes-contraires
  prompt: Combien vaut $(-9)+(+4)$ ?
  options:
    - wrong: $-13$
    - wrong: $+5$
    - right: $-5$
    - wrong: $+13$
  explanation: >-
    Les signes sont contraires : on calcule 9 − 4 = 5. Le nombre le plus éloigné de zéro est −9, donc la somme est négative.
- id: soustraire-un-negatif
  prompt: Combien vaut $(-3)-(-8)$ ?
  options:
    - right: $+5$
    - wrong: $-11$
    - wrong: $-5$
    - wrong: $+11$
  explanation: >-
    Soustraire −8, c'est ajouter +8 : $(-3)+(+8)=+5$. On trouve −11 si on oublie de prendre l'opposé.
- id: plus-petits-que
  prompt: Quels nombres sont plus petits que $-4$ ?
  options:
    - wrong: $-3$
    - right: $-7$
    - wrong: $-0{,}5$
    - right: $-4{,}2$
  explanation: >-
    Sur la droite graduée, −7 et −4,2 sont à gauche de −4. Les nombres −3 et −0,5 sont plus proches de zéro, donc plus grands.
- id: congelateur
  prompt: Le congélateur d'une poissonnerie est à −15 °C. Pendant une coupure de courant, sa température monte de 6 °C. Quelle est la nouvelle température ?
  options:
    - wrong: −21 °C
    - right: −9 °C
    - wrong: +9 °C
    - wrong: +21 °C
  explanation: >-
    Monter de 6, c'est ajouter +6 : $(-15)+(+6)=-9$. À −21 °C, il ferait plus froid qu'avant.
- id: deux-negatifs
  prompt: Combien vaut $(-2{,}5)+(-3{,}5)$ ?
  options:
    - wrong: $+6$
    - wrong: $-1$
    - wrong: $+1$
    - right: $-6$
  explanation: >-
    Les deux nombres sont négatifs. On ajoute leurs distances à zéro, 2,5 + 3,5 = 6, et on garde le signe moins. Deux pertes ne font pas un gain.
