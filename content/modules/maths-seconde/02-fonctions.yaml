- id: calculer-une-image
  prompt: Soit $f(x)=x^2-3x$. Quelle est l'image de $-2$ ?
  options:
    - wrong: $-2$
    - wrong: $2$
    - right: $10$
    - wrong: $-10$
  explanation: >-
    On remplace $x$ par −2, entre parenthèses. Le carré vaut 4 et $-3\times(-2)$ vaut +6, d'où 10.
- id: chercher-un-antecedent
  prompt: Soit $g(x)=2x-3$. Quel est l'antécédent de 7 ?
  options:
    - right: $5$
    - wrong: $11$
    - wrong: $2$
    - wrong: $8$
  explanation: >-
    On résout $2x-3=7$, ce qui donne $x=5$. Le nombre 11 est l'image de 7, pas son antécédent.
- id: ensemble-de-definition
  prompt: Quel est l'ensemble de définition de la fonction donnée par $h(x)=\frac{x+1}{x-4}$ ?
  options:
    - wrong: tous les réels sauf −4
    - wrong: tous les réels sauf −1
    - wrong: tous les réels sauf 0
    - right: tous les réels sauf 4
  explanation: >-
    Le dénominateur s'annule pour $x=4$, et on ne peut pas diviser par zéro. Le numérateur, lui, peut être nul : $h(-1)=0$.
- id: traduire-une-egalite
  prompt: On sait seulement que $f(3)=8$. Que peut-on affirmer ?
  options:
    - wrong: 3 est l'image de 8.
    - right: 3 est un antécédent de 8.
    - wrong: La courbe passe par $(8\,;3)$.
    - right: La courbe passe par $(3\,;8)$.
  explanation: >-
    Le nombre de départ, 3, est un antécédent et se place en abscisse. Le résultat, 8, est son image et se place en ordonnée.
- id: comparer-des-images
  prompt: Une fonction $f$ est strictement décroissante sur $[0\,;10]$. Quelle inégalité est certaine ?
  options:
    - wrong: $f(2)<f(7)$
    - right: $f(2)>f(7)$
    - wrong: $f(7)<0$
    - wrong: $f(2)>0$
  explanation: >-
    Une fonction strictement décroissante renverse l'ordre : comme 2 est plus petit que 7, son image est plus grande. Cela ne dit rien du signe des images.
