- id: du-centre-au-bord
  prompt: Un angle au centre mesure 84°. Combien mesure un angle inscrit qui intercepte le même arc ?
  options:
    - wrong: 168°
    - right: 42°
    - wrong: 84°
    - wrong: 96°
  explanation: >-
    L'angle inscrit est la moitié de l'angle au centre : 84 ÷ 2 = 42. On double seulement pour passer de l'angle inscrit à l'angle au centre.
- id: du-bord-au-centre
  prompt: Un angle inscrit mesure 56°. Combien mesure l'angle au centre qui intercepte le même arc ?
  options:
    - wrong: 28°
    - wrong: 56°
    - wrong: 124°
    - right: 112°
  explanation: >-
    L'angle au centre est le plus grand des deux : il mesure 2 × 56° = 112°. Trouver 28°, c'est appliquer la propriété à l'envers.
- id: triangle-et-diametre
  prompt: M est sur un cercle de diamètre [AB], et l'angle $\widehat{MAB}$ mesure 25°. Combien mesure $\widehat{MBA}$ ?
  options:
    - right: 65°
    - wrong: 25°
    - wrong: 50°
    - wrong: 90°
  explanation: >-
    [AB] est un diamètre, donc l'angle droit est en M, et non en B. Il reste 90° − 25° = 65° pour l'angle B.
- id: proprietes-du-cercle
  prompt: Dans un cercle, quelles affirmations sont toujours vraies ?
  options:
    - wrong: Un angle inscrit a pour sommet le centre du cercle.
    - right: Un angle inscrit a son sommet sur le cercle.
    - wrong: Un angle inscrit est plus petit qu'un angle droit.
    - right: Deux angles inscrits interceptant le même arc sont égaux.
  explanation: >-
    Un angle inscrit a son sommet sur le cercle et sa mesure ne dépend que de l'arc intercepté. Il est obtus lorsque cet arc dépasse un demi-cercle.
- id: de-part-et-autre
  prompt: M et N sont sur un cercle, de part et d'autre d'une corde [AB]. L'angle $\widehat{AMB}$ mesure 70°. Combien mesure $\widehat{ANB}$ ?
  options:
    - wrong: 70°
    - wrong: 140°
    - right: 110°
    - wrong: 35°
  explanation: >-
    Ces angles interceptent les deux arcs opposés, donc leur somme vaut 180° : 180° − 70° = 110°. Ils seraient égaux si M et N étaient du même côté de la corde.
