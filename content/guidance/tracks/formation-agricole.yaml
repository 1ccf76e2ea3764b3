title:
  fr: Formation agricole
  en: Agricultural training
summary:
  fr: Dans un lycée agricole ou une ferme-école, tu apprends à cultiver, à élever et à gérer une exploitation comme une entreprise.
  en: At an agricultural school or training farm, you learn to grow crops, raise animals and run a farm as a business.
after: BEPC
kind: technical
themes: [R, E, I]
suits:
  fr: Tu te sens bien dehors, tu observes les plantes et les animaux, et tu sais attendre le fruit de ton travail.
  en: You feel at home outdoors, notice plants and animals, and can wait for your work to pay off.
entry:
  fr: Le BEPC est souvent demandé pour un diplôme de technicien, parfois avec un concours. Des formations courtes sont ouvertes sans diplôme.
  en: The BEPC is often required for a technician's diploma, sometimes with an entrance exam. Some short courses need no certificate.
length:
  fr: 2 à 4 ans
  en: 2 to 4 years
subjects:
  - fr: Cultures, sols et irrigation
    en: Crops, soils and irrigation
  - fr: Élevage et pisciculture
    en: Livestock and fish farming
  - fr: Forêts et environnement
    en: Forestry and the environment
  - fr: Gestion d'une exploitation
    en: Farm management
steps:
  - fr: Semer quelques graines de gombo ou de niébé et noter leur croissance
    en: Sow a few okra or cowpea seeds and record how they grow
  - fr: Passer une matinée chez un producteur connu de ma famille
    en: Spend a morning with a farmer my family knows
  - fr: Demander au service agricole la liste des écoles et des fermes-écoles
    en: Ask the farming office for its list of schools and training farms
  - fr: Choisir entre cultures, élevage, pisciculture et forêts
    en: Choose between crops, livestock, fish farming and forestry
  - fr: Présenter mon dossier ou le concours d'entrée
    en: Apply or sit the entrance exam
  - fr: Mener un petit essai de production en comptant coûts et ventes
    en: Run a small production trial, counting costs and sales
ask:
  fr: Les écoles dépendent de l'agriculture ou de l'enseignement technique, selon le pays. Demande au service agricole local quels diplômes et quels internats existent.
  en: Schools come under agriculture or technical education, depending on the country. Ask the local farming office about diplomas and boarding.
keywords:
  fr: agriculture, champ, ferme, élevage, lycée agricole, agropastoral, plantation, animaux
  en: farming, farm, field, livestock, agricultural school, crops, animals
