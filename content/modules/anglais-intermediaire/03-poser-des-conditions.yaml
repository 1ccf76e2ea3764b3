- id: pluie-demain
  prompt: >-
    Complète : *If it ___ tomorrow, we will stay at home.*
  options:
    - wrong: will rain
    - right: rains
    - wrong: rained
    - wrong: would rain
  explanation: >-
    Pour une possibilité réelle, *if* est suivi du présent, même avec *tomorrow*. *Will* apparaît dans l'autre partie de la phrase.
- id: plus-de-terres
  prompt: >-
    Complète cette situation imaginaire : *If Issa had more land, he ___ cotton.*
  options:
    - wrong: will grow
    - wrong: would grows
    - right: would grow
    - wrong: would to grow
  explanation: >-
    Après une condition imaginaire au prétérit, le résultat prend *would*. Le verbe qui suit n'a ni s ni *to*.
- id: sens-unless
  prompt: >-
    Quelles phrases ont le même sens que *I won't come unless you call me* ?
  options:
    - right: I will come only if you call me.
    - wrong: I won't come if you call me.
    - right: I won't come if you don't call me.
    - wrong: I will come if you don't call me.
  explanation: >-
    *Unless* signifie « sauf si » : sans appel, je ne viens pas. Le remplacer par un simple *if* renverse le sens.
- id: realite-cachee
  prompt: >-
    Kadi dit : *If I had a motorbike, I would visit you today.* Qu'apprends-tu ?
  options:
    - right: Elle n'a pas de moto.
    - wrong: Elle a vendu sa moto.
    - wrong: Elle viendra à moto.
    - wrong: Elle va acheter une moto.
  explanation: >-
    Le prétérit après *if* marque ici une situation contraire à la réalité présente. Il ne dit pas qu'elle a possédé une moto autrefois.
- id: des-que
  prompt: >-
    Complète : *I will pay you as soon as I ___ the goods.*
  options:
    - wrong: will receive
    - wrong: would receive
    - wrong: received
    - right: receive
  explanation: >-
    Après *as soon as*, l'anglais emploie le présent pour parler de l'avenir. Le futur de « dès que je recevrai » ne se traduit pas par *will*.
