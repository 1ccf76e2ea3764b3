- id: longueur-admise
  prompt: Tu dois résumer un texte de 600 mots au quart, avec une marge de 10 %. Quelle est la fourchette admise ?
  options:
    - wrong: De 140 à 160 mots
    - wrong: De 90 à 210 mots
    - wrong: De 180 à 220 mots
    - right: De 135 à 165 mots
  explanation: >-
    Le quart de 600 est 150. La marge se calcule sur 150 : elle est de 15 mots, et non de 10 ni de 60.
- id: a-conserver
  prompt: Que faut-il conserver dans un résumé de texte ?
  options:
    - right: L'ordre des idées
    - right: Les liens logiques
    - wrong: Tous les exemples
    - wrong: Les phrases de l'auteur
  explanation: >-
    Le résumé garde le raisonnement. Les phrases sont reformulées et les exemples purement illustratifs disparaissent.
- id: terme-generique
  prompt: Quel terme remplace le plus précisément « le mil, le sorgho, le maïs et le riz » dans un résumé ?
  options:
    - wrong: Les tubercules
    - right: Les céréales
    - wrong: Les produits
    - wrong: Les légumes
  explanation: >-
    « Céréales » englobe les quatre plantes. « Produits » est si vague qu'il ferait perdre l'information.
- id: lien-implicite
  prompt: Quel connecteur rend le lien entre « La route est coupée » et « Les récoltes n'arrivent plus au marché », dans cet ordre ?
  options:
    - right: Par conséquent
    - wrong: Pourtant
    - wrong: Au contraire
    - wrong: Parce que
  explanation: >-
    Le second fait résulte du premier. « Parce que » renverserait le raisonnement en faisant de la conséquence une cause.
- id: place-opinion
  prompt: Dans l'épreuve de résumé suivi de discussion, où exprimes-tu ton opinion ?
  options:
    - wrong: Au début du résumé
    - wrong: À la fin du résumé
    - right: Dans la discussion
    - wrong: Dans les deux parties
  explanation: >-
    Le résumé reste fidèle à l'auteur jusqu'à sa dernière ligne. La discussion accueille ton jugement, s'il est argumenté.
