title:
  fr: Bac technique de gestion
  en: Technical Bac in business
summary:
  fr: Tu apprends la comptabilité, le secrétariat ou la vente dès le lycée. Tu peux ensuite chercher un emploi de bureau ou continuer en BTS ou en licence.
  en: You learn accounting, office work or sales while still at school. You can then look for an office job or go on to a BTS or a degree.
after: BEPC
kind: technical
themes: [C, E]
suits:
  fr: Tu aimes les cahiers bien tenus et les comptes justes. On te confie volontiers la caisse du groupe.
  en: You like tidy records and sums that add up. People trust you with the group's money.
entry:
  fr: Le BEPC ou son équivalent. Le lycée technique recrute par orientation, sur dossier ou sur concours.
  en: The BEPC or its equivalent. Technical schools admit by placement, school record or entrance exam.
length:
  fr: 3 ans en général
  en: Usually 3 years
subjects:
  - fr: Comptabilité
    en: Accounting
  - fr: Économie et droit
    en: Economics and law
  - fr: Bureautique
    en: Office software
  - fr: Mathématiques financières
    en: Business mathematics
steps:
  - fr: Noter pendant sept jours les recettes et les dépenses d'une petite activité
    en: Record a small business's income and spending for seven days
  - fr: Interroger un comptable ou une secrétaire sur sa journée de travail
    en: Ask an accountant or a secretary about their working day
  - fr: Comparer les options secrétariat, comptabilité et commerce
    en: Compare the office, accounting and sales options
  - fr: Retirer la liste des pièces à fournir dans un lycée technique
    en: Get the list of required papers from a technical school
  - fr: Déposer ma candidature et passer le BEPC
    en: Hand in my application and sit the BEPC
  - fr: M'exercer au clavier et au tableur avant la rentrée
    en: Practise typing and spreadsheets before term starts
ask:
  fr: Selon le pays, on parle de séries G1, G2, G3, de STEG ou de section commerciale. Le secrétariat du lycée technique connaît le mode d'entrée.
  en: Depending on the country it is called G1, G2, G3, STEG or the commercial section. The technical school's office knows how pupils are admitted.
keywords:
  fr: bac G, G1, G2, G3, STEG, compta, secrétariat, bureau, tertiaire
  en: bac G, G2, STEG, accounts, bookkeeping, secretarial, office, commercial
