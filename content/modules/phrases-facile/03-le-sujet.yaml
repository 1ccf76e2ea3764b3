- id: qui-pile
  prompt: >-
    « Aïcha pile le mil. » Quel est le sujet ?
  options:
    - right: Aïcha
    - wrong: pile
    - wrong: le mil
  explanation: >-
    Qui est-ce qui pile ? C'est Aïcha. Le mil ne fait pas l'action.

- id: qui-pousse
  prompt: >-
    « Le mouton pousse Abdoulaye. » Quel est le sujet ?
  options:
    - wrong: Abdoulaye
    - wrong: pousse
    - right: Le mouton
  explanation: >-
    Qui est-ce qui pousse ? C'est le mouton. Abdoulaye ne fait pas l'action.

- id: qui-transporte
  prompt: >-
    « Le camion transporte des ignames. » Quel est le sujet ?
  options:
    - wrong: des ignames
    - right: Le camion
    - wrong: transporte
  explanation: >-
    C'est le camion qui transporte. Le sujet peut être une chose. Le mot « transporte » est le verbe.

- id: issa-agit
  prompt: Dans quelles phrases Issa est-il le sujet ?
  options:
    - right: Issa appelle Maman.
    - wrong: Maman appelle Issa.
    - right: Issa ferme la porte.
  explanation: >-
    Issa appelle. Issa ferme. Il fait ces deux actions. Quand Maman appelle, le sujet est « Maman ».

- id: qui-raconte
  prompt: >-
    « Le soir, Papa raconte une histoire. » Quel est le sujet ?
  options:
    - wrong: Le soir
    - wrong: une histoire
    - right: Papa
  explanation: >-
    Qui est-ce qui raconte ? C'est Papa. Les mots « le soir » disent quand il raconte.
