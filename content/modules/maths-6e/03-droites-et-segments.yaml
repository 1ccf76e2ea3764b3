- id: notation-demi-droite
  prompt: Comment note-t-on la demi-droite d'origine E qui passe par F ?
  options:
    - wrong: $[FE)$
    - wrong: $(EF)$
    - right: $[EF)$
    - wrong: $[EF]$
  explanation: >-
    Le crochet se place du côté de l'origine, E, et la parenthèse du côté où le trait continue. $[FE)$ a pour origine F.
- id: longueur-et-milieu
  prompt: M est le milieu du segment [RS] et RM = 4,6 cm. Quelle est la longueur RS ?
  options:
    - wrong: 2,3 cm
    - wrong: 4,6 cm
    - wrong: 8,12 cm
    - right: 9,2 cm
  explanation: >-
    RM est la moitié de RS, donc RS = 2 × 4,6 = 9,2 cm. On ne divise par 2 que lorsqu'on connaît le segment entier.
- id: proprietes-mediatrice
  prompt: Que peut-on affirmer de la médiatrice d'un segment ?
  options:
    - right: Elle le coupe en son milieu.
    - wrong: Elle passe par une de ses extrémités.
    - right: Elle lui est perpendiculaire.
    - wrong: Elle a la même longueur que lui.
  explanation: >-
    La médiatrice coupe le segment en son milieu et à angle droit. C'est une droite : elle est illimitée et n'a pas de longueur.
- id: deux-perpendiculaires
  prompt: Sur une feuille, deux droites distinctes sont perpendiculaires à une même troisième. Comment sont-elles entre elles ?
  options:
    - right: parallèles
    - wrong: perpendiculaires
    - wrong: sécantes
  explanation: >-
    Comme deux barreaux perpendiculaires au même montant d'une échelle, elles ne se rencontrent jamais : elles sont parallèles.
- id: ce-qui-se-mesure
  prompt: De quelle figure peut-on mesurer la longueur ?
  options:
    - wrong: une droite
    - right: un segment
    - wrong: une demi-droite
  explanation: >-
    Seul le segment s'arrête des deux côtés. Une droite ou une demi-droite continue sans fin, même si on n'en dessine qu'un morceau.
