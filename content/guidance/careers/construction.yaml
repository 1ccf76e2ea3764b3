- id: macon
  title:
    fr: Maçon, maçonne
    en: Mason
  summary:
    fr: Tu réalises les fondations, les murs et les dalles qui font tenir un bâtiment.
    en: You build the foundations, walls and slabs that hold a building up.
  tasks:
    - fr: Tracer l'ouvrage au sol d'après le plan
      en: Mark out the work on the ground from the plan
    - fr: Doser le mortier et couler le béton
      en: Mix mortar and pour concrete
    - fr: Monter des murs droits et les enduire
      en: Build straight walls and plaster them
  qualities:
    fr: De l'endurance, le coup d'œil et le respect des règles de sécurité.
    en: Stamina, a good eye and respect for safety rules.
  start:
    fr: Passe un CAP ou apprends dans l'équipe d'un maçon. Tu pourras ensuite devenir chef d'équipe, puis prendre tes propres chantiers.
    en: Take a CAP or learn in a mason's crew. You can go on to lead a team and then take on your own jobs.
  selfEmployed: true
  tracks: [cap-batiment]
  keywords:
    fr: maçonnerie, briques, ciment, chantier, maison, carreleur, BTP
    en: bricklayer, builder, bricks, cement, site, house, tiler

- id: menuisier
  title:
    fr: Menuisier, menuisière
    en: Carpenter and joiner
  summary:
    fr: Tu fabriques sur mesure des portes, des fenêtres et des meubles, en bois ou en aluminium.
    en: You make doors, windows and furniture to measure, in wood or aluminium.
  tasks:
    - fr: Prendre les mesures et dessiner le modèle
      en: Take measurements and draw the design
    - fr: Scier, assembler et poncer les pièces
      en: Saw, join and sand the parts
    - fr: Poser et ajuster l'ouvrage chez le client
      en: Fit and adjust the work at the customer's home
  qualities:
    fr: De la minutie, le sens des volumes et de la prudence avec les machines.
    en: Attention to detail, a feel for shape and care around machines.
  start:
    fr: Apprends en atelier ou prépare un CAP. Achète tes outils peu à peu et loue les grosses machines au début.
    en: Learn in a workshop or take a CAP. Buy tools little by little and hire the big machines at first.
  selfEmployed: true
  tracks: [cap-batiment, apprentissage-atelier]
  keywords:
    fr: bois, meubles, menuiserie, ébéniste, charpentier, alu, porte
    en: wood, furniture, carpentry, cabinet maker, woodwork, aluminium, door

- id: plombier
  title:
    fr: Plombier, plombière
    en: Plumber
  summary:
    fr: Tu amènes l'eau propre dans les bâtiments et tu en fais sortir les eaux usées.
    en: You bring clean water into buildings and take waste water out.
  tasks:
    - fr: Poser des tuyaux, des robinets et des sanitaires
      en: Fit pipes, taps and toilets
    - fr: Trouver et réparer les fuites
      en: Find and mend leaks
    - fr: Raccorder des réservoirs et des chauffe-eau
      en: Connect tanks and water heaters
  qualities:
    fr: De l'habileté, de la ponctualité et le souci de laisser un travail propre.
    en: Skilled hands, punctuality and pride in leaving a tidy job.
  start:
    fr: Après un CAP en installation sanitaire ou un apprentissage, travaille avec un artisan pour te faire connaître.
    en: After a plumbing CAP or an apprenticeship, work with an established plumber to make your name.
  selfEmployed: true
  tracks: [cap-batiment, apprentissage-atelier]
  keywords:
    fr: plomberie, tuyau, robinet, fuite, eau, douche, sanitaire
    en: plumbing, pipe, tap, leak, water, shower, toilet

- id: ingenieur-genie-civil
  title:
    fr: Ingénieur, ingénieure en génie civil
    en: Civil engineer
  summary:
    fr: Tu calcules et tu fais construire des routes, des ponts et des immeubles capables de durer.
    en: You design and oversee roads, bridges and buildings that are made to last.
  tasks:
    - fr: Étudier le terrain et calculer la structure
      en: Study the ground and calculate the structure
    - fr: Planifier les travaux et leur budget
      en: Plan the works and their budget
    - fr: Contrôler la solidité et la sécurité du chantier
      en: Check strength and safety on site
  qualities:
    fr: De solides bases en maths, de l'autorité et de l'intégrité.
    en: Strong maths, leadership and integrity.
  start:
    fr: Il faut un diplôme d'ingénieur ou un master. Avec un BTS, tu peux débuter comme technicien de chantier et poursuivre plus tard.
    en: You need an engineering or master's degree. With a BTS you can start as a site technician and study further later.
  selfEmployed: false
  tracks: [ingenierie-architecture, bac-industriel, lycee-scientifique]
  keywords:
    fr: ingénieur, BTP, routes, ponts, travaux publics, chef de chantier, géomètre
    en: engineer, roads, bridges, public works, site manager, surveyor

- id: architecte
  title:
    fr: Architecte
    en: Architect
  summary:
    fr: Tu imagines des bâtiments agréables à vivre, adaptés au climat, au terrain et au budget.
    en: You design buildings that are good to live in and suit the climate, the site and the budget.
  tasks:
    - fr: Écouter le client et proposer des esquisses
      en: Listen to the client and offer sketches
    - fr: Dessiner les plans du permis de construire
      en: Draw the plans for the building permit
    - fr: Suivre le chantier jusqu'à la remise des clés
      en: Follow the works until the keys are handed over
  qualities:
    fr: De l'imagination, une bonne vision dans l'espace et de la persévérance.
    en: Imagination, good spatial sense and perseverance.
  start:
    fr: Entre dans une école d'architecture reconnue. Pour exercer en ton nom, l'inscription à l'Ordre des architectes est en général obligatoire.
    en: Attend a recognised school of architecture. To practise in your own name you usually have to register with the architects' council.
  selfEmployed: true
  tracks: [ingenierie-architecture, lycee-scientifique]
  keywords:
    fr: archi, plan, dessiner des maisons, urbanisme, décoration, immeuble
    en: architecture, plans, house design, town planning, interior design, building
