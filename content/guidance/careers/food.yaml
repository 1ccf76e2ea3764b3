- id: cuisinier
  title:
    fr: Cuisinier, cuisinière
    en: Cook
  summary:
    fr: Tu prépares les repas d'un restaurant, d'une cantine ou d'une cérémonie, avec la même qualité à chaque assiette.
    en: You prepare meals for a restaurant, canteen or ceremony, with the same quality on every plate.
  tasks:
    - fr: Composer les menus et acheter les produits
      en: Plan menus and buy ingredients
    - fr: Cuire et présenter les plats à temps
      en: Cook and present dishes on time
    - fr: Garder la cuisine propre et les aliments au frais
      en: Keep the kitchen clean and food chilled
  qualities:
    fr: Du goût, de la rapidité et de la résistance à la chaleur et aux soirées de travail.
    en: A good palate, speed, and the stamina for heat and evening work.
  start:
    fr: On débute comme commis après un CAP ou un apprentissage. Avec l'expérience, tu peux devenir chef ou traiteur.
    en: You begin as a kitchen assistant after a CAP or an apprenticeship. With experience you can become a chef or caterer.
  selfEmployed: true
  tracks: [cuisine-hotellerie]
  keywords:
    fr: chef, cuisine, resto, restaurant, maquis, traiteur, nourriture
    en: chef, cooking, restaurant, caterer, kitchen, food

- id: boulanger-patissier
  title:
    fr: Boulanger-pâtissier, boulangère-pâtissière
    en: Baker and pastry cook
  summary:
    fr: Tu fabriques le pain du matin et les gâteaux des grandes occasions.
    en: You make the morning's bread and the cakes for big occasions.
  tasks:
    - fr: Peser, pétrir et façonner les pâtes
      en: Weigh, knead and shape dough
    - fr: Surveiller la levée et la cuisson
      en: Watch over rising and baking
    - fr: Décorer les gâteaux commandés
      en: Decorate cakes to order
  qualities:
    fr: De l'exactitude dans les dosages et l'habitude de se lever très tôt.
    en: Exact measuring and a habit of getting up very early.
  start:
    fr: Apprends au fournil ou en centre de formation. Les gâteaux sur commande permettent de commencer avec peu de matériel.
    en: Learn in a bakery or at a training centre. Cakes to order are a way to start with little equipment.
  selfEmployed: true
  tracks: [cuisine-hotellerie]
  keywords:
    fr: pain, gâteau, boulangerie, pâtisserie, croissant, four, anniversaire
    en: bread, cake, bakery, pastry, baking, oven, birthday

- id: transformateur-alimentaire
  title:
    fr: Transformateur, transformatrice de produits locaux
    en: Local food processor
  summary:
    fr: "Tu changes les récoltes en produits qui se gardent ou se vendent mieux : jus, gari, mangues séchées ou beurre de karité."
    en: "You turn harvests into goods that keep or sell better: juice, gari, dried mango or shea butter."
  tasks:
    - fr: Choisir, trier et laver les matières premières
      en: Select, sort and wash raw produce
    - fr: Sécher, presser, moudre ou pasteuriser
      en: Dry, press, mill or pasteurise
    - fr: Emballer, étiqueter et livrer
      en: Pack, label and deliver
  qualities:
    fr: Une hygiène sans faute et le sens du commerce.
    en: Faultless hygiene and a head for business.
  start:
    fr: Forme-toi en centre ou en coopérative et maîtrise d'abord un seul produit. Demande les autorisations au service d'hygiène avant de vendre.
    en: Train at a centre or cooperative and master one product first. Ask the food safety office about permits before selling.
  selfEmployed: true
  tracks: [cuisine-hotellerie, formation-agricole]
  keywords:
    fr: jus, bissap, attiéké, gari, karité, farine, fruits séchés, agroalimentaire
    en: juice, hibiscus, cassava, gari, shea, flour, dried fruit, food processing

- id: receptionniste
  title:
    fr: Réceptionniste d'hôtel
    en: Hotel receptionist
  summary:
    fr: Tu es la première personne que voient les voyageurs et celle qu'ils appellent en cas de souci.
    en: You are the first person travellers see and the one they call when something goes wrong.
  tasks:
    - fr: Enregistrer les réservations et les arrivées
      en: Record bookings and arrivals
    - fr: Conseiller des visites et des transports
      en: Suggest sights and transport
    - fr: Préparer les factures et traiter les réclamations
      en: Prepare bills and handle complaints
  qualities:
    fr: De la courtoisie, de l'aisance en langues et de la souplesse sur les horaires.
    en: Courtesy, ease with languages and flexibility about hours.
  start:
    fr: Un diplôme d'hôtellerie ou de tourisme et un stage à l'accueil ouvrent la porte. Travaille ton anglais parlé.
    en: A hospitality or tourism qualification and a front-desk placement open the door. Work on your spoken English.
  selfEmployed: false
  tracks: [cuisine-hotellerie, commerce-logistique]
  keywords:
    fr: hôtel, accueil, hôtesse, réception, tourisme, voyage, guide
    en: hotel, front desk, host, reception, tourism, travel, guide

- id: technicien-qualite
  title:
    fr: Technicien, technicienne qualité alimentaire
    en: Food quality technician
  summary:
    fr: Dans une usine ou un laboratoire, tu vérifies que les aliments et les boissons peuvent être consommés sans danger.
    en: In a factory or laboratory, you check that food and drink are safe to consume.
  tasks:
    - fr: Prélever et analyser des échantillons
      en: Take and test samples
    - fr: Faire appliquer les règles d'hygiène
      en: See that hygiene rules are followed
    - fr: Bloquer un lot douteux et chercher la cause
      en: Hold back a suspect batch and trace the cause
  qualities:
    fr: De la rigueur et le courage de dire non quand un produit n'est pas conforme.
    en: Rigour, and the courage to say no when a product falls short.
  start:
    fr: Vise un BTS ou une licence en agroalimentaire, en biologie ou en chimie, avec un stage en usine.
    en: Aim for a BTS or degree in food science, biology or chemistry, with a factory placement.
  selfEmployed: false
  tracks: [agronomie-environnement, lycee-scientifique]
  keywords:
    fr: labo, laboratoire, laborantin, chimiste, contrôle, hygiène, usine
    en: lab, laboratory, chemist, quality control, hygiene, factory
