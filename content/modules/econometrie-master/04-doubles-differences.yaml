- id: effet-cantine
  prompt: Le taux de présence passe de 60 % à 78 % dans les écoles dotées d'une cantine, et de 70 % à 75 % dans les écoles témoins. Que vaut la double différence ?
  options:
    - wrong: 3 points
    - right: 13 points
    - wrong: 18 points
    - wrong: 23 points
  explanation: >-
    Les écoles traitées gagnent 18 points et les témoins 5, d'où 13 points. Répondre 18 attribue à la cantine une hausse en partie commune aux deux groupes.
- id: hypothese-identification
  prompt: Sur quelle hypothèse repose la méthode des doubles différences ?
  options:
    - wrong: Avant le programme, les groupes avaient le même niveau
    - wrong: Sans le programme, les traités n'auraient pas évolué
    - right: Sans le programme, les groupes auraient autant évolué
  explanation: >-
    C'est l'hypothèse des tendances parallèles. Un écart de niveau stable ne gêne pas, puisqu'il disparaît dans la soustraction.
- id: variables-absorbees
  prompt: Dans un panel annuel de villages, quelles variables sont entièrement absorbées par les effets fixes de village ?
  options:
    - right: L'altitude du village
    - right: Sa date de fondation
    - wrong: Sa pluviométrie de l'année
    - wrong: Son prix annuel du mil
  explanation: >-
    Les effets fixes de village absorbent ce qui reste constant dans le temps. La pluie et les prix varient d'une année à l'autre et peuvent encore fausser l'estimation.
- id: lire-interaction
  prompt: Une régression en doubles différences donne 30 pour la constante, 6 pour le groupe traité, 4 pour la période postérieure et 9 pour leur interaction. Quel est l'effet estimé du programme ?
  options:
    - wrong: 6
    - wrong: 15
    - wrong: 13
    - right: 9
  explanation: >-
    L'effet est le coefficient de l'interaction. La somme 4 + 9 = 13 est l'évolution totale des traités, et 6 leur écart initial avec les témoins.
- id: placebo-significatif
  prompt: Une double différence calculée sur deux années antérieures au programme donne un « effet » important et significatif. Qu'en déduisez-vous ?
  options:
    - right: L'hypothèse des tendances parallèles est douteuse
    - wrong: L'efficacité du programme est confirmée
    - wrong: Le groupe témoin a été très bien choisi
    - wrong: L'effet du programme se maintient longtemps
  explanation: >-
    Les groupes divergeaient déjà avant le programme. L'écart observé ensuite peut prolonger cette divergence au lieu de mesurer un effet.
