title:
  fr: Informatique et réseaux
  en: Computing and networks
summary:
  fr: En BTS, en licence ou en école, tu apprends à programmer, à relier des ordinateurs et à protéger et analyser des données.
  en: On a BTS, a degree or a specialist course, you learn to program, connect computers, and protect and analyse data.
after: BAC
kind: university
themes: [I, C, R]
suits:
  fr: Tu aimes les énigmes logiques, tu apprends volontiers par toi-même et tu cherches une erreur jusqu'à la trouver.
  en: You enjoy logic puzzles, like teaching yourself and hunt for a mistake until you find it.
entry:
  fr: Un Bac scientifique ou technique le plus souvent. Certaines écoles acceptent les autres séries après un test de logique.
  en: Usually a science or technical Bac. Some schools accept other streams after a logic test.
length:
  fr: 2 à 5 ans
  en: 2 to 5 years
subjects:
  - fr: Algorithmes et programmation
    en: Algorithms and programming
  - fr: Bases de données
    en: Databases
  - fr: Réseaux et sécurité
    en: Networks and security
  - fr: Mathématiques et anglais
    en: Mathematics and English
steps:
  - fr: Suivre une première leçon gratuite de programmation sur un téléphone
    en: Take a first free programming lesson on a phone
  - fr: "Trouver un accès régulier à un ordinateur : club, école ou bibliothèque"
    en: Find regular access to a computer at a club, school or library
  - fr: Créer un petit programme, comme un calcul de moyenne
    en: Write a small program, such as a marks calculator
  - fr: Comparer les heures de pratique et les stages de trois formations
    en: Compare practical hours and placements on three courses
  - fr: Postuler en BTS, en licence ou en école
    en: Apply for a BTS, a degree or a specialist school
  - fr: Garder mes projets pour les montrer lors d'une demande de stage
    en: Keep my projects to show when I ask for a placement
ask:
  fr: Un certificat privé n'équivaut pas toujours à un diplôme. Le ministère de l'Enseignement supérieur peut te dire quelles formations sont reconnues et quelles séries y entrent.
  en: A private certificate is not always equal to a diploma. The higher education ministry can tell you which courses are recognised and which streams they accept.
keywords:
  fr: informatique, ordinateur, ordi, coder, programmation, internet, cybersécurité, IA, télécom
  en: computing, computer, IT, coding, programming, internet, cybersecurity, AI, telecoms
