- id: agriculteur
  title:
    fr: Agriculteur, agricultrice
    en: Crop farmer
  summary:
    fr: Tu produis des légumes, des céréales ou des cultures de vente comme le cacao, et tu décides quoi semer et quand vendre.
    en: You grow vegetables, grain or cash crops such as cocoa, and decide what to sow and when to sell.
  tasks:
    - fr: Préparer le sol, le compost et les pépinières
      en: Prepare the soil, compost and seedbeds
    - fr: Arroser, désherber et surveiller les ravageurs
      en: Water, weed and watch for pests
    - fr: Récolter, stocker et trouver des acheteurs
      en: Harvest, store and find buyers
  qualities:
    fr: De l'endurance, de l'observation et de la prévoyance, car la pluie et les prix changent.
    en: Stamina, a watchful eye and forward planning, since rain and prices change.
  start:
    fr: Forme-toi en ferme-école ou auprès d'un producteur. Commence sur une petite parcelle proche de l'eau, avec un accord écrit pour la terre.
    en: Train on a teaching farm or with a grower. Begin on a small plot near water, with a written agreement for the land.
  selfEmployed: true
  tracks: [formation-agricole, agronomie-environnement]
  keywords:
    fr: cultivateur, paysan, planteur, maraîcher, champ, jardin, légumes, riz, cacao, coton
    en: farmer, grower, market gardener, field, garden, vegetables, rice, cocoa, cotton

- id: eleveur
  title:
    fr: Éleveur, éleveuse
    en: Livestock farmer
  summary:
    fr: Tu élèves des volailles, des moutons, des porcs ou des bovins pour vendre des œufs, du lait ou de la viande.
    en: You raise poultry, sheep, pigs or cattle to sell eggs, milk or meat.
  tasks:
    - fr: Nourrir les bêtes et nettoyer leurs abris
      en: Feed the animals and clean their housing
    - fr: Repérer les maladies et suivre les vaccinations
      en: Spot disease and keep up with vaccinations
    - fr: Noter les naissances, les dépenses et les ventes
      en: Record births, costs and sales
  qualities:
    fr: "De la régularité : les animaux ont besoin de toi même les jours de fête."
    en: "Reliability: animals need you even on holidays."
  start:
    fr: Après une formation agricole ou un long stage dans un élevage, démarre avec quelques bêtes et les conseils d'un agent vétérinaire.
    en: After agricultural training or a long farm placement, start with a few animals and advice from an animal health worker.
  selfEmployed: true
  tracks: [formation-agricole, agronomie-environnement]
  keywords:
    fr: élevage, poulets, aviculture, œufs, moutons, bœufs, berger, ferme, lait
    en: livestock, chickens, poultry, eggs, sheep, cattle, herder, farm, milk

- id: pisciculteur
  title:
    fr: Pisciculteur, piscicultrice
    en: Fish farmer
  summary:
    fr: Tu fais grandir des tilapias ou des poissons-chats en étang, en bassin ou en cage pour les marchés et les restaurants.
    en: You rear tilapia or catfish in ponds, tanks or cages for markets and restaurants.
  tasks:
    - fr: Contrôler la qualité de l'eau
      en: Check the quality of the water
    - fr: Nourrir, peser et trier les poissons
      en: Feed, weigh and sort the fish
    - fr: Organiser la pêche et la vente au frais
      en: Organise the harvest and sell it fresh
  qualities:
    fr: De la précision et des réactions rapides quand l'eau ou les poissons changent d'aspect.
    en: Accuracy, and quick action when the water or the fish look different.
  start:
    fr: Suis un cycle complet dans une ferme piscicole, de l'alevin à la vente, avant d'installer ton premier bassin.
    en: Follow a full cycle on a fish farm, from fry to sale, before setting up your first tank.
  selfEmployed: true
  tracks: [formation-agricole, agronomie-environnement]
  keywords:
    fr: poisson, pêche, pêcheur, aquaculture, étang, tilapia, silure
    en: fish, fishing, fisherman, aquaculture, pond, tilapia, catfish

- id: agronome
  title:
    fr: Agronome
    en: Agronomist
  summary:
    fr: Tu cherches avec les producteurs comment récolter davantage sans épuiser les sols.
    en: You work with farmers to find ways of harvesting more without exhausting the soil.
  tasks:
    - fr: Comparer des semences sur des parcelles d'essai
      en: Compare seed varieties on trial plots
    - fr: Analyser les sols et les maladies des plantes
      en: Analyse soils and plant diseases
    - fr: Conseiller et former des groupes de producteurs
      en: Advise and train groups of farmers
  qualities:
    fr: Un esprit scientifique, le goût des tournées et du respect pour le savoir des paysans.
    en: A scientific mind, a taste for field trips and respect for what farmers know.
  start:
    fr: Prépare une licence, un master ou un diplôme d'ingénieur en agronomie. Un diplôme de technicien permet de débuter comme conseiller agricole.
    en: Take a bachelor's, master's or engineering degree in agronomy. A technician's diploma lets you begin as a farm adviser.
  selfEmployed: false
  tracks: [agronomie-environnement, lycee-scientifique, formation-agricole]
  keywords:
    fr: ingénieur agronome, agro, conseiller agricole, plantes, semences, sol, chercheur
    en: agricultural engineer, farm adviser, extension officer, plants, seeds, soil, researcher

- id: veterinaire
  title:
    fr: Vétérinaire
    en: Veterinarian
  summary:
    fr: Tu soignes les animaux et tu protèges aussi les humains des maladies qu'ils peuvent transmettre.
    en: You treat animals and also protect people from the diseases they can pass on.
  tasks:
    - fr: Examiner, traiter et opérer les animaux
      en: Examine, treat and operate on animals
    - fr: Mener des campagnes de vaccination
      en: Run vaccination campaigns
    - fr: Inspecter la viande et les élevages
      en: Inspect meat and farms
  qualities:
    fr: Du sang-froid, des gestes sûrs et un bon contact avec les éleveurs.
    en: A cool head, steady hands and a good way with farmers.
  start:
    fr: Il faut un doctorat vétérinaire, parfois préparé dans un autre pays, puis l'autorisation d'exercer.
    en: You need a veterinary degree, sometimes taken in another country, and then a licence to practise.
  selfEmployed: true
  tracks: [agronomie-environnement, lycee-scientifique]
  keywords:
    fr: véto, docteur des animaux, bétail, chien, troupeau, vaccin
    en: vet, animal doctor, cattle, dog, herd, vaccine
