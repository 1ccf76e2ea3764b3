- id: type-de-raisonnement
  prompt: >-
    « Tout enfant a droit à l'instruction. Or Aminata est une enfant. Elle a donc droit à l'instruction. » Quel est ce raisonnement ?
  options:
    - wrong: une induction
    - wrong: une concession
    - right: une déduction
    - wrong: une analogie
  explanation: >-
    On part d'un principe général pour l'appliquer à une personne. L'induction ferait le chemin inverse, des cas vers la règle.
- id: these-apres-concession
  prompt: >-
    « Il est vrai que la ville offre des emplois. Pourtant, on vit mieux au village. » Quelle thèse l'auteur défend-il ?
  options:
    - right: La vie au village est préférable.
    - wrong: Il faut aller travailler en ville.
    - wrong: La ville n'offre aucun emploi.
    - wrong: Les deux modes de vie se valent.
  explanation: >-
    La première phrase est une concession faite à l'adversaire. La position de l'auteur vient après « pourtant ».
- id: moyens-de-persuader
  prompt: Quels procédés visent d'abord à persuader plutôt qu'à convaincre ?
  options:
    - wrong: une définition rigoureuse
    - right: une apostrophe indignée
    - wrong: une déduction logique
    - right: une image effrayante
  explanation: >-
    L'indignation et la peur agissent sur les sentiments. La définition et la déduction s'adressent à la raison.
- id: argumentation-indirecte
  prompt: Quel genre relève de l'argumentation indirecte ?
  options:
    - wrong: l'essai
    - right: la fable
    - wrong: l'éditorial
    - wrong: la lettre ouverte
  explanation: >-
    La fable fait passer sa leçon par une histoire inventée. Dans les trois autres genres, l'auteur expose ses idées en son nom.
- id: faille-du-raisonnement
  prompt: >-
    « Mon voisin s'est enrichi sans diplôme. Les études ne servent donc à personne. » Quelle est la faiblesse de ce raisonnement ?
  options:
    - wrong: Il attaque la personne de l'adversaire.
    - wrong: Il ne s'appuie sur aucun exemple.
    - wrong: Il ne formule aucune conclusion.
    - right: Il tire une règle générale d'un cas unique.
  explanation: >-
    C'est une généralisation hâtive. Il y a bien un exemple et une conclusion, mais un cas isolé ne dit rien de tous les autres.
