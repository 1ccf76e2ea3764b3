- id: besoin-de-reference
  prompt: Dans un devoir, quels éléments exigent une référence ?
  options:
    - right: Un chiffre tiré d'un rapport
    - right: La thèse d'un auteur, reformulée
    - wrong: Le fait que Dakar se trouve au Sénégal
    - right: Une carte trouvée sur Internet
    - wrong: L'annonce de votre propre plan
  explanation: >-
    Chiffres, idées et images empruntés se référencent, même reformulés ou gratuits. Un fait connu de tous et votre propre plan n'en ont pas besoin.
- id: type-de-source
  prompt: Vous étudiez les indépendances africaines de 1960. Quel document est une source primaire ?
  options:
    - wrong: Un manuel d'histoire publié en 2010
    - wrong: Une notice d'encyclopédie de 2020
    - right: Un discours officiel prononcé en 1960
    - wrong: Une thèse d'histoire soutenue en 1995
  explanation: >-
    Le discours est un document produit par les acteurs de l'événement. Une thèse, même excellente, l'analyse après coup : c'est ici une source secondaire.
- id: indice-fiabilite
  prompt: Quel indice plaide le plus pour la fiabilité d'une enquête trouvée en ligne ?
  options:
    - right: Sa méthode et ses données sont décrites
    - wrong: Elle arrive en tête du moteur de recherche
    - wrong: Elle a été partagée des milliers de fois
    - wrong: Sa mise en page paraît professionnelle
  explanation: >-
    Une méthode décrite permet de contrôler les résultats. Le rang dans un moteur et les partages mesurent la visibilité, pas l'exactitude.
- id: phrase-recopiee
  prompt: Yao recopie une phrase d'un livre dans son devoir. Le livre figure dans sa bibliographie. Que doit-il ajouter dans le texte ?
  options:
    - wrong: Rien, la bibliographie étant suffisante
    - wrong: Le nom de l'auteur, sans guillemets
    - wrong: Des guillemets, sans autre indication
    - right: Des guillemets et la référence précise
  explanation: >-
    Le lecteur doit voir quels mots sont empruntés et d'où ils viennent. La bibliographie seule ne lui dit pas que cette phrase est celle d'un autre.
- id: reference-introuvable
  prompt: Un assistant d'intelligence artificielle vous propose un article que ni vous ni la bibliothécaire ne retrouvez. Que faites-vous ?
  options:
    - wrong: Vous le citez sans numéro de page
    - right: Vous cherchez une autre source
    - wrong: Vous le mettez en bibliographie
  explanation: >-
    Cet article n'existe peut-être pas. Une référence sert à vérifier une affirmation : appuyez-vous sur un document que vous avez réellement consulté.
