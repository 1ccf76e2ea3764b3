- id: electricien
  title:
    fr: Électricien, électricienne
    en: Electrician
  summary:
    fr: Tu installes le courant dans les maisons et les ateliers en protégeant les personnes des chocs et des incendies.
    en: You wire homes and workshops in a way that protects people from shocks and fires.
  tasks:
    - fr: Passer les câbles en suivant un schéma
      en: Run cables by following a diagram
    - fr: Monter les tableaux, les prises et la mise à la terre
      en: Fit boards, sockets and earthing
    - fr: Tester les circuits et dépanner
      en: Test circuits and fix faults
  qualities:
    fr: De la logique et une prudence de chaque instant.
    en: Logic and constant caution.
  start:
    fr: Prépare un CAP, un BT ou un Bac en électrotechnique, puis pratique sous le contrôle d'un professionnel. Certains travaux exigent un agrément.
    en: Take a CAP, BT or Bac in electrical work, then practise under a professional. Some jobs require a licence.
  selfEmployed: true
  tracks: [cap-batiment, bac-industriel]
  keywords:
    fr: électricité, courant, câble, lumière, compteur, électrotechnique
    en: electricity, power, wiring, light, meter, electrical

- id: installateur-solaire
  title:
    fr: Installateur, installatrice solaire
    en: Solar installer
  summary:
    fr: Tu équipes des foyers, des dispensaires et des pompes pour qu'ils fonctionnent grâce au soleil.
    en: You equip homes, clinics and pumps to run on sunlight.
  tasks:
    - fr: Calculer les besoins en énergie du client
      en: Work out the customer's energy needs
    - fr: Fixer et brancher panneaux, batteries et onduleurs
      en: Mount and connect panels, batteries and inverters
    - fr: Expliquer l'entretien et assurer le suivi
      en: Explain upkeep and provide follow-up
  qualities:
    fr: De l'aisance en calcul, de la prudence en hauteur et le goût des déplacements.
    en: Ease with figures, care at heights and a liking for travel.
  start:
    fr: Commence par une formation en électricité, puis spécialise-toi en photovoltaïque dans un centre ou une entreprise.
    en: Start with electrical training, then specialise in solar power at a centre or with a company.
  selfEmployed: true
  tracks: [cap-batiment, bac-industriel, ingenierie-architecture]
  keywords:
    fr: solaire, panneaux, plaque, soleil, batterie, énergie renouvelable, photovoltaïque
    en: solar, panels, sun, battery, renewable energy, green energy

- id: technicien-eau
  title:
    fr: Technicien, technicienne de l'eau
    en: Water technician
  summary:
    fr: Tu veilles sur les forages, les châteaux d'eau et les réseaux pour que l'eau arrive et reste potable.
    en: You look after boreholes, water towers and mains so that water flows and stays safe to drink.
  tasks:
    - fr: Entretenir les pompes et les canalisations
      en: Maintain pumps and pipes
    - fr: Tester l'eau et régler son traitement
      en: Test the water and adjust its treatment
    - fr: Former les habitants qui gèrent un point d'eau
      en: Train the residents who manage a water point
  qualities:
    fr: Le sens du service et de la débrouillardise loin de l'atelier.
    en: A sense of service, and resourcefulness far from the workshop.
  start:
    fr: Un BTS ou une licence en eau et assainissement est la voie habituelle. Un diplôme de plomberie permet de débuter comme agent de réseau.
    en: A BTS or degree in water and sanitation is the usual route. A plumbing certificate lets you start in a mains crew.
  selfEmployed: false
  tracks: [ingenierie-architecture, cap-batiment, agronomie-environnement]
  keywords:
    fr: eau potable, forage, pompe, puits, hydraulique, assainissement
    en: drinking water, borehole, pump, well, hydraulics, sanitation

- id: geologue
  title:
    fr: Géologue
    en: Geologist
  summary:
    fr: Tu étudies les roches pour trouver de l'eau, des minerais ou du pétrole et limiter les dégâts de leur exploitation.
    en: You study rocks to find water, minerals or oil and to limit the harm of extracting them.
  tasks:
    - fr: Parcourir le terrain et prélever des roches
      en: Survey the land and collect rock samples
    - fr: Interpréter les sondages et dresser des cartes
      en: Interpret drilling results and draw maps
    - fr: Évaluer un gisement et ses risques
      en: Assess a deposit and its risks
  qualities:
    fr: De la curiosité et la capacité de vivre plusieurs semaines en mission.
    en: Curiosity and the ability to spend weeks in the field.
  start:
    fr: Étudie la géologie à l'université ou dans une école des mines, en général jusqu'au master ou au diplôme d'ingénieur.
    en: Study geology at university or a school of mines, usually to master's or engineering level.
  selfEmployed: false
  tracks: [ingenierie-architecture, lycee-scientifique]
  keywords:
    fr: mines, or, pétrole, roches, bauxite, cuivre, minier, sous-sol
    en: mining, gold, oil, rocks, bauxite, copper, miner, minerals

- id: frigoriste
  title:
    fr: Frigoriste
    en: Refrigeration technician
  summary:
    fr: Tu fais fonctionner les climatiseurs, les congélateurs et les chambres froides qui gardent aliments et vaccins.
    en: You keep air conditioners running, along with the freezers and cold rooms that preserve food and vaccines.
  tasks:
    - fr: Installer les appareils et les mettre en service
      en: Install units and start them up
    - fr: Rechercher les fuites et les pannes électriques
      en: Trace leaks and electrical faults
    - fr: Récupérer et recharger le gaz sans polluer
      en: Recover and refill refrigerant without polluting
  qualities:
    fr: De la méthode et de la disponibilité, car une chambre froide ne peut pas attendre.
    en: Method and readiness, because a cold room cannot wait.
  start:
    fr: Forme-toi en froid et climatisation, à l'école ou en atelier. Apprends à manipuler les gaz en sécurité avant de travailler sans aide.
    en: Train in refrigeration and air conditioning at school or in a workshop. Learn to handle the gases safely before working alone.
  selfEmployed: true
  tracks: [apprentissage-atelier, bac-industriel, cap-batiment]
  keywords:
    fr: froid, clim, climatisation, frigo, congélateur, split
    en: cooling, AC, air conditioning, fridge, freezer, cold room
