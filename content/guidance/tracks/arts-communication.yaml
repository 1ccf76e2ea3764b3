title:
  fr: Arts, médias et communication
  en: Arts, media and communication
summary:
  fr: Tu apprends à informer et à émouvoir par le texte, l'image et le son, en école d'art, en école de journalisme ou à l'université.
  en: You learn to inform and move people through words, pictures and sound, at art school, journalism school or university.
after: BAC
kind: university
themes: [A, E, S]
suits:
  fr: Tu as des idées à montrer ou des histoires à raconter, et la critique t'aide à progresser.
  en: You have ideas to show or stories to tell, and criticism helps you improve.
entry:
  fr: Le Bac, dans la plupart des séries. Les écoles demandent souvent un concours, un entretien ou un dossier de créations.
  en: The Bac, in most streams. Schools often ask for an entrance exam, an interview or a portfolio.
length:
  fr: 2 à 5 ans
  en: 2 to 5 years
subjects:
  - fr: Écriture et enquête
    en: Writing and reporting
  - fr: Dessin et graphisme
    en: Drawing and graphic design
  - fr: Photo, vidéo et son
    en: Photography, video and sound
  - fr: Culture générale et droit des médias
    en: General knowledge and media law
steps:
  - fr: Créer un article, une affiche ou une courte vidéo sur mon quartier
    en: Make an article, a poster or a short video about my neighbourhood
  - fr: Proposer mon aide au journal du lycée ou à une radio locale
    en: Offer to help the school paper or a local radio station
  - fr: Sélectionner mes six meilleurs travaux dans un dossier
    en: Put my six best pieces in a portfolio
  - fr: Montrer ce dossier à un professionnel et l'améliorer
    en: Show the portfolio to a professional and improve it
  - fr: Comparer le matériel, les stages et les diplômes des écoles
    en: Compare schools on equipment, placements and qualifications
  - fr: Présenter les concours et préparer l'entretien
    en: Sit the entrance exams and prepare for the interview
ask:
  fr: Certaines écoles recrutent après le Bac, d'autres après une licence. Demande à leur scolarité le niveau requis et ce que le dossier doit contenir.
  en: Some schools admit after the Bac, others after a degree. Ask their admissions office what level is needed and what a portfolio should hold.
keywords:
  fr: journalisme, communication, com, beaux-arts, design, cinéma, musique, télé, radio
  en: journalism, communication, fine art, design, film, music, TV, radio
