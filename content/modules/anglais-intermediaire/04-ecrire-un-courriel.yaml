- id: formule-attente
  prompt: >-
    Complète : *I look forward to ___ you.*
  options:
    - wrong: meet
    - wrong: met
    - wrong: be meeting
    - right: meeting
  explanation: >-
    Dans *look forward to*, le mot *to* est une préposition, suivie du verbe en -ing. Ce n'est pas le *to* de l'infinitif.
- id: question-indirecte
  prompt: >-
    Complète : *Could you tell me when ___?*
  options:
    - right: the bank opens
    - wrong: does the bank open
    - wrong: opens the bank
    - wrong: is the bank opening
  explanation: >-
    Après *Could you tell me*, on reprend l'ordre d'une affirmation. *Does* ne sert que dans la question directe, *When does the bank open?*
- id: traduire-actuellement
  prompt: Comment dit-on « Je travaille actuellement à Libreville » en anglais ?
  options:
    - wrong: I am actually working in Libreville.
    - right: I am currently working in Libreville.
    - wrong: I am eventually working in Libreville.
  explanation: >-
    « Actuellement » se dit *currently*. *Actually* veut dire « en fait » et *eventually* « finalement » : ce sont deux faux amis.
- id: demandes-formelles
  prompt: Quelles demandes sont à la fois correctes et polies dans un courriel formel en anglais ?
  options:
    - wrong: I want you to send the price list now.
    - right: Could you please send the price list?
    - wrong: Could you please to send the price list?
    - right: I would like to receive the price list.
  explanation: >-
    *Could you please* et *I would like* adoucissent la demande. *I want* sonne comme un ordre, et *could* se construit sans *to*.
- id: formule-finale
  prompt: Une lettre commence par *Dear Sir or Madam*. Quelle formule la termine dans l'usage britannique traditionnel ?
  options:
    - wrong: Yours sincerely
    - wrong: See you soon
    - right: Yours faithfully
    - wrong: Distinguished greetings
  explanation: >-
    Quand on ignore le nom du destinataire, on écrit *Yours faithfully*. *Yours sincerely* s'emploie quand on l'a appelé par son nom.
