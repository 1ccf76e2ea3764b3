title:
  fr: Cuisine, alimentation et hôtellerie
  en: Cookery, food and hospitality
summary:
  fr: Tu te formes à la cuisine, à la boulangerie, à la transformation des produits locaux ou à l'accueil, à l'école et en stage.
  en: You train in cooking, baking, processing local produce or welcoming guests, at school and on placement.
after: BEPC
kind: technical
themes: [R, A, S]
suits:
  fr: Tu aimes recevoir et faire plaisir, et tu gardes ton calme quand tout le monde est pressé.
  en: You like hosting and pleasing people, and you stay calm when everyone is in a hurry.
entry:
  fr: Le niveau de 3e ou le BEPC, selon le diplôme. Un entretien et un certificat médical peuvent être demandés.
  en: Schooling up to 3e or the BEPC, depending on the course. An interview and a medical certificate may be required.
length:
  fr: 1 à 3 ans
  en: 1 to 3 years
subjects:
  - fr: Cuisine et pâtisserie
    en: Cooking and pastry
  - fr: Hygiène et conservation
    en: Hygiene and preserving
  - fr: Accueil et service
    en: Reception and service
  - fr: Calcul des coûts
    en: Costing
steps:
  - fr: Préparer un plat pour ma famille et calculer le coût d'une part
    en: Cook a dish for my family and work out the cost of one portion
  - fr: Questionner un cuisinier ou une boulangère sur ses horaires
    en: Ask a cook or a baker about their working hours
  - fr: Choisir entre cuisine, boulangerie, transformation et accueil
    en: Choose between cooking, baking, food processing and reception
  - fr: "Comparer deux écoles agréées : pratique, stages et frais"
    en: Compare two approved schools on practice, placements and fees
  - fr: Constituer mon dossier et préparer l'entretien
    en: Put my application together and prepare for the interview
  - fr: Faire un premier stage et demander une attestation
    en: Do a first placement and ask for a certificate
ask:
  fr: Les écoles hôtelières publiques et les centres privés ne délivrent pas les mêmes diplômes. Vérifie auprès du service de la formation professionnelle.
  en: State hotel schools and private centres award different qualifications. Check with the vocational training office.
keywords:
  fr: cuisine, restaurant, hôtel, pâtisserie, boulangerie, restauration, tourisme, jus
  en: cooking, restaurant, hotel, pastry, bakery, catering, tourism, juice
