title:
  fr: CAP ou BT du bâtiment et de l'énergie
  en: Building and energy trade certificate
summary:
  fr: "Tu apprends un métier de chantier en centre de formation : maçonnerie, menuiserie, plomberie, électricité ou solaire. Les stages tiennent une grande place."
  en: "You learn a site trade at a training centre: masonry, carpentry, plumbing, wiring or solar power. Placements are a large part of it."
after: BEPC
kind: technical
themes: [R, C]
suits:
  fr: Tu aimes bouger, mesurer avec soin et voir le soir ce que tu as construit dans la journée.
  en: You like being active, measuring carefully and seeing in the evening what you built that day.
entry:
  fr: Le BEPC est en général demandé pour un BEP ou un brevet de technicien (BT). Certains CAP sont accessibles avant la fin du collège.
  en: The BEPC is usually required for a BEP or technician's certificate (BT). Some CAP courses take pupils before the end of lower secondary.
length:
  fr: 2 à 3 ans
  en: 2 to 3 years
subjects:
  - fr: Lecture de plans et de schémas
    en: Reading plans and diagrams
  - fr: Pratique du métier
    en: Trade practice
  - fr: Métré et devis
    en: Quantities and quotes
  - fr: Sécurité sur le chantier
    en: Site safety
steps:
  - fr: Mesurer une pièce de la maison et en dessiner le plan
    en: Measure a room at home and draw its plan
  - fr: Parler avec deux artisans de métiers différents
    en: Talk to two people who work in different trades
  - fr: Repérer un centre reconnu qui enseigne le métier choisi
    en: Find a recognised centre that teaches my chosen trade
  - fr: Demander le coût des cours, des outils et des protections
    en: Ask what lessons, tools and protective gear cost
  - fr: M'inscrire et passer le test d'entrée s'il y en a un
    en: Register and take the entrance test if there is one
  - fr: Trouver un stage et photographier mes réalisations
    en: Find a placement and photograph my work
ask:
  fr: Les diplômes (CAP, BEP, BT) n'ont pas le même niveau d'entrée partout. Le service de la formation professionnelle peut confirmer qu'un centre est agréé.
  en: The certificates (CAP, BEP, BT) have different entry levels in different countries. The vocational training office can confirm that a centre is approved.
keywords:
  fr: CAP, BEP, BT, BTP, chantier, maçonnerie, plomberie, électricité, solaire, construction
  en: CAP, BEP, BT, building site, bricklaying, plumbing, wiring, solar, construction
