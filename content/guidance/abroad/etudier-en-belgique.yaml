title:
  fr: Étudier en Belgique
  en: Studying in Belgium
country: BE
summary:
  fr: En Belgique francophone, la licence s'appelle « bachelier ». Pour y entrer, il faut faire reconnaître ton Bac, obtenir une admission, puis un visa.
  en: In French-speaking Belgium, a first degree is called a “bachelier”. To start one you need your Bac recognised, an offer and then a visa.
steps:
  - title:
      fr: Choisir le type d'établissement
      en: Choose the kind of school
    detail:
      fr: Compare universités, hautes écoles et écoles supérieures des arts reconnues par la Fédération Wallonie-Bruxelles. Certaines filières ont un concours ou limitent les places des non-résidents.
      en: Compare the universities, university colleges and art schools recognised by the Wallonia-Brussels Federation. Some courses have an entrance exam or limit places for non-residents.
  - title:
      fr: Demander l'équivalence du Bac
      en: Apply to have your Bac recognised
    detail:
      fr: "Envoie ton dossier au Service des équivalences. Le délai et la forme des pièces sont stricts : lis les consignes avant même de passer le Bac."
      en: Send your file to the Equivalence Service. The deadline and the form of the papers are strict, so read the rules before you even sit the Bac.
  - title:
      fr: Demander l'admission
      en: Apply for admission
    detail:
      fr: Écris à chaque établissement sans attendre l'équivalence. Les candidatures hors Union européenne ferment souvent plus tôt que les autres.
      en: Contact each school without waiting for recognition. Applications from outside the European Union often close earlier than others.
  - title:
      fr: Prouver ton financement
      en: Prove your funding
    detail:
      fr: Demande à l'ambassade quelles preuves elle accepte, par exemple une bourse ou l'engagement d'un garant. Prévois des droits d'inscription supplémentaires.
      en: Ask the embassy what proof it accepts, such as a scholarship or a sponsor's undertaking. Allow for extra tuition charges.
  - title:
      fr: Demander le visa de long séjour
      en: Apply for the long-stay visa
    detail:
      fr: Dépose ta demande de visa D dès que tu as les pièces. Un questionnaire ou un entretien peut porter sur ton projet.
      en: Apply for the D visa as soon as you have the papers. You may face a questionnaire or interview about your plans.
  - title:
      fr: T'enregistrer à l'arrivée
      en: Register on arrival
    detail:
      fr: Présente-toi rapidement à la commune pour ton titre de séjour et termine ton inscription.
      en: Go promptly to the town hall for your residence card, and complete your enrolment.
documents:
  - fr: Passeport et acte de naissance
    en: Passport and birth certificate
  - fr: Diplôme du Bac et relevé de notes
    en: Bac diploma and transcript
  - fr: Décision d'équivalence ou preuve de la demande
    en: Recognition decision or proof that you applied
  - fr: Attestation d'admission
    en: Proof of admission
  - fr: Preuves de ressources et d'assurance maladie
    en: Proof of funds and health insurance
  - fr: Certificat médical et extrait de casier judiciaire
    en: Medical certificate and police record
caution:
  fr: "Certaines écoles privées délivrent des diplômes non reconnus. N'achète jamais une prise en charge à un inconnu : un faux garant peut te coûter ton séjour. Vérifie chaque année les montants et les dates."
  en: "Some private schools award unrecognised diplomas. Never buy a sponsorship from a stranger: a fake sponsor can cost you your right to stay. Check amounts and dates every year."
ask:
  fr: Le service des admissions de l'établissement, Wallonie-Bruxelles Campus et l'ambassade de Belgique compétente pour ton pays.
  en: The school's admissions office, Wallonie-Bruxelles Campus and the Belgian embassy that covers your country.
keywords:
  fr: Belgique, Bruxelles, Liège, Louvain, Europe, équivalence, haute école, visa, garant, étranger
  en: Belgium, Brussels, Liège, Louvain, Europe, equivalence, visa, sponsor, abroad, overseas
url: https://www.studyinbelgium.be/
