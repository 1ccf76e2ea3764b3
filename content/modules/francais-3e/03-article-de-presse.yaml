- id: sous-le-titre
  prompt: Comment s'appelle le court texte qui résume un article, juste sous son titre ?
  options:
    - wrong: La légende
    - wrong: La rubrique
    - wrong: L'intertitre
    - right: Le chapeau
  explanation: >-
    Le chapeau « coiffe » l'article et en donne l'essentiel. Une légende accompagne une image, et un intertitre sépare deux parties du corps.
- id: faits-verifiables
  prompt: Dans un article sur un nouveau pont, quelles phrases énoncent des faits vérifiables ?
  options:
    - right: Le pont mesure 120 mètres.
    - wrong: Le pont a une allure superbe.
    - wrong: La cérémonie était trop longue.
    - right: Les travaux ont duré deux ans.
  explanation: >-
    Une longueur et une durée peuvent être contrôlées. « Superbe » et « trop longue » dépendent du jugement de celui qui écrit.
- id: titre-nominal
  prompt: Quel titre est la nominalisation de « Le prix du riz a baissé » ?
  options:
    - wrong: Le riz coûte moins cher
    - right: Baisse du prix du riz
    - wrong: Le prix du riz baisse
    - wrong: Baissez le prix du riz
  explanation: >-
    Nominaliser, c'est transformer le verbe en nom : « a baissé » devient « baisse ». Dans « Le prix du riz baisse », ce mot reste un verbe conjugué.
- id: genre-avis
  prompt: Dans quel genre d'article un journal expose-t-il sa position sur l'actualité ?
  options:
    - right: L'éditorial
    - wrong: Le reportage
    - wrong: La brève
    - wrong: L'interview
  explanation: >-
    L'éditorial engage le journal. Une interview peut contenir des opinions, mais ce sont celles de la personne interrogée.
- id: question-sans-reponse
  prompt: >-
    « Des pêcheurs ont sauvé une tortue sur la plage de Kribi en coupant un filet. » À quelle question cette phrase ne répond-elle pas ?
  options:
    - wrong: Qui ?
    - wrong: Où ?
    - right: Quand ?
    - wrong: Comment ?
  explanation: >-
    Aucun moment n'est indiqué. On connaît les acteurs, le lieu et la manière, donnée par « en coupant un filet ».
