- id: apres-since
  prompt: >-
    Quels groupes peuvent compléter *She has worked here since ___* ?
  options:
    - right: last January
    - wrong: five years
    - wrong: a long time
    - right: she left school
  explanation: >-
    *Since* introduit un point de départ : une date ou un événement. *Five years* et *a long time* sont des durées, qui demandent *for*.
- id: connaitre-depuis
  prompt: Comment dit-on « Je connais Idriss depuis dix ans » en anglais ?
  options:
    - wrong: I know Idriss since ten years.
    - right: I have known Idriss for ten years.
    - wrong: I have known Idriss since ten years.
    - wrong: I knew Idriss for ten years.
  explanation: >-
    La situation dure encore : il faut le present perfect. Dix ans est une durée, d'où *for*. Avec *knew*, la relation serait terminée.
- id: rapport-date
  prompt: >-
    Complète : *We ___ the report last Friday.*
  options:
    - wrong: have written
    - wrong: have wrote
    - wrong: has written
    - right: wrote
  explanation: >-
    *Last Friday* est un moment terminé : on emploie le prétérit. *Have written* ressemble au passé composé, mais n'accepte pas ce repère.
- id: pas-encore
  prompt: >-
    Complète pour dire « pas encore » : *The parcel hasn't arrived ___.*
  options:
    - right: yet
    - wrong: again
    - wrong: ever
    - wrong: never
  explanation: >-
    « Pas encore » se rend par une négation et *yet* en fin de phrase. *Again* signifie « encore » au sens de « de nouveau ».
- id: toujours-en-poste
  prompt: Quelle phrase indique que Mireille est toujours infirmière ?
  options:
    - wrong: She was a nurse for eight years.
    - wrong: She was a nurse eight years ago.
    - right: She has been a nurse for eight years.
  explanation: >-
    Le present perfect avec *for* décrit une situation qui continue. Au prétérit, *for* signifie « pendant » et la période est close.
