- id: somme-de-vecteurs
  prompt: À quel vecteur est égale la somme $\overrightarrow{EF} + \overrightarrow{FG}$ ?
  options:
    - right: $\overrightarrow{EG}$
    - wrong: $\overrightarrow{GE}$
    - wrong: $2\overrightarrow{EG}$
    - wrong: $\overrightarrow{FE}$
  explanation: >-
    Aller de E à F, puis de F à G, revient à aller de E à G : c'est la relation de Chasles. Le vecteur $\overrightarrow{GE}$ décrit le trajet retour.
- id: coordonnees-vecteur
  prompt: On donne $A(2 \,;\, -1)$ et $B(5 \,;\, 3)$. Quelles sont les coordonnées de $\overrightarrow{AB}$ ?
  options:
    - wrong: $(-3 \,;\, -4)$
    - wrong: $(3 \,;\, 2)$
    - wrong: $(7 \,;\, 2)$
    - right: $(3 \,;\, 4)$
  explanation: >-
    Arrivée moins départ : $5 - 2 = 3$ et $3 - (-1) = 4$. Attention, retirer $-1$ revient à ajouter 1.
- id: milieu-segment
  prompt: On donne $E(-2 \,;\, 6)$ et $F(8 \,;\, 2)$. Quel est le milieu de [EF] ?
  options:
    - wrong: $(5 \,;\, -2)$
    - right: $(3 \,;\, 4)$
    - wrong: $(6 \,;\, 8)$
    - wrong: $(5 \,;\, 4)$
  explanation: >-
    Additionne les abscisses, puis les ordonnées : 6 et 8. Divise par 2 : 3 et 4. La soustraction sert pour un vecteur, pas pour un milieu.
- id: distance-repere
  prompt: Dans un repère orthonormé, on donne $M(1 \,;\, 2)$ et $N(7 \,;\, 10)$. Que vaut la distance MN ?
  options:
    - wrong: 14
    - wrong: 100
    - right: 10
    - wrong: 7
  explanation: >-
    Le vecteur a pour coordonnées 6 et 8, donc $MN = \sqrt{36 + 64} = 10$. Additionner 6 et 8 revient à suivre le quadrillage au lieu d'aller tout droit.
- id: vecteurs-colineaires
  prompt: Quels vecteurs sont colinéaires au vecteur de coordonnées $(2 \,;\, -3)$ ?
  options:
    - right: $(4 \,;\, -6)$
    - wrong: $(3 \,;\, 2)$
    - wrong: $(-2 \,;\, -3)$
    - right: $(-6 \,;\, 9)$
  explanation: >-
    Il faut multiplier les deux coordonnées par un même nombre : 2 donne $(4 \,;\, -6)$ et $-3$ donne $(-6 \,;\, 9)$. Changer un seul signe change ici la direction.
