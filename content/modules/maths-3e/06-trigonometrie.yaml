- id: reconnaitre-cosinus
  prompt: MNP est rectangle en M. Quel quotient donne $\cos \widehat{N}$ ?
  options:
    - wrong: $\frac{MP}{NP}$
    - right: $\frac{MN}{NP}$
    - wrong: $\frac{MP}{MN}$
    - wrong: $\frac{NP}{MN}$
  explanation: >-
    Le côté adjacent à l'angle N est [MN] et l'hypoténuse est [NP]. Avec le côté opposé [MP] au numérateur, tu obtiendrais le sinus.
- id: calcul-tangente
  prompt: ABC est rectangle en A, avec AB = 4, AC = 3 et BC = 5. Que vaut $\tan \widehat{B}$ ?
  options:
    - wrong: $\frac{3}{5}$
    - wrong: $\frac{4}{5}$
    - wrong: $\frac{4}{3}$
    - right: $\frac{3}{4}$
  explanation: >-
    La tangente divise le côté opposé, AC = 3, par le côté adjacent, AB = 4. Le quotient inverse, $\frac{4}{3}$, est la tangente de l'angle C.
- id: pied-de-echelle
  prompt: Une échelle de 6 m, appuyée sur un mur vertical, fait un angle de 60° avec le sol horizontal. À quelle distance du mur est son pied ?
  options:
    - right: 3 m
    - wrong: 12 m
    - wrong: 5,2 m
    - wrong: 2 m
  explanation: >-
    Cette distance est le côté adjacent à l'angle : $6 \times \cos 60^\circ = 3$. Le sinus donnerait la hauteur atteinte sur le mur, environ 5,2 m.
- id: sinus-possibles
  prompt: Quels nombres peuvent être le sinus d'un angle aigu ?
  options:
    - right: $0{,}35$
    - right: $\frac{4}{5}$
    - wrong: $1{,}25$
    - wrong: $\frac{7}{3}$
  explanation: >-
    Le côté opposé est plus court que l'hypoténuse, donc le sinus est entre 0 et 1. Un résultat supérieur à 1 signale souvent un quotient renversé.
- id: du-sinus-au-cosinus
  prompt: Le sinus d'un angle aigu vaut 0,6. Que vaut son cosinus ?
  options:
    - wrong: 0,4
    - wrong: 0,64
    - right: 0,8
    - wrong: 0,36
  explanation: >-
    Le carré du cosinus vaut $1 - 0{,}36 = 0{,}64$, donc le cosinus vaut 0,8. C'est la somme des carrés qui vaut 1, pas celle du sinus et du cosinus.
