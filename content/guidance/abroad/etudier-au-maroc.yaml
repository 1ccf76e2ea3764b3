title:
  fr: Étudier au Maroc
  en: Studying in Morocco
country: MA
summary:
  fr: Beaucoup de filières scientifiques et de gestion s'y enseignent en français. Pour le public, la candidature passe par ton gouvernement, puis par l'Agence marocaine de coopération internationale (AMCI).
  en: Many science and business courses there are taught in French. For state institutions, you apply through your own government and then the Moroccan Agency for International Cooperation (AMCI).
steps:
  - title:
      fr: Guetter l'appel à candidatures
      en: Watch for the call for applications
    detail:
      fr: Demande au service des bourses de ton pays quand paraît l'offre marocaine. Le délai peut être court après les résultats du Bac.
      en: Ask your country's scholarships office when the Moroccan offer comes out. There may be little time after the Bac results.
  - title:
      fr: Vérifier les conditions
      en: Check the conditions
    detail:
      fr: Lis la série, les notes et l'âge demandés pour chaque filière, ainsi que la langue des cours.
      en: Read the stream, marks and age required for each course, and the language it is taught in.
  - title:
      fr: Déposer le dossier dans ton pays
      en: Apply in your own country
    detail:
      fr: Ton ministère présélectionne les candidats et transmet les dossiers par la voie officielle. Pour une école privée, postule directement et vérifie la reconnaissance du diplôme.
      en: Your ministry shortlists candidates and forwards their files through official channels. For a private school, apply directly and check that its diploma is recognised.
  - title:
      fr: Lire la réponse et faire ton budget
      en: Read the reply and make a budget
    detail:
      fr: Une place n'inclut pas toujours une bourse ou une chambre. Demande ce qui reste à la charge de ta famille.
      en: A place does not always come with a grant or a room. Ask what your family will still have to pay.
  - title:
      fr: Régler l'entrée et le séjour
      en: Arrange entry and residence
    detail:
      fr: Selon ta nationalité, un visa ou une autorisation de voyage peut être nécessaire. Sur place, inscris-toi et demande ta carte de séjour.
      en: Depending on your nationality, you may need a visa or travel authorisation. Once there, enrol and apply for your residence card.
documents:
  - fr: Passeport et photos d'identité
    en: Passport and identity photos
  - fr: Formulaire de candidature
    en: Application form
  - fr: Copies certifiées du Bac et des relevés de notes
    en: Certified copies of your Bac and transcripts
  - fr: Acte de naissance
    en: Birth certificate
  - fr: Certificat médical et extrait de casier judiciaire
    en: Medical certificate and police record
caution:
  fr: Aucun démarcheur ne peut te réserver une bourse de l'AMCI. Dans le privé, une école autorisée ne délivre pas forcément un diplôme reconnu par l'État. Les places, les filières et les dates changent chaque année.
  en: No middleman can reserve an AMCI scholarship for you. A private school that is licensed does not necessarily award a state-recognised diploma. Places, courses and dates change every year.
ask:
  fr: La direction des bourses de ton ministère de l'Enseignement supérieur et l'ambassade du Maroc.
  en: The scholarships office of your higher education ministry and the Moroccan embassy.
keywords:
  fr: Maroc, Rabat, Casablanca, Fès, Marrakech, AMCI, bourse, Maghreb, étranger
  en: Morocco, Rabat, Casablanca, Fez, Marrakesh, AMCI, scholarship, North Africa, abroad, overseas
url: https://www.amci.ma/
