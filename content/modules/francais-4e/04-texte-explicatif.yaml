- id: phrase-explicative
  prompt: Quelle phrase a sa place dans un texte explicatif ?
  options:
    - wrong: Je trouve la rouille vraiment affreuse.
    - wrong: Soudain, le vieux portail rouillé s'effondra.
    - wrong: Repeignez donc vite ce portail rouillé !
    - right: Le fer se couvre de rouille au contact de l'air humide.
  explanation: >-
    Cette phrase donne la cause d'un phénomène, sur un ton neutre. Les autres jugent, racontent ou ordonnent.
- id: choisir-le-connecteur
  prompt: >-
    Complète : « Les moustiques pondent dans l'eau stagnante ; ___ ils sont plus nombreux à la saison des pluies. »
  options:
    - right: c'est pourquoi
    - wrong: c'est parce qu'
    - wrong: malgré cela,
  explanation: >-
    Leur grand nombre est la conséquence du premier fait : on emploie « c'est pourquoi ». « C'est parce que » en ferait la cause.
- id: marques-explicatives
  prompt: Quelles sont les marques habituelles d'un texte explicatif ?
  options:
    - wrong: des jugements personnels
    - right: un vocabulaire précis
    - right: des connecteurs logiques
    - wrong: des phrases exclamatives
  explanation: >-
    Pour faire comprendre, l'auteur nomme exactement les choses et relie les faits. Jugements et exclamations feraient perdre au texte sa neutralité.
- id: valeur-du-present
  prompt: Qu'exprime le présent dans « Les plantes vertes ont besoin de lumière » ?
  options:
    - wrong: un futur très proche
    - right: une vérité générale
    - wrong: un passé récent
  explanation: >-
    Le fait est vrai en tout temps, pas seulement au moment où l'on parle : c'est le présent de vérité générale.
- id: role-c-est-a-dire
  prompt: Dans « Le zébu est herbivore, c'est-à-dire qu'il se nourrit de plantes », qu'introduit « c'est-à-dire » ?
  options:
    - wrong: une conséquence
    - wrong: une opposition
    - right: une définition
    - wrong: une opinion
  explanation: >-
    La seconde partie redit « herbivore » avec des mots simples. Elle n'ajoute pas un fait nouveau, comme le ferait une conséquence.
