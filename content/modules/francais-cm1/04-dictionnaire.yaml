- id: premier-mot
  prompt: Lequel de ces mots vient en premier dans le dictionnaire ?
  options:
    - wrong: marmite
    - wrong: manioc
    - right: mangue
    - wrong: marché
  explanation: >-
    Les mots en « man » viennent avant les mots en « mar ». À la quatrième lettre, le g de mangue vient avant le i de manioc.
- id: mots-reperes
  prompt: Les mots-repères d'une page sont « pagne » et « panier ». Quels mots se trouvent sur cette page ?
  options:
    - wrong: papaye
    - right: palmier
    - right: paille
    - wrong: pagaie
  explanation: >-
    « Pai » et « pal » se rangent entre « pag » et « pan ». Pagaie vient avant pagne, car a vient avant n. Papaye vient après panier.
- id: chercher-un-verbe
  prompt: Tu lis « Les enfants cueillaient des goyaves ». Quel mot cherches-tu dans le dictionnaire pour comprendre le verbe ?
  options:
    - right: cueillir
    - wrong: cueillaient
    - wrong: cueiller
  explanation: >-
    Les verbes sont rangés à l'infinitif. Pour le trouver, dis « il faut… » : il faut cueillir.
- id: abreviation
  prompt: Dans le dictionnaire, tu lis « savane, n. f. ». Que veut dire « n. f. » ?
  options:
    - wrong: nom français
    - right: nom féminin
    - wrong: nom familier
    - wrong: nom de famille
  explanation: >-
    L'abréviation donne la nature et le genre du mot. Savane est un nom féminin : on dit « une savane ».
- id: sens-de-carte
  prompt: Quel est le sens de « carte » dans « Le maître montre le fleuve Niger sur la carte » ?
  options:
    - wrong: petit carton pour jouer
    - wrong: liste des plats à manger
    - wrong: papier d'identité
    - right: dessin qui montre une région
  explanation: >-
    Le mot « carte » a tous ces sens. Ce sont les autres mots de la phrase qui aident à choisir : on montre un fleuve sur une carte de géographie.
