title:
  fr: Étudier au Canada
  en: Studying in Canada
country: CA
summary:
  fr: On peut étudier en français au Québec et dans plusieurs autres provinces. Il faut une admission, un permis d'études et un financement solide pour toute la durée.
  en: You can study in French in Quebec and several other provinces. You need an offer, a study permit and sound funding for the whole course.
steps:
  - title:
      fr: Calculer le budget complet
      en: Work out the full budget
    detail:
      fr: Additionne scolarité, logement, assurance, voyage et vêtements d'hiver. Ne compte pas sur un petit emploi pour payer tes études.
      en: Add up tuition, housing, insurance, travel and winter clothes. Do not count on a part-time job to pay for your studies.
  - title:
      fr: Choisir un établissement désigné
      en: Choose a designated school
    detail:
      fr: Vérifie qu'il figure sur la liste officielle des établissements d'enseignement désignés, sur le site du gouvernement du Canada.
      en: Check that it is on the official list of designated learning institutions on the Government of Canada's website.
  - title:
      fr: Demander l'admission
      en: Apply for admission
    detail:
      fr: Suis la procédure de l'université ou du collège. Demande en même temps s'il existe des bourses ou des réductions de frais.
      en: Follow the university's or college's procedure. Ask at the same time about scholarships or fee reductions.
  - title:
      fr: Obtenir le document de la province
      en: Get the province's document
    detail:
      fr: Pour le Québec, demande le certificat d'acceptation (CAQ). Ailleurs, l'établissement te dira s'il faut une lettre d'attestation provinciale.
      en: For Quebec, apply for the acceptance certificate (CAQ). Elsewhere, the school will tell you whether you need a provincial attestation letter.
  - title:
      fr: Demander le permis d'études
      en: Apply for the study permit
    detail:
      fr: Dépose ta demande auprès d'Immigration, Réfugiés et Citoyenneté Canada (IRCC). Prévois la prise d'empreintes et, si elle est demandée, une visite médicale.
      en: Apply to Immigration, Refugees and Citizenship Canada (IRCC). Allow for fingerprinting and, if requested, a medical exam.
  - title:
      fr: Préparer le départ
      en: Get ready to leave
    detail:
      fr: Attends la décision avant d'acheter ton billet. Si elle tarde, demande à l'établissement de reporter ta rentrée.
      en: Wait for the decision before buying your ticket. If it is late, ask the school to defer your start.
documents:
  - fr: Passeport en cours de validité
    en: Valid passport
  - fr: Diplômes et relevés de notes
    en: Diplomas and transcripts
  - fr: Lettre d'acceptation de l'établissement
    en: Letter of acceptance from the school
  - fr: CAQ ou attestation provinciale, selon le cas
    en: CAQ or provincial attestation, as applicable
  - fr: Preuves des fonds et de leur origine
    en: Proof of funds and where they come from
  - fr: Lettre expliquant ton projet d'études
    en: Letter explaining your study plans
caution:
  fr: Méfie-toi des « bourses du Canada » envoyées par messagerie et des visas garantis. Un faux document peut te fermer le pays pendant des années, même si un agent l'a fourni. Les quotas, les frais et les fonds exigés changent souvent.
  en: Beware of “Canada scholarships” sent by message and of guaranteed visas. A false document can bar you from the country for years, even if an agent supplied it. Caps, fees and the funds required change often.
ask:
  fr: Le bureau des étudiants internationaux de l'établissement et le site d'IRCC. Un intermédiaire n'est pas obligatoire. Si tu en paies un, vérifie qu'il est autorisé.
  en: The school's international student office and the IRCC website. You do not have to use an agent. If you pay one, check that they are authorised.
keywords:
  fr: Canada, Québec, Montréal, Moncton, Ottawa, CAQ, permis d'études, cégep, Amérique, bourse, étranger
  en: Canada, Quebec, Montreal, Moncton, Ottawa, CAQ, study permit, college, America, scholarship, abroad, overseas
url: https://www.canada.ca/
