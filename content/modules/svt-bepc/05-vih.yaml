- id: cible-du-virus
  prompt: Quelles cellules le VIH détruit-il principalement ?
  options:
    - right: Les lymphocytes T4
    - wrong: Les globules rouges
    - wrong: Les cellules du foie
    - wrong: Les cellules de la peau
  explanation: >-
    Le VIH s'attaque aux lymphocytes T4, qui organisent les défenses. C'est le parasite du paludisme qui détruit les globules rouges.
- id: situations-a-risque
  prompt: Quelles situations peuvent transmettre le VIH ?
  options:
    - right: Réutiliser une seringue souillée
    - wrong: Être piqué par un moustique
    - wrong: Boire dans le même gobelet
    - right: Recevoir du sang non testé
  explanation: >-
    Le sang infecté transmet le virus. La salive ne le transmet pas, et le VIH ne se multiplie pas chez le moustique.
- id: connaitre-son-statut
  prompt: Comment une personne peut-elle savoir si elle porte le VIH ?
  options:
    - wrong: En surveillant chaque mois son poids
    - wrong: En faisant établir son groupe sanguin
    - right: En faisant un test de dépistage
    - wrong: En prenant sa température
  explanation: >-
    L'infection peut rester des années sans fièvre ni amaigrissement. Seul un test qui recherche le virus ou ses anticorps répond à la question.
- id: effet-du-traitement
  prompt: Quel est l'effet des antirétroviraux sur le VIH ?
  options:
    - wrong: Ils l'éliminent définitivement.
    - right: Ils bloquent sa multiplication.
    - wrong: Ils vaccinent le corps contre lui.
    - wrong: Ils calment seulement la fièvre.
  explanation: >-
    Ils empêchent le virus de se multiplier, ce qui préserve les défenses. Le virus reste caché dans le corps : il ne faut donc pas arrêter le traitement.
- id: maladie-opportuniste
  prompt: Qu'est-ce qu'une maladie opportuniste ?
  options:
    - wrong: Une maladie héritée des deux parents
    - wrong: Une maladie qui revient à chaque saison des pluies
    - wrong: Une maladie provoquée par un médicament
    - right: Une maladie qui profite de défenses affaiblies
  explanation: >-
    Des microbes normalement tenus en échec se développent quand les lymphocytes T4 manquent. Ces maladies marquent le stade sida.
