- id: depart-aorte
  prompt: Quelle cavité du cœur chasse le sang dans l'aorte ?
  options:
    - wrong: Le ventricule droit
    - wrong: L'oreillette gauche
    - right: Le ventricule gauche
    - wrong: L'oreillette droite
  explanation: >-
    Le ventricule gauche, à la paroi épaisse, pousse le sang vers tout le corps. Le ventricule droit l'envoie aux poumons.
- id: vaisseaux-riches
  prompt: Quels vaisseaux transportent un sang riche en dioxygène ?
  options:
    - right: L'aorte
    - right: Les veines pulmonaires
    - wrong: Les artères pulmonaires
    - wrong: Les veines caves
  explanation: >-
    Le sang enrichi dans les poumons revient par les veines pulmonaires et repart par l'aorte. Les veines caves et les artères pulmonaires portent le sang appauvri par les organes.
- id: role-des-valvules
  prompt: À quoi servent les valvules du cœur ?
  options:
    - wrong: À filtrer les déchets du sang
    - wrong: À enrichir le sang en dioxygène
    - wrong: À séparer cœur droit et cœur gauche
    - right: À empêcher le sang de revenir en arrière
  explanation: >-
    Elles s'ouvrent dans un seul sens, comme des portes. C'est une cloison qui sépare les côtés droit et gauche.
- id: calcul-du-pouls
  prompt: Oumar compte 25 pulsations en 20 secondes. Combien de fois son cœur bat-il par minute ?
  options:
    - right: 75
    - wrong: 100
    - wrong: 50
    - wrong: 500
  explanation: >-
    Une minute contient trois fois 20 secondes : 25 × 3 = 75. On multiplie par 4 seulement quand on a compté pendant 15 secondes.
- id: lieu-des-echanges
  prompt: Dans quels vaisseaux le sang cède-t-il ses nutriments aux muscles ?
  options:
    - wrong: Les grosses artères
    - right: Les capillaires
    - wrong: Les veines caves
    - wrong: Les veines pulmonaires
  explanation: >-
    Dans les capillaires, le sang avance lentement derrière une paroi très fine. Les artères et les veines assurent son transport.
