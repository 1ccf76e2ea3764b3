- id: mediane-six-valeurs
  prompt: Quelle est la médiane de la série 9, 3, 20, 4, 7, 17 ?
  options:
    - wrong: 7
    - right: 8
    - wrong: 10
    - wrong: 12
  explanation: >-
    La série ordonnée est 3, 4, 7, 9, 17, 20. La médiane est la demi-somme de 7 et 9, soit 8. On trouve 12 en oubliant d'ordonner ; 10 est la moyenne.
- id: moyenne-deux-groupes
  prompt: Un groupe de 20 étudiants a 13 de moyenne, un autre de 60 étudiants a 9. Quelle est la moyenne des 80 étudiants ?
  options:
    - right: 10
    - wrong: 10,5
    - wrong: 11
    - wrong: 12
  explanation: >-
    Le total des notes est 20 × 13 + 60 × 9 = 800, et 800 ÷ 80 = 10. Répondre 11 revient à donner le même poids aux deux groupes.
- id: nature-variables
  prompt: Dans une enquête agricole, quelles variables sont quantitatives ?
  options:
    - wrong: Le numéro de téléphone
    - right: La masse de mil récoltée
    - wrong: La région, codée de 1 à 8
    - right: Le nombre de chèvres
  explanation: >-
    Une masse se mesure et des chèvres se comptent : leur moyenne a un sens. Un numéro ou un code n'est qu'une étiquette, même écrite en chiffres.
- id: hausse-du-maximum
  prompt: Dans un atelier, les neuf salaires sont tous différents. Seul le plus élevé double. Que deviennent la moyenne et la médiane ?
  options:
    - wrong: Toutes les deux augmentent
    - wrong: Seule la médiane augmente
    - wrong: Aucune des deux ne change
    - right: Seule la moyenne augmente
  explanation: >-
    Le total augmente, donc la moyenne aussi. La médiane reste le cinquième salaire de la série ordonnée, qui n'a pas bougé.
- id: resumer-transport
  prompt: On relève le moyen de transport d'étudiants (bus, moto, marche, taxi). Quel indicateur peut résumer cette variable ?
  options:
    - wrong: La moyenne
    - wrong: La médiane
    - right: Le mode
  explanation: >-
    La variable est nominale : on peut seulement repérer la modalité la plus fréquente. La médiane exigerait un ordre, et la moyenne des quantités.
