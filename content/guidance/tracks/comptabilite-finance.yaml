title:
  fr: Comptabilité, banque et finance
  en: Accounting, banking and finance
summary:
  fr: Tu apprends à suivre l'argent d'une organisation, à mesurer un risque et à éclairer les décisions, du BTS au master.
  en: You learn to track an organisation's money, weigh up risk and inform decisions, from a BTS to a master's degree.
after: BAC
kind: university
themes: [C, E, I]
suits:
  fr: Tu as de la méthode, tu vérifies tes résultats et tu sais garder une information confidentielle.
  en: You are methodical, check your results and can keep information confidential.
entry:
  fr: Un Bac de gestion, économique ou scientifique de préférence. L'admission se fait sur dossier ou sur test.
  en: Preferably a business, economics or science Bac. Admission is by school record or test.
length:
  fr: 2 à 5 ans
  en: 2 to 5 years
subjects:
  - fr: Comptabilité
    en: Accounting
  - fr: Fiscalité et droit
    en: Tax and law
  - fr: Économie et statistiques
    en: Economics and statistics
  - fr: Banque et assurance
    en: Banking and insurance
steps:
  - fr: Établir le budget d'un mois pour ma famille ou un club
    en: Draw up a month's budget for my family or a club
  - fr: Refaire ce budget dans un tableur, avec des formules
    en: Redo that budget in a spreadsheet, using formulas
  - fr: Rencontrer une personne qui travaille en banque ou en cabinet comptable
    en: Meet someone who works in a bank or an accounting firm
  - fr: Décider entre un BTS et une licence d'économie-gestion
    en: Decide between a BTS and a degree in economics and management
  - fr: Envoyer mon dossier à des établissements reconnus
    en: Send my application to recognised schools
  - fr: Demander un stage dès la fin de la première année
    en: Ask for a placement at the end of my first year
ask:
  fr: "Les séries admises et l'organisation du BTS varient : vois la scolarité de l'établissement. Pour l'expertise comptable, plus longue, consulte l'Ordre de ton pays."
  en: "Accepted streams and BTS rules vary: ask the admissions office. For the longer route to chartered accountancy, ask your country's professional body."
keywords:
  fr: compta, banque, finance, gestion, économie, assurance, audit, argent, BTS
  en: accounts, bank, finance, management, economics, insurance, audit, money, BTS
