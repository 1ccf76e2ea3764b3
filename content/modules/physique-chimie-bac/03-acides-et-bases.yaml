- id: ph-soude
  prompt: Quel est le pH, à 25 °C, d'une solution de soude à $10^{-3}$ mol/L ?
  options:
    - wrong: 3
    - wrong: 7
    - right: 11
    - wrong: 14
  explanation: >-
    La soude est une base forte : pH = 14 − 3 = 11. Un pH de 3 serait celui d'un acide fort de même concentration.
- id: dilution-acide
  prompt: On dilue dix fois une solution d'acide chlorhydrique de pH 2. Quel est son nouveau pH ?
  options:
    - right: 3
    - wrong: 1
    - wrong: 0,2
    - wrong: 2
  explanation: >-
    La concentration passe de $10^{-2}$ à $10^{-3}$ mol/L. La solution devient moins acide : son pH monte d'une unité au lieu de baisser.
- id: concentration-dosee
  prompt: Il faut 15 mL de soude à 0,10 mol/L pour doser 10 mL d'un monoacide. Quelle est la concentration de l'acide ?
  options:
    - wrong: 0,067 mol/L
    - wrong: 0,10 mol/L
    - wrong: 0,06 mol/L
    - right: 0,15 mol/L
  explanation: >-
    À l'équivalence, on calcule 0,10 × 15 ÷ 10 = 0,15 mol/L. Inverser les deux volumes donne 0,067.
- id: predominance
  prompt: Le couple acide éthanoïque / ion éthanoate a un pKa de 4,8. Quelle forme prédomine à pH 6 ?
  options:
    - wrong: L'acide éthanoïque
    - right: L'ion éthanoate
    - wrong: Aucune des deux
  explanation: >-
    Le pH dépasse le pKa, donc la base prédomine. Il faut comparer le pH à 4,8, et non à 7.
- id: proprietes-tampon
  prompt: Quelles affirmations décrivent une solution tampon ?
  options:
    - right: Son pH varie peu par dilution modérée
    - wrong: Son pH est nécessairement égal à 7
    - right: Son pH résiste à un petit ajout d'acide
    - wrong: Son pH reste fixe quoi qu'on y ajoute
  explanation: >-
    Un tampon amortit les petites perturbations. Son pH est voisin du pKa du couple utilisé, qui peut être loin de 7.
