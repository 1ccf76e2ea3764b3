title:
  fr: Commerce, logistique et tourisme
  en: Business, logistics and tourism
summary:
  fr: Un BTS ou une licence professionnelle pour apprendre à trouver des clients, à acheminer des marchandises ou à vendre des séjours.
  en: A BTS or vocational degree in which you learn to find customers, move goods or sell travel.
after: BAC
kind: technical
themes: [E, C, S]
suits:
  fr: Tu prends des initiatives, tu organises les sorties du groupe et tu aimes avoir un objectif à atteindre.
  en: You take the lead, organise your group's outings and like having a target to reach.
entry:
  fr: Le Bac, souvent dans toutes les séries, avec un dossier et parfois un entretien. L'anglais est un atout.
  en: The Bac, often in any stream, with an application and sometimes an interview. English is an advantage.
length:
  fr: 2 à 3 ans
  en: 2 to 3 years
subjects:
  - fr: Marketing et négociation
    en: Marketing and negotiation
  - fr: Transport, stocks et douane
    en: Transport, stock and customs
  - fr: Gestion d'entreprise
    en: Business management
  - fr: Anglais professionnel
    en: Business English
steps:
  - fr: Retracer avec un boutiquier le trajet d'un produit jusqu'à son rayon
    en: With a shopkeeper, trace a product's journey to the shelf
  - fr: Organiser une petite vente pour un club ou une association
    en: Run a small sale for a club or association
  - fr: "Choisir ma spécialité : vente, logistique ou tourisme"
    en: "Choose my speciality: sales, logistics or tourism"
  - fr: Demander à d'anciens étudiants comment ils ont trouvé leur stage
    en: Ask former students how they found their placements
  - fr: M'entraîner à me présenter en français et en anglais
    en: Practise introducing myself in French and English
  - fr: Déposer ma candidature dans deux écoles reconnues
    en: Apply to two recognised schools
ask:
  fr: Les frais et la valeur des diplômes diffèrent beaucoup d'une école à l'autre. Demande au ministère de l'Enseignement supérieur si la filière est autorisée.
  en: Fees and the worth of diplomas differ widely between schools. Ask the higher education ministry whether the course is authorised.
keywords:
  fr: marketing, vente, école de commerce, transit, transport, logistique, tourisme, business, BTS
  en: marketing, sales, business school, freight, transport, logistics, tourism, BTS
