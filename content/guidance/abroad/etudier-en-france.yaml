title:
  fr: Étudier en France
  en: Studying in France
country: FR
summary:
  fr: Dans la plupart des pays de la région, la candidature passe par Campus France et la plateforme Études en France. Commence environ un an avant la rentrée.
  en: In most countries of the region, you apply through Campus France and the Études en France platform. Start about a year before the course begins.
steps:
  - title:
      fr: Trouver la bonne procédure
      en: Find the right procedure
    detail:
      fr: Demande à l'Espace Campus France le calendrier de ton niveau. La première année de licence a sa propre procédure, et certaines formations, comme les BTS, passent par Parcoursup.
      en: Ask the Campus France office for the calendar at your level. The first year of a degree has its own procedure, and some courses, such as the BTS, use Parcoursup.
  - title:
      fr: Ouvrir ton dossier
      en: Open your file
    detail:
      fr: Crée toi-même ton compte Études en France, avec ta propre adresse électronique. Ajoute des copies lisibles de tes bulletins et de tes diplômes.
      en: Create your Études en France account yourself, with your own email address. Add legible copies of your reports and diplomas.
  - title:
      fr: Choisir tes formations
      en: Choose your courses
    detail:
      fr: Retiens des formations cohérentes avec tes notes et ton projet. Écris une motivation pour chacune et compare les frais et le coût de la vie.
      en: Pick courses that fit your marks and your plans. Write a statement for each, and compare fees and living costs.
  - title:
      fr: Passer l'entretien
      en: Attend the interview
    detail:
      fr: Après le paiement des frais de dossier, présente ton projet à Campus France. Apporte tes originaux et parle avec tes propres mots.
      en: After paying the application fee, present your plans to Campus France. Bring your originals and speak in your own words.
  - title:
      fr: Confirmer une admission
      en: Confirm one offer
    detail:
      fr: Suis les réponses dans ton compte et confirme un seul choix dans le délai. Cherche aussitôt un logement.
      en: Follow the replies in your account and confirm a single choice in time. Start looking for housing at once.
  - title:
      fr: Demander le visa
      en: Apply for the visa
    detail:
      fr: Suis les consignes de France-Visas pour prouver tes ressources et ton hébergement. À l'arrivée, fais les démarches indiquées pour valider ton séjour.
      en: Follow the France-Visas instructions to prove your funds and lodging. On arrival, complete the steps required to validate your stay.
documents:
  - fr: Passeport en cours de validité
    en: Valid passport
  - fr: Bulletins, relevés de notes et diplômes
    en: School reports, transcripts and diplomas
  - fr: CV et lettres de motivation
    en: CV and personal statements
  - fr: Test de français, sauf dispense
    en: French test, unless you are exempt
  - fr: Attestation d'admission
    en: Proof of admission
  - fr: Preuves de ressources et d'hébergement
    en: Proof of funds and lodging
caution:
  fr: Une admission ne garantit pas le visa, et personne ne peut te vendre l'un ou l'autre. Refuse les faux relevés et les fausses attestations bancaires. Les dates, les frais et les ressources exigées peuvent changer chaque année.
  en: An offer does not guarantee a visa, and nobody can sell you either. Refuse forged transcripts and bank letters. Dates, fees and the funds required can change every year.
ask:
  fr: L'Espace Campus France de ton pays ou, à défaut, le service culturel de l'ambassade compétente. Vérifie d'abord que les demandes de visa sont reçues là où tu vis.
  en: The Campus France office in your country or, failing that, the cultural section of the embassy that covers it. First check that visa applications are being taken where you live.
keywords:
  fr: France, Paris, Campus France, Europe, visa, Parcoursup, DAP, bourse, étranger
  en: France, Paris, Campus France, Europe, visa, Parcoursup, scholarship, abroad, overseas
url: https://www.campusfrance.org/
