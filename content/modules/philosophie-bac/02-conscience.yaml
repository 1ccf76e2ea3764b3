- id: premiere-certitude
  prompt: Quelle est la première certitude qui résiste au doute de Descartes ?
  options:
    - wrong: Mes sens sont fiables
    - right: J'existe comme être pensant
    - wrong: Le monde extérieur existe bien
    - wrong: Je possède un corps
  explanation: >-
    Même si je me trompe, je pense, donc j'existe. Mon corps et le monde pourraient encore, à ce stade, n'être qu'un rêve.
- id: signes-inconscient
  prompt: Quels phénomènes Freud interprète-t-il comme des retours de désirs refoulés ?
  options:
    - right: Les rêves
    - wrong: Les réflexes
    - right: Les lapsus
    - wrong: Les mirages
  explanation: >-
    Rêves et lapsus auraient un sens caché. Un réflexe est involontaire, mais il s'explique par les nerfs, sans désir refoulé.
- id: instance-interdits
  prompt: Chez Freud, quelle instance représente les interdits intériorisés ?
  options:
    - wrong: Le ça
    - wrong: Le moi
    - right: Le surmoi
  explanation: >-
    Le surmoi se forme par l'éducation et juge le moi. Le ça, au contraire, ignore tout interdit.
- id: excuse-caractere
  prompt: Comment Sartre nommerait-il l'attitude de celui qui se répète « Je suis né paresseux, je n'y peux rien » ?
  options:
    - wrong: Le refoulement
    - wrong: Le doute méthodique
    - wrong: L'acte manqué
    - right: La mauvaise foi
  explanation: >-
    Il se traite comme une chose pour ne pas assumer ses choix. Le refoulement est un concept de Freud, que Sartre critique.
- id: remords
  prompt: Awa juge qu'elle a mal agi en mentant et s'en veut. Quelle faculté exerce-t-elle ?
  options:
    - right: Sa conscience morale
    - wrong: Sa perception sensible
    - wrong: Son instinct de survie
    - wrong: Son jugement de goût
  explanation: >-
    Awa ne se contente pas de savoir ce qu'elle a fait : elle l'évalue selon le bien et le mal. Le jugement de goût porte sur le beau.
