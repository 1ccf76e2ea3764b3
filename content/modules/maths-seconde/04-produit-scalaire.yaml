- id: avec-coordonnees
  prompt: Dans un repère orthonormé, on donne $\vec u(3\,;-2)$ et $\vec v(4\,;5)$. Que vaut $\vec u\cdot\vec v$ ?
  options:
    - wrong: $22$
    - wrong: $(12\,;-10)$
    - wrong: $23$
    - right: $2$
  explanation: >-
    On multiplie les abscisses, puis les ordonnées, et on additionne : 12 + (−10) = 2. Le résultat est un nombre, pas un couple.
- id: avec-un-angle
  prompt: Deux vecteurs de normes 6 et 3 forment un angle de 60°. Que vaut leur produit scalaire ?
  options:
    - wrong: $18$
    - right: $9$
    - wrong: $9\sqrt{3}$
    - wrong: $4{,}5$
  explanation: >-
    Le cosinus de 60° vaut 0,5, donc on calcule 6 × 3 × 0,5 = 9. On trouve $9\sqrt{3}$ en prenant le sinus à la place du cosinus.
- id: vecteurs-orthogonaux
  prompt: Dans un repère orthonormé, quels vecteurs sont orthogonaux à $\vec u(2\,;3)$ ?
  options:
    - wrong: $\vec a(-2\,;-3)$
    - right: $\vec b(-3\,;2)$
    - right: $\vec c(6\,;-4)$
    - wrong: $\vec d(3\,;2)$
  explanation: >-
    Le produit scalaire doit être nul : −6 + 6 = 0 et 12 − 12 = 0. Le vecteur $(-2\,;-3)$ est l'opposé de $\vec u$ : il a la même direction.
- id: signe-et-angle
  prompt: Dans un triangle ABC, on a $\overrightarrow{AB}\cdot\overrightarrow{AC}=-7$. Comment est l'angle en A ?
  options:
    - right: obtus
    - wrong: aigu
    - wrong: droit
  explanation: >-
    Les normes sont positives, donc c'est le cosinus qui est négatif : l'angle dépasse 90°. Un angle droit donnerait un produit nul.
- id: carre-scalaire
  prompt: Un vecteur $\vec u$ a pour norme 5. Que vaut $\vec u\cdot\vec u$ ?
  options:
    - wrong: $0$
    - wrong: $10$
    - right: $25$
    - wrong: $5$
  explanation: >-
    Un vecteur forme avec lui-même un angle nul, dont le cosinus vaut 1, et non 0. On obtient 5 × 5 × 1 = 25.
