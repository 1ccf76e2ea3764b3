- id: instituteur
  title:
    fr: Instituteur, institutrice
    en: Primary school teacher
  summary:
    fr: Tu apprends aux enfants à lire, à écrire, à compter et à vivre ensemble.
    en: You teach children to read, write, count and get along together.
  tasks:
    - fr: Préparer les leçons de toutes les matières
      en: Plan lessons in every subject
    - fr: Faire participer toute la classe, même nombreuse
      en: Get the whole class involved, however large
    - fr: Corriger les cahiers et rencontrer les parents
      en: Mark books and meet parents
  qualities:
    fr: De la patience, de l'inventivité et une autorité calme.
    en: Patience, inventiveness and calm authority.
  start:
    fr: Entre dans une école de formation des maîtres, avec le Bac ou parfois le BEPC. Le premier poste peut être loin de chez toi.
    en: Enter a teacher training college, with the Bac or sometimes the BEPC. Your first post may be far from home.
  selfEmployed: false
  tracks: [enseignement, lycee-litteraire]
  keywords:
    fr: maître, maîtresse, enseignant, école primaire, instit, enfants
    en: teacher, schoolteacher, primary school, classroom, children

- id: professeur
  title:
    fr: Professeur, professeure de collège ou de lycée
    en: Secondary school teacher
  summary:
    fr: Tu fais découvrir ta matière à des adolescents et tu les prépares au BEPC ou au Bac.
    en: You open up your subject to teenagers and prepare them for the BEPC or the Bac.
  tasks:
    - fr: Construire des cours et des exercices
      en: Design lessons and exercises
    - fr: Expliquer, questionner et aider ceux qui décrochent
      en: Explain, question and help those falling behind
    - fr: Noter les devoirs et siéger au conseil de classe
      en: Mark work and attend class councils
  qualities:
    fr: La passion d'une matière, de la clarté et le sens de l'équité.
    en: Passion for a subject, clarity and fairness.
  start:
    fr: Passe par une école normale supérieure, ou par une licence suivie d'une formation pédagogique. Enseigner à l'université demande en général un doctorat.
    en: Go through a higher teacher training college, or a degree followed by teacher training. University teaching usually needs a doctorate.
  selfEmployed: false
  tracks: [enseignement, lycee-litteraire, lycee-scientifique]
  keywords:
    fr: prof, enseignant, collège, lycée, cours, prof de maths, prof d'anglais, EPS, sport
    en: teacher, high school, tutor, lecturer, maths teacher, English teacher, PE, sport

- id: educateur-petite-enfance
  title:
    fr: Éducateur, éducatrice de la petite enfance
    en: Early years educator
  summary:
    fr: Par le jeu, les chants et les histoires, tu aides les tout-petits à parler et à grandir.
    en: Through play, songs and stories, you help very young children to talk and grow.
  tasks:
    - fr: Animer des activités d'éveil
      en: Lead early learning activities
    - fr: Veiller aux repas, au repos et à la sécurité
      en: See to meals, rest and safety
    - fr: Parler des progrès de l'enfant avec sa famille
      en: Discuss each child's progress with the family
  qualities:
    fr: De l'énergie, de la tendresse et une vigilance constante.
    en: Energy, warmth and constant watchfulness.
  start:
    fr: Une formation d'auxiliaire permet de débuter en crèche. Le diplôme d'éducateur demande souvent le Bac, et ouvrir une garderie exige une autorisation.
    en: An assistant's course lets you start in a crèche. The educator's diploma often needs the Bac, and opening a nursery requires a permit.
  selfEmployed: true
  tracks: [aide-soins-enfance, enseignement]
  keywords:
    fr: maternelle, crèche, garderie, nounou, monitrice, préscolaire, enfants
    en: nursery, kindergarten, daycare, nanny, preschool, children

- id: formateur-technique
  title:
    fr: Formateur, formatrice technique
    en: Vocational trainer
  summary:
    fr: Tu transmets un métier que tu maîtrises à des jeunes ou à des adultes, en atelier comme en salle.
    en: You pass on a trade you have mastered to young people or adults, in the workshop and the classroom.
  tasks:
    - fr: Montrer les gestes et les faire répéter
      en: Demonstrate techniques and have learners repeat them
    - fr: Faire respecter la sécurité aux postes de travail
      en: Enforce safety at the workbench
    - fr: Suivre les stagiaires en entreprise
      en: Follow up trainees on placement
  qualities:
    fr: Une vraie maîtrise du métier et le plaisir de voir les autres réussir.
    en: Real mastery of the trade and pleasure in seeing others succeed.
  start:
    fr: Obtiens un diplôme technique, exerce quelques années, puis forme-toi à la pédagogie. Les établissements publics recrutent souvent sur concours.
    en: Earn a technical qualification, work for a few years, then train to teach. State schools often recruit by exam.
  selfEmployed: true
  tracks: [enseignement, bac-industriel, cap-batiment]
  keywords:
    fr: formateur, prof d'atelier, maître d'apprentissage, moniteur, formation professionnelle
    en: trainer, instructor, workshop teacher, vocational training

- id: conseiller-orientation
  title:
    fr: Conseiller, conseillère d'orientation
    en: Guidance counsellor
  summary:
    fr: Tu aides les élèves à mieux se connaître et à choisir une formation qui leur convient.
    en: You help pupils to know themselves better and choose a course that suits them.
  tasks:
    - fr: Recevoir les élèves et leurs parents
      en: Meet pupils and their parents
    - fr: Présenter les filières et les métiers dans les classes
      en: Present courses and careers to classes
    - fr: Chercher des solutions avec les jeunes en difficulté
      en: Look for solutions with young people who are struggling
  qualities:
    fr: Savoir écouter sans juger et tenir ses informations à jour.
    en: Listening without judging, and keeping your knowledge up to date.
  start:
    fr: Le parcours passe souvent par une licence en psychologie, en sociologie ou en éducation, puis par un concours et une formation spécialisée.
    en: The route is often a degree in psychology, sociology or education, then an entrance exam and specialist training.
  selfEmployed: false
  tracks: [enseignement, lycee-litteraire]
  keywords:
    fr: orientation, psychologue, psy, conseiller, aider les jeunes, assistant social
    en: careers adviser, counsellor, psychologist, helping young people, social worker
