- id: lutteurs-entrer
  prompt: >-
    Complète au passé simple : « Les lutteurs ___ dans l'arène. »
  options:
    - right: entrèrent
    - wrong: entrirent
    - wrong: entreront
    - wrong: entraient
  explanation: >-
    Au passé simple, les verbes en -er font -èrent avec « ils ». « Entraient » est à l'imparfait et « entreront » au
    futur.

- id: mariam-piler
  prompt: >-
    Complète : « Mariam ___ le mil depuis une heure quand son frère arriva. »
  options:
    - wrong: pila
    - wrong: pilera
    - wrong: pilaient
    - right: pilait
  explanation: >-
    L'action était déjà en cours quand le frère arriva : il faut l'imparfait. Le sujet est au singulier, donc on écrit
    -ait.

- id: temps-sommes-partis
  prompt: >-
    « Nous sommes partis à l'aube. » À quel temps est le verbe ?
  options:
    - wrong: Au passé simple
    - wrong: Au présent
    - right: Au passé composé
    - wrong: Au plus-que-parfait
  explanation: >-
    L'auxiliaire être au présent, « sommes », est suivi du participe passé « partis ». Ensemble, ils forment le passé
    composé.

- id: chef-venir
  prompt: >-
    Complète au passé simple : « Le chef ___ saluer les voyageurs. »
  options:
    - wrong: vena
    - right: vint
    - wrong: venit
    - wrong: vient
  explanation: Venir fait « il vint » au passé simple. Ne le confonds pas avec « il vient », qui est au présent.

- id: reconnaitre-imparfait
  prompt: Quels verbes sont conjugués à l'imparfait ?
  options:
    - right: ils venaient
    - wrong: nous chanterons
    - wrong: elle dansa
    - right: nous chantions
  explanation: >-
    Les terminaisons -ions et -aient marquent ici l'imparfait. « Chanterons » est au futur et « dansa » au passé
    simple.
