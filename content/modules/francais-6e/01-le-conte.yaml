- id: etape-tambour
  prompt: >-
    « Le village vivait en paix. Mais une nuit, le tambour sacré disparut. » À quelle étape du conte correspond la seconde phrase ?
  options:
    - wrong: à la situation initiale
    - right: à l'élément perturbateur
    - wrong: au dénouement du récit
    - wrong: à la situation finale
  explanation: >-
    « Mais une nuit » annonce l'événement qui rompt le calme et lance l'histoire. La situation initiale, c'est la vie paisible du village.
- id: role-du-calao
  prompt: Dans un conte, un calao montre au jeune héros le chemin qu'il cherchait. Quel est le rôle du calao ?
  options:
    - right: adjuvant
    - wrong: opposant
    - wrong: narrateur
  explanation: >-
    Celui qui aide le héros est un adjuvant. Un opposant lui ferait obstacle, et le narrateur est celui qui raconte.
- id: signes-du-merveilleux
  prompt: Quels éléments appartiennent au merveilleux ?
  options:
    - wrong: un roi qui possède cent bœufs
    - right: un baobab qui parle
    - wrong: un lion qui chasse la nuit
    - right: un pagne qui rend invisible
  explanation: >-
    Le merveilleux est ce qui ne peut pas exister dans la réalité. Un roi très riche peut étonner, mais il n'a rien de magique.
- id: phrase-de-fin
  prompt: Quelle phrase convient à la situation finale d'un conte ?
  options:
    - wrong: Il était une fois un pauvre pêcheur.
    - wrong: Soudain, un crocodile surgit de l'eau.
    - wrong: Il se mit alors en route vers le fleuve.
    - right: Désormais, tous vécurent en paix.
  explanation: >-
    « Désormais » annonce un calme qui va durer. « Il était une fois » présente aussi un état, mais c'est celui du début.
- id: sens-de-peripeties
  prompt: Dans un conte, que sont les péripéties ?
  options:
    - wrong: les leçons à retenir
    - wrong: les formules du conteur
    - right: les épreuves du héros
    - wrong: les ennemis du héros
  explanation: >-
    Les péripéties sont les aventures vécues entre l'arrivée du problème et sa solution. Les ennemis s'appellent les opposants.
