- id: tension-aux-bornes
  prompt: Un courant de 200 mA traverse une résistance de 30 ohms. Quelle est la tension à ses bornes ?
  options:
    - wrong: 6 000 V
    - wrong: 150 V
    - wrong: 60 V
    - right: 6 V
  explanation: >-
    200 mA = 0,2 A, et la loi d'Ohm donne 30 × 0,2 = 6 V. Sans la conversion en ampères, le résultat est mille fois trop grand.
- id: deux-en-derivation
  prompt: Deux résistances de 20 ohms chacune sont montées en dérivation. Quelle est leur résistance équivalente ?
  options:
    - wrong: 40 ohms
    - right: 10 ohms
    - wrong: 20 ohms
    - wrong: 400 ohms
  explanation: >-
    Divise le produit par la somme : 400 ÷ 40 = 10 ohms. On obtiendrait 40 ohms en les montant en série.
- id: brancher-les-appareils
  prompt: Quelles affirmations sur les mesures électriques sont vraies ?
  options:
    - right: L'ampèremètre se branche en série.
    - right: Le voltmètre mesure une tension.
    - wrong: Le voltmètre se branche en série.
    - wrong: L'ampèremètre mesure une énergie.
  explanation: >-
    L'ampèremètre mesure l'intensité du courant qui le traverse : il est en série. Le voltmètre mesure la tension entre deux points : il est en dérivation.
- id: energie-ventilateur
  prompt: Un ventilateur de 60 W tourne pendant 5 heures. Quelle énergie consomme-t-il ?
  options:
    - right: 0,3 kWh
    - wrong: 300 kWh
    - wrong: 12 kWh
    - wrong: 3 kWh
  explanation: >-
    60 × 5 = 300 wattheures. Pour obtenir des kilowattheures, divise par 1 000 : 0,3 kWh.
- id: intensite-du-phare
  prompt: Un phare de moto de 36 W fonctionne sous 12 V. Quelle intensité le traverse ?
  options:
    - wrong: 432 A
    - wrong: 24 A
    - right: 3 A
    - wrong: 0,33 A
  explanation: >-
    Puisque $P = U \times I$, divise la puissance par la tension : 36 ÷ 12 = 3 A. On trouve 0,33 en divisant dans le mauvais sens.
