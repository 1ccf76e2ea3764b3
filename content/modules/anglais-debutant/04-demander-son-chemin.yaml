- id: suivre-indications
  prompt: Un passant te dit *Go straight on and turn left*. Que fais-tu ?
  options:
    - wrong: Je vais tout droit, puis à droite.
    - wrong: Je traverse, puis je vais à droite.
    - wrong: Je fais demi-tour, puis je vais à gauche.
    - right: Je vais tout droit, puis à gauche.
  explanation: >-
    *Straight on* signifie « tout droit » et *left* « à gauche ». Pour la droite, le passant aurait dit *right*.
- id: situer-pharmacie
  prompt: >-
    On te dit : *The pharmacy is behind the school.* Où est la pharmacie ?
  options:
    - right: Derrière l'école
    - wrong: Devant l'école
    - wrong: À côté de l'école
    - wrong: En face de l'école
  explanation: >-
    *Behind* veut dire « derrière ». « Devant » se dit *in front of*, « à côté de » *next to* et « en face de » *opposite*.
- id: il-y-a
  prompt: Comment dit-on « Il y a deux marchés » en anglais ?
  options:
    - wrong: They are two markets.
    - right: There are two markets.
    - wrong: There have two markets.
    - wrong: It is two markets.
  explanation: >-
    Devant un pluriel, « il y a » se dit *there are*. *They are* lui ressemble, mais signifie « ils sont ».
- id: trouver-banque
  prompt: Tu cherches une banque. Quelles questions t'aideront à la trouver ?
  options:
    - wrong: How old is the bank?
    - right: Where is the bank?
    - right: Is there a bank near here?
    - wrong: How much is the bank, please?
  explanation: >-
    *Where* demande un lieu et *is there* demande s'il y en a une. *How old* porte sur l'âge et *how much* sur le prix.
- id: interdire
  prompt: Comment dit-on « Ne traverse pas la route » en anglais ?
  options:
    - wrong: Not cross the road.
    - wrong: Doesn't cross the road.
    - right: Don't cross the road.
    - wrong: No cross the road.
  explanation: >-
    Pour interdire, on place *don't* devant le verbe. *Not* et *no* ne suffisent pas à former un impératif négatif.
