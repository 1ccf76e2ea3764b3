- id: last-year
  prompt: >-
    Complète : *We ___ to Accra last year.*
  options:
    - wrong: have gone
    - right: went
    - wrong: goed
    - wrong: gone
  explanation: >-
    *Last year* situe l'action dans un passé terminé, ce qui exclut le present perfect. Le prétérit de *go* est irrégulier : *went*.
- id: question-au-passe
  prompt: >-
    Complète : *Did you ___ your ticket yesterday?*
  options:
    - wrong: bought
    - wrong: buying
    - wrong: buys
    - right: buy
  explanation: >-
    *Did* porte déjà la marque du passé. Le verbe qui suit reste à la base verbale : *buy*, et non *bought*.
- id: depuis-2020
  prompt: >-
    Complète : *My aunt has lived in Douala ___ 2020, and she is still there.*
  options:
    - right: since
    - wrong: for
    - wrong: ago
    - wrong: while
  explanation: >-
    2020 est un point de départ, donc il faut *since*. *For* se traduit aussi par « depuis », mais il précède une durée.
- id: verbes-irreguliers
  prompt: Quelles séries donnent correctement la base, le prétérit et le participe passé ?
  options:
    - right: take, took, taken
    - wrong: see, seen, saw
    - right: leave, left, left
    - wrong: buy, buyed, buyed
  explanation: >-
    Les séries de *take* et de *leave* sont justes. Pour les deux autres verbes, il faut *see, saw, seen* et *buy, bought, bought*.
- id: ever-by-plane
  prompt: >-
    Complète : *___ your sister ever travelled by plane?*
  options:
    - wrong: Did
    - wrong: Have
    - right: Has
    - wrong: Does
  explanation: >-
    On interroge sur une expérience, au present perfect. Le sujet est *your sister*, troisième personne du singulier : l'auxiliaire est *has*.
