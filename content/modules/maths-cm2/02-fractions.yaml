- id: classe-a-pied
  prompt: Une classe compte 48 élèves. Les $\frac{3}{4}$ viennent à pied. Combien d'élèves viennent à pied ?
  options:
    - wrong: 16
    - right: 36
    - wrong: 12
    - wrong: 64
  explanation: >-
    Un quart de 48 vaut 48 ÷ 4 = 12. Il faut encore multiplier par 3 : trois quarts valent 36.

- id: somme-neuviemes
  prompt: Combien font $\frac{2}{9} + \frac{5}{9}$ ?
  options:
    - wrong: >-
        $\frac{10}{9}$
    - wrong: >-
        $\frac{3}{9}$
    - wrong: >-
        $\frac{7}{18}$
    - right: >-
        $\frac{7}{9}$
  explanation: >-
    Deux neuvièmes et cinq neuvièmes font sept neuvièmes. La taille des parts ne change pas : on garde le
    dénominateur.

- id: ecriture-decimale
  prompt: Quel nombre est égal à $\frac{1}{4}$ ?
  options:
    - right: 0,25
    - wrong: 0,4
    - wrong: 0,14
    - wrong: 1,4
  explanation: >-
    On divise 1 par 4 et on trouve 0,25. La barre de fraction indique une division : ce n'est pas une virgule.

- id: reste-champ
  prompt: Tidiane a labouré les $\frac{3}{8}$ de son champ. Quelle fraction reste à labourer ?
  options:
    - wrong: >-
        $\frac{1}{8}$
    - wrong: >-
        $\frac{8}{5}$
    - right: >-
        $\frac{5}{8}$
    - wrong: >-
        $\frac{3}{5}$
  explanation: Le champ entier vaut huit huitièmes. Quand on en retire trois, il reste cinq huitièmes.

- id: egales-demi
  prompt: Quelles fractions sont égales à $\frac{1}{2}$ ?
  options:
    - wrong: >-
        $\frac{2}{3}$
    - wrong: >-
        $\frac{2}{10}$
    - right: >-
        $\frac{5}{10}$
    - right: >-
        $\frac{3}{6}$
  explanation: >-
    Une fraction vaut un demi quand son numérateur est la moitié de son dénominateur : 3 est la moitié de 6, et 5
    celle de 10.
