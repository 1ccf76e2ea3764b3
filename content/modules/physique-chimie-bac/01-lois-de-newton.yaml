- id: acceleration-chariot
  prompt: La somme des forces sur un chariot de 20 kg vaut 50 N. Quelle est son accélération ?
  options:
    - wrong: 0,4 m/s²
    - right: 2,5 m/s²
    - wrong: 30 m/s²
    - wrong: 1 000 m/s²
  explanation: >-
    La deuxième loi de Newton donne $a=F/m$, soit 50 ÷ 20 = 2,5 m/s². La valeur 0,4 vient du quotient inversé.
- id: sommet-trajectoire
  prompt: Un ballon est lancé obliquement et l'air est négligé. Que peut-on dire au sommet de sa trajectoire ?
  options:
    - right: Sa vitesse est horizontale
    - wrong: Sa vitesse est nulle
    - wrong: Son accélération est nulle
    - right: Son accélération est verticale
  explanation: >-
    Seule la vitesse verticale s'annule : le ballon continue d'avancer. Le poids lui impose à tout instant une accélération vers le bas.
- id: chute-puits
  prompt: Un caillou lâché sans vitesse atteint le fond d'un puits en 2 s. Avec g = 10 m/s² et sans frottements, quelle est la profondeur ?
  options:
    - wrong: 10 m
    - wrong: 40 m
    - right: 20 m
    - wrong: 5 m
  explanation: >-
    On applique $h=\frac12gt^2$ : 0,5 × 10 × 4 = 20 m. Oublier le facteur un demi donne 40 m.
- id: deux-billes
  prompt: Dans le vide, on lâche ensemble, de la même hauteur, une bille de 10 g et une bille de 100 g. Laquelle arrive la première ?
  options:
    - right: Elles arrivent ensemble
    - wrong: La bille de 100 g
    - wrong: La bille de 10 g
  explanation: >-
    Dans $mg=ma$, la masse se simplifie. La bille lourde est plus attirée, mais elle est d'autant plus difficile à accélérer.
- id: car-vitesse-constante
  prompt: Un car roule en ligne droite à vitesse constante. Que dire de la somme des forces qu'il subit ?
  options:
    - wrong: Elle est motrice
    - wrong: Elle est résistante
    - wrong: Elle égale le poids
    - right: Elle est nulle
  explanation: >-
    Le vecteur vitesse ne change pas, donc les forces se compensent. Une somme dirigée vers l'avant ferait accélérer le car.
