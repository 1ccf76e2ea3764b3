- id: mecanicien
  title:
    fr: Mécanicien, mécanicienne auto et moto
    en: Car and motorbike mechanic
  summary:
    fr: Tu entretiens et tu répares les véhicules dont les gens ont besoin pour travailler et se déplacer.
    en: You service and repair the vehicles that people need for work and travel.
  tasks:
    - fr: Trouver la panne à l'oreille ou avec un appareil de diagnostic
      en: Find faults by ear or with a diagnostic tool
    - fr: Démonter et remplacer les pièces usées
      en: Remove and replace worn parts
    - fr: Vérifier les freins et expliquer la réparation
      en: Check the brakes and explain the repair
  qualities:
    fr: De l'ordre, de la logique et de l'honnêteté envers les clients.
    en: Tidiness, logic and honesty with customers.
  start:
    fr: Entre en apprentissage dans un garage ou prépare un diplôme de mécanique. L'électronique t'aidera sur les véhicules récents.
    en: Become a garage apprentice or take a mechanics certificate. Electronics will help you with newer vehicles.
  selfEmployed: true
  tracks: [apprentissage-atelier, bac-industriel]
  keywords:
    fr: mécano, garage, garagiste, voiture, moto, moteur, tracteur
    en: mechanic, garage, car, motorcycle, engine, tractor

- id: soudeur
  title:
    fr: Soudeur, soudeuse
    en: Welder
  summary:
    fr: Tu assembles le métal pour fabriquer des portails, des charpentes, des charrettes ou des conduites.
    en: You join metal to make gates, roof frames, carts or pipelines.
  tasks:
    - fr: Tracer et découper les tôles et les tubes
      en: Mark out and cut sheets and tubes
    - fr: Souder avec un masque et des gants adaptés
      en: Weld using a proper mask and gloves
    - fr: Contrôler, meuler et peindre les pièces
      en: Check, grind and paint the pieces
  qualities:
    fr: Une main stable, de la concentration et le réflexe de te protéger.
    en: A steady hand, concentration and the habit of protecting yourself.
  start:
    fr: Apprends en atelier ou en CAP de construction métallique. Les chantiers industriels demandent souvent une qualification de plus.
    en: Learn in a workshop or on a metalwork CAP. Industrial sites often require a further qualification.
  selfEmployed: true
  tracks: [apprentissage-atelier, bac-industriel]
  keywords:
    fr: soudure, fer, métal, ferronnier, forgeron, chaudronnier, portail
    en: welding, iron, metal, metalwork, blacksmith, fabricator, gate

- id: technicien-maintenance
  title:
    fr: Technicien, technicienne de maintenance
    en: Maintenance technician
  summary:
    fr: Dans une usine, une mine ou un port, tu évites que les machines s'arrêtent et tu les relances au plus vite.
    en: In a factory, mine or port, you stop machines from breaking down and get them going again fast.
  tasks:
    - fr: Inspecter et régler les équipements
      en: Inspect and adjust equipment
    - fr: Réparer moteurs, vérins et automates
      en: Repair motors, cylinders and controllers
    - fr: Consigner les interventions et commander les pièces
      en: Log repairs and order parts
  qualities:
    fr: Du calme dans l'urgence et l'envie de toucher à plusieurs techniques.
    en: Calm in an emergency and an appetite for several kinds of technology.
  start:
    fr: Un Bac industriel ou un BT permet de débuter. Un BTS en maintenance ou en électromécanique donne plus de responsabilités.
    en: An industrial Bac or BT gets you started. A BTS in maintenance or electromechanics brings more responsibility.
  selfEmployed: false
  tracks: [bac-industriel, ingenierie-architecture]
  keywords:
    fr: usine, machines, électromécanique, industrie, dépannage, engins
    en: factory, machines, electromechanics, industry, repairs, plant

- id: conducteur-routier
  title:
    fr: Conducteur, conductrice de poids lourd
    en: Lorry driver
  summary:
    fr: Tu transportes des marchandises entre les ports, les villes et les villages, parfois au-delà des frontières.
    en: You carry goods between ports, towns and villages, sometimes across borders.
  tasks:
    - fr: Contrôler le camion et l'arrimage du chargement
      en: Check the lorry and how the load is secured
    - fr: Conduire en respectant le code et les temps de repos
      en: Drive by the rules and take proper rests
    - fr: Présenter les documents et faire signer la livraison
      en: Show the paperwork and get deliveries signed for
  qualities:
    fr: De la vigilance, de la sobriété et la capacité de rester loin de chez toi.
    en: Alertness, sobriety and the ability to be away from home.
  start:
    fr: Il faut le permis poids lourd, passé en auto-école à l'âge fixé par ton pays. En attendant, la mécanique est une bonne préparation.
    en: You need a heavy goods licence from a driving school, at the age your country sets. Until then, mechanics is good preparation.
  selfEmployed: true
  tracks: [apprentissage-atelier]
  keywords:
    fr: chauffeur, camion, routier, conduire, permis, transporteur, car, taxi
    en: driver, truck, trucker, driving, licence, haulier, bus, taxi

- id: logisticien
  title:
    fr: Logisticien, logisticienne
    en: Logistics officer
  summary:
    fr: Tu organises le voyage des marchandises pour qu'elles arrivent au bon endroit, à temps et en bon état.
    en: You organise the journey of goods so that they reach the right place on time and undamaged.
  tasks:
    - fr: Choisir les transporteurs et planifier les trajets
      en: Choose carriers and plan routes
    - fr: Préparer les documents de transport et de douane
      en: Prepare shipping and customs papers
    - fr: Suivre les entrées et les sorties de l'entrepôt
      en: Track what enters and leaves the warehouse
  qualities:
    fr: De l'organisation et un plan de secours toujours prêt.
    en: Organisation, and a backup plan always at hand.
  start:
    fr: Prépare un BTS ou une licence en transport et logistique, avec un stage chez un transitaire, un distributeur ou une ONG.
    en: Take a BTS or degree in transport and logistics, with a placement at a freight forwarder, a distributor or an NGO.
  selfEmployed: false
  tracks: [commerce-logistique, bac-gestion]
  keywords:
    fr: logistique, transit, transitaire, port, aéroport, magasinier, livraison, import-export
    en: logistics, freight, shipping, port, airport, warehouse, delivery, import, export
