- id: lagos-et-lome
  prompt: >-
    Complète : *Lagos is ___ than Lomé.*
  options:
    - right: bigger
    - wrong: more big
    - wrong: biggest
    - wrong: as big
  explanation: >-
    *Big* est un adjectif court : il prend -er, en doublant son g. *More* s'emploie avec les adjectifs longs.
- id: meilleur-marche
  prompt: >-
    Complète avec le superlatif de *good* : *This is ___ market in the country.*
  options:
    - wrong: the goodest
    - wrong: the better
    - right: the best
    - wrong: the most good
  explanation: >-
    *Good* est irrégulier : *better* sert à comparer deux éléments, et *the best* désigne le meilleur de tous.
- id: egalite-des-rues
  prompt: >-
    Complète : *My street is as noisy ___ yours.*
  options:
    - wrong: than
    - right: as
    - wrong: that
    - wrong: so
  explanation: >-
    L'égalité se construit avec *as… as*. Le « que » français ne se traduit par *than* qu'après un comparatif de supériorité ou d'infériorité.
- id: taxi-et-bus
  prompt: Quelles phrases ont le même sens que *The taxi is more expensive than the bus* ?
  options:
    - right: The bus is cheaper than the taxi.
    - wrong: The taxi is as cheap as the bus.
    - wrong: The taxi is less expensive than the bus.
    - right: The bus is less expensive than the taxi.
  explanation: >-
    Si le taxi est plus cher, le bus est moins cher : *cheaper* ou *less expensive*. *As cheap as* indiquerait des prix égaux.
- id: mot-de-liaison
  prompt: >-
    Complète en marquant l'opposition : *Life in town is exciting. ___, it is very tiring.*
  options:
    - wrong: Moreover
    - wrong: Therefore
    - wrong: First
    - right: However
  explanation: >-
    *However* signifie « cependant ». *Moreover*, « de plus », ajouterait une idée allant dans le même sens.
