- id: apres-sans
  prompt: >-
    Complète : « Elles sont sorties sans ___ la porte. »
  options:
    - wrong: fermé
    - right: fermer
    - wrong: fermées
    - wrong: fermée
  explanation: >-
    On dirait « sans vendre », et non « sans vendu ». Après la préposition « sans », le verbe est à l'infinitif et ne s'accorde pas.
- id: lettres-de-paul
  prompt: >-
    Complète : « Les lettres que Paul a ___ sont sur la table. »
  options:
    - wrong: écrit
    - wrong: écrits
    - wrong: écrite
    - right: écrites
  explanation: >-
    Le COD « que », mis pour « les lettres », précède l'auxiliaire avoir. Le participe prend donc le féminin pluriel, quel que soit le sujet.
- id: recolte-des-femmes
  prompt: >-
    Complète : « Mes tantes ont ___ les tomates. »
  options:
    - right: récolté
    - wrong: récoltées
    - wrong: récolter
    - wrong: récoltés
  explanation: >-
    Le COD « les tomates » vient après le verbe : le participe reste invariable. Avec avoir, le sujet ne commande pas l'accord.
- id: accords-corrects
  prompt: Quelles phrases sont bien orthographiées ?
  options:
    - wrong: Les joueuses ont gagnées.
    - right: Les voisines sont parties.
    - wrong: La pirogue est arrivé tôt.
    - right: Ces mangues, je les ai lavées.
  explanation: >-
    « Parties » s'accorde avec le sujet, et « lavées » avec le COD « les » placé avant. Il fallait écrire « ont gagné », sans COD, et « est arrivée ».
- id: pronominal-telephone
  prompt: >-
    Complète : « Awa et Inès se sont ___ hier soir. »
  options:
    - wrong: téléphonées
    - wrong: téléphonés
    - right: téléphoné
    - wrong: téléphoner
  explanation: >-
    On téléphone **à** quelqu'un : « se » est COI. Sans COD placé avant, le participe reste invariable, malgré l'auxiliaire être.
