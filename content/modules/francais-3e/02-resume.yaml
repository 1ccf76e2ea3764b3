- id: regles-du-resume
  prompt: Que doit-on faire dans un résumé de texte ?
  options:
    - right: Suivre l'ordre des idées
    - wrong: Donner son avis à la fin
    - right: Employer ses propres mots
    - wrong: Conserver tous les exemples
  explanation: >-
    Le résumé reformule la pensée de l'auteur dans le même ordre. Les exemples illustratifs disparaissent, et ton avis n'y a pas sa place.
- id: terme-generique
  prompt: Dans un résumé, quelle expression remplace le mieux « les houes, les machettes, les râteaux et les faucilles » ?
  options:
    - wrong: Les machines agricoles
    - right: Les outils agricoles
    - wrong: Les produits agricoles
    - wrong: Les travaux agricoles
  explanation: >-
    Un terme générique nomme la catégorie exacte des objets énumérés. Ils se manient à la main : ce sont des outils, pas des machines.
- id: longueur-permise
  prompt: Tu dois résumer au quart un texte de 320 mots, avec une marge de 10 %. Quelle longueur convient ?
  options:
    - wrong: 32 mots
    - wrong: 70 mots
    - wrong: 107 mots
    - right: 85 mots
  explanation: >-
    Le quart de 320 est 80. La marge vaut 10 % de 80, soit 8 mots, et non 10 mots. Il faut donc écrire entre 72 et 88 mots.
- id: resume-fidele
  prompt: >-
    Quel résumé est fidèle à cette phrase ? « Comme il n'a presque pas plu, le mil, le sorgho et le maïs ont très peu donné. »
  options:
    - right: La sécheresse a fait chuter les récoltes.
    - wrong: Les pluies ont abîmé les céréales.
    - wrong: Les paysans auraient dû irriguer.
    - wrong: Le mil a bien résisté à la sécheresse.
  explanation: >-
    Il faut garder la cause, le manque de pluie, et sa conséquence. Dire que les paysans auraient dû irriguer ajoute un avis absent de la phrase.
- id: reduire-une-relative
  prompt: Quel adjectif permet de raccourcir « une écriture que l'on ne peut pas déchiffrer » ?
  options:
    - wrong: Invisible
    - wrong: Illettrée
    - right: Illisible
    - wrong: Inaudible
  explanation: >-
    « Illisible » signifie « que l'on ne peut pas lire ». « Illettrée » se dit d'une personne qui ne maîtrise pas la lecture.
