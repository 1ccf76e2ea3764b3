title:
  fr: Agronomie, santé animale et environnement
  en: Agronomy, animal health and environment
summary:
  fr: Tu étudies le vivant pour améliorer les récoltes, soigner les troupeaux, transformer les aliments ou protéger les forêts et l'eau.
  en: You study living things to improve harvests, treat herds, process food or protect forests and water.
after: BAC
kind: university
themes: [I, R, S]
suits:
  fr: Tu aimes les SVT et tu veux partager ton temps entre le laboratoire et le terrain.
  en: You enjoy life science and want to divide your time between the lab and the field.
entry:
  fr: Un Bac scientifique ou agricole. Les écoles d'agronomie et les écoles vétérinaires sélectionnent, parfois après un début d'études en biologie.
  en: A science or agricultural Bac. Agronomy and veterinary schools are selective, and some admit after a start in biology at university.
length:
  fr: 3 à 6 ans selon le diplôme
  en: 3 to 6 years, by qualification
subjects:
  - fr: Biologie végétale et animale
    en: Plant and animal biology
  - fr: Sols, eau et climat
    en: Soil, water and climate
  - fr: Science des aliments
    en: Food science
  - fr: Économie rurale
    en: Rural economics
steps:
  - fr: Demander à un producteur ce qui lui cause le plus de pertes
    en: Ask a farmer what causes their biggest losses
  - fr: Rencontrer un agronome, un vétérinaire ou un agent forestier
    en: Meet an agronomist, a vet or a forestry officer
  - fr: Lister les facultés et les écoles de mon pays et des pays voisins
    en: List the faculties and schools in my country and its neighbours
  - fr: Consolider mes bases en génétique, en chimie et en statistiques
    en: Strengthen my genetics, chemistry and statistics
  - fr: Déposer mes vœux et ma demande de bourse
    en: Submit my choices and my grant application
  - fr: Chercher un stage de vacances dans une ferme ou une coopérative
    en: Look for a holiday placement on a farm or in a cooperative
ask:
  fr: Tous les pays n'ont pas d'école vétérinaire, et plusieurs envoient leurs étudiants à l'école inter-États de Dakar. Consulte le service national de l'orientation et des bourses.
  en: Not every country has a veterinary school, and several send students to the inter-state school in Dakar. Ask the national guidance and scholarships office.
keywords:
  fr: agronomie, agro, vétérinaire, environnement, biologie, forêt, climat, agroalimentaire
  en: agronomy, agriculture, vet, environment, biology, forest, climate, food science
