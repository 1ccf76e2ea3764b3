title:
  fr: Métiers de l'enseignement
  en: Teacher training
summary:
  fr: Tu approfondis tes connaissances et tu apprends à les transmettre, dans une école normale ou à l'université, avec des stages en classe.
  en: You deepen your knowledge and learn to pass it on, at a teacher training college or university, with classroom placements.
after: BAC
kind: university
themes: [S, A, I]
suits:
  fr: Tes camarades viennent te voir quand ils n'ont pas compris, et tu trouves une autre façon d'expliquer.
  en: Classmates come to you when they are stuck, and you find another way to explain.
entry:
  fr: Souvent un concours avec le Bac pour le primaire. Pour le secondaire, on entre après le Bac ou après une licence dans la matière.
  en: For primary teaching, often the Bac and an entrance exam. For secondary, you enter after the Bac or after a degree in your subject.
length:
  fr: 1 à 5 ans selon le niveau
  en: 1 to 5 years, by level taught
subjects:
  - fr: Matière à enseigner
    en: Your teaching subject
  - fr: Pédagogie
    en: Teaching methods
  - fr: Psychologie de l'enfant et de l'adolescent
    en: Child and adolescent psychology
  - fr: Stages en classe
    en: Teaching practice
steps:
  - fr: Aider un élève plus jeune à comprendre une leçon
    en: Help a younger pupil to understand a lesson
  - fr: Demander à un enseignant de me montrer comment il prépare un cours
    en: Ask a teacher to show me how they plan a lesson
  - fr: Choisir l'âge des élèves et la matière qui m'attirent
    en: Choose the age group and subject that appeal to me
  - fr: Me procurer les conditions et les anciens sujets du concours
    en: Get the entrance exam's conditions and past papers
  - fr: Travailler l'orthographe, la rédaction et la prise de parole
    en: Work on spelling, writing and public speaking
  - fr: Passer le concours ou m'inscrire en licence dans ma matière
    en: Sit the entrance exam or enrol for a degree in my subject
ask:
  fr: Certains pays forment des maîtres dès le BEPC, et le diplôme ne garantit pas toujours un poste public. Renseigne-toi à l'inspection de l'éducation.
  en: Some countries train primary teachers straight after the BEPC, and qualifying does not always guarantee a state post. Ask the local education inspectorate.
keywords:
  fr: prof, enseignant, maître, maîtresse, école normale, ENS, éducation, enseigner
  en: teacher, teaching, training college, ENS, education, school
