- id: la-plus-acide
  prompt: Voici le pH de quatre solutions. Laquelle est la plus acide ?
  options:
    - wrong: pH 13
    - right: pH 2
    - wrong: pH 6
    - wrong: pH 7
  explanation: >-
    L'acidité est d'autant plus forte que le pH est petit. À pH 13, la solution est au contraire très basique.
- id: diluer-un-acide
  prompt: On dilue fortement une solution de pH 3 avec de l'eau pure. Quel pH peut-on obtenir ?
  options:
    - wrong: 1
    - wrong: 2
    - wrong: 9
    - right: 5
  explanation: >-
    La solution devient moins acide : son pH monte vers 7, sans le dépasser. Un pH de 9 demanderait d'ajouter une base.
- id: solution-de-soude
  prompt: Une solution a un pH de 12. Quelles affirmations sont vraies ?
  options:
    - wrong: Elle est fortement acide.
    - wrong: Elle fait jaunir le BBT.
    - right: Elle est basique.
    - right: Elle fait bleuir le BBT.
  explanation: >-
    Un pH de 12 indique une solution basique, dans laquelle le bleu de bromothymol est bleu. Il jaunit en milieu acide.
- id: ion-acidite
  prompt: Quel ion est responsable de l'acidité d'une solution ?
  options:
    - right: $\mathrm{H^+}$
    - wrong: $\mathrm{OH^-}$
    - wrong: $\mathrm{Na^+}$
    - wrong: $\mathrm{Cl^-}$
  explanation: >-
    Une solution acide contient plus d'ions hydrogène que d'ions hydroxyde. Quand les ions hydroxyde dominent, elle est basique.
- id: geste-de-securite
  prompt: Au laboratoire, comment dilue-t-on un acide concentré ?
  options:
    - wrong: On verse lentement l'eau dans l'acide.
    - wrong: On chauffe l'acide avant d'ajouter l'eau.
    - right: On verse lentement l'acide dans l'eau.
  explanation: >-
    Le mélange dégage de la chaleur, qu'un grand volume d'eau absorbe. De l'eau versée sur l'acide concentré peut bouillir et provoquer des projections.
