- id: village-d-enfance
  prompt: >-
    « Ô mon village, comme mon cœur se souvient de tes doux matins ! » Quelle tonalité domine ?
  options:
    - wrong: épique
    - wrong: tragique
    - wrong: satirique
    - right: lyrique
  explanation: >-
    La première personne, l'apostrophe et le mot « cœur » expriment un sentiment intime, la nostalgie. Aucune fatalité ne rend la phrase tragique.
- id: parole-de-l-oracle
  prompt: >-
    « L'oracle a parlé. Que je fuie ou que je reste, je mourrai avant l'aube. » Quelle tonalité domine ?
  options:
    - right: tragique
    - wrong: épique
    - wrong: satirique
    - wrong: comique
  explanation: >-
    Le personnage sait qu'aucun choix ne le sauvera. Cette impuissance devant le destin définit le tragique.
- id: procedes-epiques
  prompt: Quels procédés sont caractéristiques de la tonalité épique ?
  options:
    - wrong: les jeux de mots
    - right: les hyperboles
    - right: les verbes d'action
    - wrong: les confidences intimes
    - right: les images grandioses
  explanation: >-
    L'épique enchaîne les actions et les amplifie par des hyperboles et des images pour susciter l'admiration. Les confidences relèvent du lyrique, et les jeux de mots du comique.
- id: directeur-devoue
  prompt: >-
    « Quel directeur dévoué ! Il passe au bureau une fois par mois, pour toucher son salaire. » Que cherche à faire l'auteur ?
  options:
    - wrong: faire admirer un modèle
    - wrong: faire plaindre un employé
    - right: dénoncer un abus
    - wrong: informer sans juger
  explanation: >-
    La seconde phrase dément l'éloge de la première : « dévoué » est ironique. Ridiculiser pour critiquer est le propre de la satire.
- id: emotion-du-pathetique
  prompt: Quelle émotion un texte pathétique cherche-t-il d'abord à provoquer ?
  options:
    - wrong: le mépris
    - right: la pitié
    - wrong: l'admiration
    - wrong: l'amusement
  explanation: >-
    Le pathétique fait partager une souffrance. Dans la langue familière, le mot veut parfois dire « lamentable », mais ce n'est pas son sens littéraire.
