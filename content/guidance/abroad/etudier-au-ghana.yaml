title:
  fr: Étudier au Ghana
  en: Studying in Ghana
country: GH
summary:
  fr: Tu peux y apprendre l'anglais pendant quelques mois ou y préparer un diplôme entier, sans quitter l'Afrique de l'Ouest.
  en: You can spend a few months there learning English or take a whole degree, within West Africa.
steps:
  - title:
      fr: Évaluer ton anglais
      en: Assess your English
    detail:
      fr: Les cours et les examens sont en anglais. Demande si l'université exige un test ou propose une préparation pour les francophones.
      en: Classes and exams are in English. Ask whether the university requires a test or offers a preparatory course for French speakers.
  - title:
      fr: Contrôler l'accréditation
      en: Check accreditation
    detail:
      fr: Vérifie l'établissement et le programme auprès de la Ghana Tertiary Education Commission (GTEC). Une licence, ou bachelor, dure en général quatre ans.
      en: Check both the school and the programme with the Ghana Tertiary Education Commission (GTEC). A bachelor's degree usually takes four years.
  - title:
      fr: Faire traduire tes diplômes
      en: Have your diplomas translated
    detail:
      fr: Adresse-toi à un traducteur agréé. L'université peut aussi demander une évaluation de ton Bac par la GTEC.
      en: Use a certified translator. The university may also ask for GTEC to evaluate your Bac.
  - title:
      fr: Postuler comme étudiant international
      en: Apply as an international student
    detail:
      fr: Utilise le site de l'université. Demande le total des frais, la monnaie de paiement et les possibilités de logement.
      en: Use the university's own website. Ask for the total fees, the currency they are paid in and the housing options.
  - title:
      fr: Mettre ton séjour en règle
      en: Put your stay in order
    detail:
      fr: Entrer sans visa ne donne pas le droit de rester toute l'année. Fais-toi guider par l'université pour le permis de séjour et la carte d'identité d'étranger.
      en: Entering without a visa does not entitle you to stay all year. Ask the university to guide you through the residence permit and the non-citizen identity card.
documents:
  - fr: Passeport et photos d'identité
    en: Passport and identity photos
  - fr: Diplômes et relevés avec leur traduction anglaise
    en: Diplomas and transcripts with English translations
  - fr: Preuve de ton niveau d'anglais
    en: Proof of your level of English
  - fr: Lettre d'admission
    en: Admission letter
  - fr: Certificat de vaccination contre la fièvre jaune
    en: Yellow fever vaccination certificate
caution:
  fr: Un certificat de centre de langues n'est pas un diplôme universitaire. Ne pars pas sur une promesse d'études avec emploi contre de l'argent, même faite par un ami, et ne laisse ton passeport à aucun recruteur. Les frais et le taux de change évoluent.
  en: A language centre's certificate is not a university degree. Do not travel on a paid promise of study plus a job, even from a friend, and never leave your passport with a recruiter. Fees and exchange rates change.
ask:
  fr: Le bureau international de l'université et l'ambassade du Ghana. Demande aussi à ton ministère si le diplôme sera reconnu à ton retour.
  en: The university's international office and the Ghanaian embassy. Also ask your own ministry whether the degree will be recognised when you return.
keywords:
  fr: Ghana, Accra, Kumasi, Legon, anglais, bilingue, séjour linguistique, Afrique, étranger
  en: Ghana, Accra, Kumasi, Legon, English, bilingual, language course, Africa, abroad, overseas
url: https://gtec.edu.gh/
