- id: activites-rappel
  prompt: Quelles activités relèvent du rappel actif ?
  options:
    - right: Refaire un schéma de mémoire
    - wrong: Surligner les phrases du polycopié
    - right: Traiter un ancien sujet sans notes
    - wrong: Réécouter l'enregistrement du cours
  explanation: >-
    Il y a rappel actif quand vous produisez la réponse sans l'avoir devant vous. Surligner ou réécouter vous présente l'information sans vous obliger à la retrouver.
- id: repartir-revisions
  prompt: Vous avez quatre heures pour apprendre un chapitre qui servira toute l'année. Quelle répartition favorise le souvenir durable ?
  options:
    - wrong: Quatre heures de suite, juste après le cours
    - wrong: Deux heures le matin, deux le même soir
    - right: Quatre fois une heure, sur trois semaines
  explanation: >-
    Espacer les séances oblige à retrouver ce qui commence à s'effacer. Une seule longue séance donne une impression de maîtrise, mais l'oubli est ensuite plus rapide.
- id: carte-manquee
  prompt: Dans le système de Leitner, vous échouez sur une carte revue chaque semaine. Qu'en faites-vous ?
  options:
    - wrong: Vous la sortez du jeu de cartes
    - right: Vous la revoyez désormais plus souvent
    - wrong: Vous la gardez au même rythme
    - wrong: Vous la revoyez dans un mois
  explanation: >-
    L'échec montre que l'intervalle était trop long : la carte revient dans le premier paquet. On n'allonge l'intervalle qu'après une réussite.
- id: choisir-la-formule
  prompt: Moussa réussit les exercices classés par chapitre, mais ne sait pas quelle formule choisir à l'examen. Quel entraînement vise cette difficulté ?
  options:
    - right: Mélanger des exercices de plusieurs chapitres
    - wrong: Enchaîner vingt exercices d'un même chapitre
    - wrong: Recopier dix fois les formules de chaque chapitre
    - wrong: Relire les corrigés dans l'ordre des chapitres
  explanation: >-
    L'alternance oblige à reconnaître le type de problème. Dans une série d'un même chapitre, la formule est connue d'avance : le choix n'est jamais travaillé.
- id: cours-familier
  prompt: Après quatre relectures, un cours vous paraît très familier. Que pouvez-vous en conclure avec certitude ?
  options:
    - wrong: Que vous saurez le restituer sans notes
    - wrong: Que vous saurez l'appliquer à un cas
    - wrong: Que vous le retiendrez plusieurs mois
    - right: Que vous le reconnaissez en le lisant
  explanation: >-
    La familiarité prouve seulement la reconnaissance. Pour savoir si vous pouvez restituer le cours, il faut le fermer et essayer.
