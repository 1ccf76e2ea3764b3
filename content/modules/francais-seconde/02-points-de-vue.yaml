- id: homme-au-taxi
  prompt: >-
    « Un homme descendit du taxi. Il posa une valise, regarda sa montre et frappa deux coups. » Quelle est la focalisation ?
  options:
    - right: externe
    - wrong: interne
    - wrong: zéro
  explanation: >-
    Nous n'avons que des gestes, ceux qu'un passant pourrait voir. L'homme regarde sa montre, mais nous ignorons ce qu'il y lit et ce qu'il pense.
- id: bruit-dans-la-nuit
  prompt: >-
    « Dans le noir, Malick ne distinguait rien. Quel était ce frôlement ? Un serpent, peut-être. Il sentit sa gorge se serrer. » Quelle est la focalisation ?
  options:
    - wrong: externe
    - right: interne
    - wrong: zéro
  explanation: >-
    Nous partageons les sensations de Malick et son ignorance. Le récit est à la troisième personne, mais tout passe par sa conscience.
- id: indices-omniscience
  prompt: Quels indices signalent un narrateur omniscient ?
  options:
    - wrong: Il raconte l'histoire au passé simple.
    - right: Il révèle les pensées de tous.
    - wrong: Il rapporte des paroles entre guillemets.
    - right: Il dit ce que tous les personnages ignorent.
  explanation: >-
    Un narrateur omniscient en sait plus que n'importe quel personnage. Le passé simple et les dialogues se rencontrent avec tous les points de vue.
- id: qui-dit-je
  prompt: Une écrivaine publie un roman où un vieux pêcheur imaginaire raconte sa vie en disant « je ». Qui est le narrateur ?
  options:
    - wrong: l'écrivaine
    - wrong: un témoin anonyme
    - right: le pêcheur
  explanation: >-
    Le narrateur est la voix qui raconte : ici, un personnage inventé. L'écrivaine est l'auteure, et le « je » ne suffit pas à faire une autobiographie.
- id: choisir-un-regard
  prompt: Quel est l'effet le plus habituel de la focalisation interne ?
  options:
    - wrong: On connaît d'avance la fin du récit.
    - wrong: On observe le héros sans le comprendre.
    - wrong: On suit plusieurs scènes à la fois.
    - right: On partage les émotions et les doutes du héros.
  explanation: >-
    En voyant par les yeux d'un personnage, le lecteur se sent proche de lui. C'est la focalisation externe qui le tient à distance.
