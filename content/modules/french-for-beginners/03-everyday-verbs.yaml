- id: ending-with-vous
  prompt: >-
    Complete the sentence: *Vous ___ à Bamako.*
  options:
    - wrong: habites
    - right: habitez
    - wrong: habiter
    - wrong: habitons
  explanation: >-
    *Vous* takes the ending -ez. *Habiter* sounds the same, but it is the dictionary form, "to live".
- id: making-a-negative
  prompt: How do you write "She does not speak French" in French?
  options:
    - wrong: Elle ne pas parle français.
    - wrong: Elle pas parle français.
    - wrong: Elle ne parles pas français.
    - right: Elle ne parle pas français.
  explanation: >-
    *Ne* goes before the verb and *pas* after it. With *elle* the ending is -e, while -es belongs to *tu*.
- id: same-sound
  prompt: Which French verb forms sound the same as *parle*?
  options:
    - right: parles
    - wrong: parlez
    - wrong: parlons
    - right: parlent
  explanation: >-
    The verb endings -e, -es and -ent are silent. You do hear -ons and -ez, which each add a syllable.
- id: action-in-progress
  prompt: How do you say "They are working" in French?
  options:
    - right: Ils travaillent.
    - wrong: Ils sont travaillent.
    - wrong: Ils sont travailler.
    - wrong: Ils travailles.
  explanation: >-
    The French present covers both "they work" and "they are working", so *sont* is not needed. With *ils*, the ending is -ent.
- id: tea-question
  prompt: How do you ask a friend "Do you like tea?" in French?
  options:
    - wrong: Est-ce que aimes tu le thé ?
    - wrong: Est-ce que tu aimez le thé ?
    - right: Est-ce que tu aimes le thé ?
  explanation: >-
    After *est-ce que*, keep the order of a statement, with the subject first. *Tu* takes -es, while -ez goes with *vous*.
