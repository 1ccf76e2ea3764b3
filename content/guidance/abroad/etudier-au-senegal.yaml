title:
  fr: Étudier au Sénégal
  en: Studying in Senegal
country: SN
summary:
  fr: Universités publiques, écoles inter-États et instituts privés y accueillent des étudiants de toute la région, en français et dans le système LMD.
  en: State universities, inter-state schools and private institutes there take students from across the region, in French and within the LMD system.
steps:
  - title:
      fr: Comparer avec ton pays
      en: Compare with home
    detail:
      fr: Repère ce que la formation t'apporte de plus. Compte le voyage et le logement, qui pèse lourd à Dakar.
      en: Work out what the course adds to those at home. Count travel and housing, which is a heavy cost in Dakar.
  - title:
      fr: Vérifier le diplôme
      en: Check the diploma
    detail:
      fr: Demande si le programme lui-même est accrédité par l'ANAQ-Sup, l'autorité sénégalaise de la qualité, ou reconnu par le CAMES. Vérifie sur leurs listes.
      en: Ask whether the programme itself is accredited by ANAQ-Sup, Senegal's quality authority, or recognised by CAMES. Check their lists.
  - title:
      fr: Poser ta candidature
      en: Apply
    detail:
      fr: Demande à la scolarité la procédure pour un Bac étranger. Certaines écoles recrutent par un concours organisé dans ton pays.
      en: Ask the admissions office for the procedure with a foreign Bac. Some schools recruit through an exam held in your country.
  - title:
      fr: Obtenir une réponse écrite
      en: Get an answer in writing
    detail:
      fr: Attends l'attestation d'admission et le détail des frais avant de partir. Le tarif peut dépendre de ta nationalité.
      en: Wait for the admission letter and a breakdown of fees before leaving. The rate may depend on your nationality.
  - title:
      fr: Préparer ton installation
      en: Prepare to settle in
    detail:
      fr: Vérifie les règles d'entrée et de séjour auprès de l'ambassade. L'association des étudiants de ton pays peut t'aider à trouver une chambre.
      en: Check entry and residence rules with the embassy. The association of students from your country can help you find a room.
documents:
  - fr: Passeport ou pièce d'identité acceptée à la frontière
    en: Passport or identity document accepted at the border
  - fr: Acte de naissance
    en: Birth certificate
  - fr: Copies certifiées des diplômes et des relevés
    en: Certified copies of diplomas and transcripts
  - fr: Attestation d'admission
    en: Proof of admission
  - fr: Carnet de vaccination
    en: Vaccination record
caution:
  fr: Paie seulement sur le compte officiel de l'établissement, contre un reçu. Ne verse pas de caution pour une chambre que personne n'a visitée pour toi. Les frais et la date de rentrée peuvent changer d'une année à l'autre.
  en: Pay only into the school's official account, and get a receipt. Do not put a deposit on a room that nobody has seen for you. Fees and start dates can change from year to year.
ask:
  fr: La scolarité de l'établissement, l'ambassade du Sénégal et le service des bourses de ton pays.
  en: The school's admissions office, the Senegalese embassy and your country's scholarships office.
keywords:
  fr: Sénégal, Dakar, Saint-Louis, Thiès, UCAD, CAMES, Afrique, sous-région, étranger
  en: Senegal, Dakar, Saint-Louis, Thiès, UCAD, CAMES, Africa, West Africa, abroad, overseas
