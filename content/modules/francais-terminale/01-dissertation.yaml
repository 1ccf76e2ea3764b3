- id: plan-discutez
  prompt: Quel plan convient au sujet « Le poète doit être la voix de son peuple. Discutez » ?
  options:
    - wrong: Un plan chronologique
    - right: Un plan dialectique
    - wrong: Un plan comparatif
    - wrong: Un plan descriptif
  explanation: >-
    « Discutez » demande d'examiner la thèse, puis ses limites. Dérouler l'histoire de la poésie ne serait pas une discussion.
- id: contenu-introduction
  prompt: Que doit contenir l'introduction d'une dissertation ?
  options:
    - right: La problématique
    - wrong: L'analyse des exemples
    - right: L'annonce du plan
    - wrong: Le résumé des œuvres
  explanation: >-
    L'introduction pose la question et indique le chemin. Les œuvres sont analysées dans le développement, au service des arguments.
- id: choisir-problematique
  prompt: Quelle problématique convient au sujet « Le théâtre n'est fait que pour faire rire » ?
  options:
    - wrong: Quand le théâtre est-il apparu ?
    - wrong: Pourquoi les hommes aiment-ils tant rire ?
    - wrong: Le théâtre vaut-il le roman ?
    - right: Amuser est-il le seul but du théâtre ?
  explanation: >-
    La problématique interroge la restriction « ne… que ». Une question sur le rire en général perd de vue le théâtre et mène au hors-sujet.
- id: reperer-argument
  prompt: Laquelle de ces phrases est un argument, et non un exemple ?
  options:
    - right: La littérature conserve la mémoire des peuples.
    - wrong: Niane raconte la victoire de Soundjata à Kirina.
    - wrong: Camara Laye décrit la forge de son père.
    - wrong: Birago Diop met par écrit des contes wolofs.
  explanation: >-
    Un argument est une idée générale. Les phrases qui nomment un auteur précis sont des exemples capables de l'illustrer.
- id: role-transition
  prompt: À quoi sert une transition dans une dissertation ?
  options:
    - wrong: À placer un exemple oublié
    - wrong: À répéter la citation du sujet mot pour mot
    - right: À relier une partie à la suivante
    - wrong: À donner la réponse finale
  explanation: >-
    Elle rappelle l'acquis et montre pourquoi il faut aller plus loin. La réponse finale attend la conclusion.
