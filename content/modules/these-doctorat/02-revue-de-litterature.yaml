- id: requete-booleenne
  prompt: Vous cherchez des textes sur le Gabon qui emploient au moins l'un des mots « paludisme » et « malaria ». Quelle requête correspond exactement à ce besoin ?
  options:
    - wrong: (paludisme AND malaria) OR Gabon
    - wrong: (paludisme AND malaria) AND Gabon
    - wrong: (paludisme OR malaria) OR Gabon
    - right: (paludisme OR malaria) AND Gabon
  explanation: >-
    OR accepte l'un ou l'autre synonyme, et AND impose le pays. Relier les synonymes par AND écarterait les textes qui n'en emploient qu'un.
- id: phrase-de-synthese
  prompt: Quelle phrase fait une synthèse critique de la littérature ?
  options:
    - right: Les résultats divergent selon la façon de mesurer le revenu.
    - wrong: Un premier auteur étudie le Mali, un second étudie le Niger.
    - wrong: De très nombreux chercheurs ont déjà écrit sur cette question.
  explanation: >-
    Elle compare les travaux et rattache leur désaccord à la méthode. Juxtaposer des auteurs ne dit rien de ce qu'ils nous apprennent ensemble.
- id: recherche-tracable
  prompt: Que faut-il consigner pour qu'un autre chercheur puisse refaire votre recherche documentaire ?
  options:
    - right: Les bases interrogées
    - wrong: Le temps passé à lire
    - right: Les requêtes et leur date
    - right: Les critères d'inclusion
    - wrong: Le nom donné à chaque fichier
  explanation: >-
    Bases, requêtes, dates et critères déterminent les textes retenus. Votre temps de lecture et votre rangement ne changent pas le résultat de la recherche.
- id: travaux-posterieurs
  prompt: Vous tenez un article fondateur de 2005. Comment trouver les travaux qui l'ont discuté depuis ?
  options:
    - wrong: En parcourant sa bibliographie
    - wrong: En lisant son état de la question
    - right: En cherchant les textes qui le citent
    - wrong: En consultant ses annexes de méthode
  explanation: >-
    La recherche des textes citants avance dans le temps. La bibliographie de l'article renvoie, elle, aux travaux qui l'ont précédé.
- id: etudes-non-publiees
  prompt: Les études qui ne trouvent aucun bénéfice à une méthode restent souvent non publiées. Que risque une revue limitée aux articles parus ?
  options:
    - wrong: De sous-estimer le bénéfice de la méthode
    - right: De surestimer le bénéfice de la méthode
    - wrong: De perdre en précision, mais sans biais
  explanation: >-
    Les résultats favorables sont surreprésentés : c'est le biais de publication. Consulter les thèses et les rapports aide à le limiter.
