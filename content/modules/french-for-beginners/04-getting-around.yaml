- id: to-the-stadium
  prompt: >-
    The French for "the stadium" is *le stade*. Complete the sentence: *Je vais ___ stade.*
  options:
    - right: au
    - wrong: à le
    - wrong: à la
    - wrong: aux
  explanation: >-
    *À* and the article *le* merge into *au*. *Aux* sounds the same here, but it is only for plural nouns.
- id: following-directions
  prompt: You are told *Allez tout droit, puis tournez à gauche*. What should you do?
  options:
    - wrong: Go right, then turn left
    - wrong: Go straight on, then turn right
    - right: Go straight on, then turn left
    - wrong: Go left, then turn right
  explanation: >-
    *Tout droit* means "straight on" and *à gauche* means "left". "Right" would be *à droite*, with the t pronounced.
- id: forms-of-aller
  prompt: Which sentences use the French verb *aller* correctly?
  options:
    - wrong: Ils allent à la gare.
    - right: Nous allons à Dakar.
    - wrong: Je va à la pharmacie.
    - right: Elle va à l'hôpital.
  explanation: >-
    *Nous allons* and *elle va* are right. *Aller* is irregular, so the others must be *ils vont* and *je vais*.
- id: locating-the-bank
  prompt: You hear *La banque est en face de la gare*. Where is the bank?
  options:
    - wrong: Right next to the station
    - right: Opposite the station
    - wrong: Just behind the station
    - wrong: Inside the station
  explanation: >-
    *En face de* means "opposite": the two buildings face each other. "Next to" is *à côté de* and "behind" is *derrière*.
- id: too-fast
  prompt: Someone is giving you directions in French too quickly. What do you say?
  options:
    - wrong: Tout droit, s'il vous plaît.
    - wrong: C'est combien, s'il vous plaît ?
    - wrong: Tournez à droite, s'il vous plaît.
    - right: Plus lentement, s'il vous plaît.
  explanation: >-
    *Plus lentement* means "more slowly". The other phrases give a direction or ask a price.
