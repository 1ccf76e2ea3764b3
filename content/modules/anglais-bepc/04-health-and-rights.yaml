- id: apres-should
  prompt: >-
    Complète : *Kofi has a toothache. He should ___ a dentist.*
  options:
    - wrong: to see
    - wrong: sees
    - wrong: seeing
    - right: see
  explanation: >-
    Après *should*, le verbe reste à la base verbale : pas de *to*, et pas de s, même avec *he*.
- id: eau-dangereuse
  prompt: >-
    Complète pour interdire : *You ___ drink this water. It is dangerous.*
  options:
    - right: mustn't
    - wrong: don't have to
    - wrong: don't must
    - wrong: needn't
  explanation: >-
    *Mustn't* exprime l'interdiction. *Don't have to* et *needn't* diraient seulement que boire cette eau n'est pas obligatoire.
- id: obligation-passee
  prompt: >-
    Complète : *Last week, Ama was ill and she ___ stay in bed.*
  options:
    - wrong: musted
    - wrong: has to
    - right: had to
    - wrong: must to
  explanation: >-
    *Must* ne prend pas de terminaison. Pour une obligation passée, on emploie le prétérit de *have to* : *had to*.
- id: phrases-sur-les-droits
  prompt: Quelles phrases sont correctes en anglais ?
  options:
    - wrong: Every child cans learn to read.
    - right: Children have the right to play.
    - right: Parents must protect children.
    - wrong: Pupils must to respect others.
  explanation: >-
    *Have the right* est suivi de *to*, mais pas *must*. Et un modal ne prend jamais de s : *every child can learn*.
- id: dire-ou-on-a-mal
  prompt: Comment dit-on « J'ai mal à la tête » ?
  options:
    - wrong: I have a toothache.
    - right: I have a headache.
    - wrong: I have a stomach ache.
    - wrong: I have a backache.
  explanation: >-
    On ajoute *ache*, la douleur, à la partie du corps : *head* est la tête, *tooth* la dent, *stomach* l'estomac et *back* le dos.
