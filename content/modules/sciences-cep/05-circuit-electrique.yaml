- id: source-courant
  prompt: Dans une torche, quel élément fournit le courant ?
  options:
    - right: La pile
    - wrong: L'interrupteur
    - wrong: Le fil
    - wrong: La lampe
  explanation: La pile fournit le courant. Le fil le conduit et la lampe l'utilise pour éclairer.

- id: ouvrir-circuit
  prompt: Une lampe brille grâce à une pile. Que se passe-t-il si on ouvre le circuit ?
  options:
    - wrong: Elle brille plus fort.
    - right: Elle s'éteint.
    - wrong: Elle brille comme avant.
  explanation: Ouvrir le circuit, c'est couper la boucle. Le courant ne circule plus et la lampe s'éteint.

- id: branchement-lampe
  prompt: À quoi faut-il relier une petite lampe pour qu'elle brille ?
  options:
    - wrong: À la seule borne moins
    - wrong: À la seule borne plus
    - right: Aux deux bornes de la pile
  explanation: >-
    Le courant sort par une borne, traverse la lampe et revient par l'autre. Avec une seule borne, il n'y a pas de
    boucle.

- id: cable-tombe
  prompt: Après un orage, tu vois un câble électrique à terre. Que fais-tu ?
  options:
    - wrong: Je le soulève par sa gaine en plastique.
    - wrong: Je le pousse avec une branche verte.
    - right: Je m'éloigne et j'avertis un adulte.
  explanation: >-
    Un câble tombé peut tuer, même à travers une branche ou une gaine abîmée. Il faut rester loin et donner l'alerte.

- id: objets-conducteurs
  prompt: Quels objets laissent passer le courant d'une pile ?
  options:
    - wrong: Une bille de verre
    - wrong: Une règle en plastique
    - right: Une cuillère en aluminium
    - right: Un fil de cuivre
  explanation: >-
    Le cuivre et l'aluminium sont des métaux, donc des conducteurs. Le plastique et le verre sont des isolants.
