- id: arbres-plantes
  prompt: Quel est le passif de « The pupils planted the trees » ?
  options:
    - wrong: The trees are planted by the pupils.
    - wrong: The trees was planted by the pupils.
    - right: The trees were planted by the pupils.
    - wrong: The trees were planting by the pupils.
  explanation: >-
    Le verbe actif est au prétérit et le nouveau sujet est pluriel : *were*, puis le participe passé. *Are* changerait le temps.
- id: reperer-passifs
  prompt: Quelles phrases sont à la voix passive ?
  options:
    - wrong: Awa has been working hard.
    - right: The road has been repaired.
    - wrong: The women were selling fish.
    - right: The bill must be paid.
  explanation: >-
    Le passif associe *be* à un participe passé, ici *repaired* et *paid*. Suivi d'une forme en *-ing*, comme *working*, *be* marque une action en cours.
- id: question-rapportee
  prompt: Rapporte « Where do you work? » en complétant « She asked me where ___. »
  options:
    - right: I worked
    - wrong: did I work
    - wrong: do I work
    - wrong: worked I
  explanation: >-
    La question rapportée suit l'ordre sujet, verbe. L'auxiliaire *do* disparaît au lieu de devenir *did*.
- id: ordre-rapporte
  prompt: Rapporte « Don't shout! » en complétant « The teacher told us ___. »
  options:
    - wrong: to don't shout
    - right: not to shout
    - wrong: not shouting
    - wrong: no shout
  explanation: >-
    Une interdiction se rapporte par *not to* et la base verbale. *Don't* ne peut pas suivre *to*.
- id: verbe-introducteur
  prompt: Complète la phrase « Fatou ___ me that she was tired. »
  options:
    - wrong: said
    - wrong: spoke
    - wrong: explained
    - right: told
  explanation: >-
    Seul *tell* est suivi directement de la personne. Il faudrait dire *said to me* ou *explained to me*.
