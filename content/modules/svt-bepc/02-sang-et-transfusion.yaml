- id: transport-dioxygene
  prompt: Quels éléments du sang transportent l'essentiel du dioxygène ?
  options:
    - wrong: Les leucocytes
    - wrong: Les plaquettes
    - wrong: Les anticorps
    - right: Les hématies
  explanation: >-
    Les hématies, ou globules rouges, contiennent l'hémoglobine qui fixe le dioxygène. Les leucocytes sont les globules blancs, chargés de la défense.
- id: lire-un-groupage
  prompt: Un sang s'agglutine avec le sérum anti-A et avec le sérum anti-B. Quel est son groupe ?
  options:
    - wrong: Groupe O
    - right: Groupe AB
    - wrong: Groupe A
    - wrong: Groupe B
  explanation: >-
    Chaque agglutination révèle un antigène : ces globules portent A et B. Un sang O ne réagirait avec aucun des deux sérums.
- id: donneurs-possibles
  prompt: À Rhésus compatible, de quels groupes un blessé du groupe B peut-il recevoir des globules rouges ?
  options:
    - right: Groupe O
    - wrong: Groupe A
    - right: Groupe B
    - wrong: Groupe AB
  explanation: >-
    Son plasma contient des anticorps anti-A. Il faut donc des globules sans antigène A : B ou O. Les globules AB portent cet antigène.
- id: saignement-prolonge
  prompt: Les petites coupures d'un patient saignent très longtemps. De quoi son sang manque-t-il probablement ?
  options:
    - right: De plaquettes
    - wrong: De leucocytes
    - wrong: De glucose
    - wrong: D'anticorps
  explanation: >-
    Les plaquettes forment un bouchon sur la plaie et participent à la coagulation. Un manque de leucocytes favoriserait plutôt les infections.
- id: origine-drepanocytose
  prompt: Comment la drépanocytose se transmet-elle ?
  options:
    - wrong: Par la piqûre d'un moustique
    - wrong: Par le contact avec un malade
    - right: Par les gènes des parents
    - wrong: Par une eau mal filtrée
  explanation: >-
    C'est une maladie héréditaire : elle ne s'attrape pas. Le paludisme touche lui aussi les globules rouges, mais il est transmis par un moustique.
