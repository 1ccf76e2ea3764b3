- id: ali-ecole
  prompt: >-
    Complète : *Ali ___ to school in the morning.*
  options:
    - wrong: go
    - right: goes
    - wrong: gos
    - wrong: going
  explanation: >-
    Ali peut être remplacé par *he*. Le verbe *go* prend alors es. La forme *go* s'emploie avec *I*, *you*, *we* et *they*.
- id: pas-de-riz
  prompt: Comment dit-on « Elle ne mange pas de riz » en anglais ?
  options:
    - wrong: She don't eat rice.
    - wrong: She doesn't eats rice.
    - right: She doesn't eat rice.
    - wrong: She not eats rice.
  explanation: >-
    Avec *she*, la négation est *doesn't*. Le verbe qui suit reste sans s, puisque *does* le porte déjà.
- id: question-domicile
  prompt: >-
    Complète : *Moussa, ___ you live in Bamako?*
  options:
    - right: do
    - wrong: does
    - wrong: are
    - wrong: is
  explanation: >-
    Avec le verbe *live* et le sujet *you*, la question commence par *do*. *Are* est une forme de *be*, comme dans *Are you tired?*
- id: phrases-habitudes
  prompt: Quelles phrases sont correctes au présent simple ?
  options:
    - right: He has two bags.
    - wrong: They works in Dakar.
    - wrong: I eat always rice.
    - right: We often eat eggs.
  explanation: >-
    *Have* devient *has* après *he*, et *often* précède le verbe. Il faudrait dire *they work*, sans s, et *I always eat rice*.
- id: heure-du-lever
  prompt: >-
    Complète : *I get up ___ five o'clock.*
  options:
    - wrong: on
    - wrong: in
    - wrong: to
    - right: at
  explanation: >-
    Devant une heure, « à » se dit *at*. *To* indique une destination, et *on* s'emploie devant un jour.
