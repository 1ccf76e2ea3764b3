- id: origine-humus
  prompt: D'où provient l'humus d'un sol ?
  options:
    - wrong: De l'altération de la roche mère
    - wrong: Des engrais chimiques dissous
    - wrong: Du sable déposé par le vent
    - right: Des restes décomposés d'êtres vivants
  explanation: >-
    Les décomposeurs transforment feuilles mortes et restes animaux en humus. La roche mère fournit la partie minérale du sol.
- id: eau-retenue
  prompt: On verse 100 mL d'eau sur deux échantillons secs de même masse. Il s'écoule 70 mL du sol A et 25 mL du sol B. Que peut-on conclure ?
  options:
    - wrong: Le sol A a retenu 70 mL.
    - right: Le sol B a retenu 75 mL.
    - wrong: Le sol B a retenu 25 mL.
    - wrong: Le sol A a retenu 45 mL.
  explanation: >-
    L'eau retenue est l'eau versée moins l'eau écoulée : 75 mL pour B et 30 mL pour A. Le sol B garde donc mieux l'eau.
- id: lutter-contre-erosion
  prompt: Quelles pratiques limitent l'érosion d'un champ en pente ?
  options:
    - right: Poser des cordons pierreux
    - wrong: Labourer dans le sens de la pente
    - right: Couvrir la terre de paille
    - wrong: Brûler les herbes sèches
  explanation: >-
    Les pierres freinent l'eau et la paille amortit la pluie. Des sillons dans le sens de la pente accélèrent le ruissellement, et le feu dénude le sol.
- id: culture-et-azote
  prompt: Quelle culture aide à enrichir le sol en azote ?
  options:
    - right: Le niébé
    - wrong: Le maïs
    - wrong: Le coton
    - wrong: Le sorgho
  explanation: >-
    Le niébé est une légumineuse : des bactéries logées dans ses racines fixent l'azote de l'air. Les céréales et le coton puisent l'azote du sol.
- id: repos-du-champ
  prompt: Comment appelle-t-on le repos d'une parcelle laissée quelques années sans culture ?
  options:
    - wrong: Le lessivage
    - wrong: Le paillage
    - right: La jachère
    - wrong: La monoculture
  explanation: >-
    Pendant la jachère, la végétation repousse et l'humus se reconstitue. Le paillage consiste à couvrir de débris végétaux une terre cultivée.
