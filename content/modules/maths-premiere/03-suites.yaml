- id: vingtieme-terme
  prompt: Une suite arithmétique a pour raison 3 et pour premier terme $u_1=5$. Que vaut $u_{20}$ ?
  options:
    - wrong: 65
    - right: 62
    - wrong: 60
    - wrong: 98
  explanation: >-
    Du rang 1 au rang 20, il y a 19 étapes : 5 + 19 × 3 = 62. En compter 20 donne 65.
- id: reconnaitre-geometrique
  prompt: Quelles listes peuvent commencer une suite géométrique ?
  options:
    - right: 2 ; 6 ; 18 ; 54
    - wrong: 4 ; 8 ; 12 ; 16
    - right: 40 ; 20 ; 10 ; 5
    - wrong: 1 ; 4 ; 9 ; 16
  explanation: >-
    Le quotient de deux termes voisins doit être constant : 3 pour la liste partant de 2, un demi pour celle partant de 40. Ajouter toujours 4 donne une suite arithmétique.
- id: raison-baisse
  prompt: Un bassin perd chaque jour 5 % de son eau. Quelle est la raison de la suite géométrique de ses volumes ?
  options:
    - wrong: 0,05
    - wrong: 1,05
    - wrong: 0,5
    - right: 0,95
  explanation: >-
    Il reste chaque jour 95 % du volume de la veille. Le nombre 0,05 représente la part perdue, pas la part restante.
- id: somme-entiers
  prompt: Que vaut la somme de tous les entiers de 1 à 40 ?
  options:
    - wrong: 800
    - wrong: 780
    - right: 820
    - wrong: 1 640
  explanation: >-
    Il y a 40 termes, et la moyenne des extrêmes est 20,5 : la somme vaut 820. Sans diviser 1 + 40 par 2, on trouve 1 640.
- id: terme-geometrique
  prompt: Une suite géométrique a pour raison 2 et pour premier terme $u_0=5$. Que vaut $u_4$ ?
  options:
    - right: 80
    - wrong: 40
    - wrong: 13
    - wrong: 10 000
  explanation: >-
    On calcule $5\times2^4=80$. L'exposant ne porte que sur la raison : élever 5 × 2 à la puissance 4 donnerait 10 000.
