- id: agriculture
  name:
    fr: Agriculture, élevage et pêche
    en: Farming, livestock and fishing
  summary:
    fr: Cultiver, élever et soigner les animaux pour nourrir les villages et les villes.
    en: Grow crops, raise animals and keep them healthy to feed villages and towns.

- id: food
  name:
    fr: Alimentation et hôtellerie
    en: Food and hospitality
  summary:
    fr: Transformer les récoltes, cuisiner et accueillir les voyageurs.
    en: Turn harvests into products, cook meals and welcome travellers.

- id: construction
  name:
    fr: Bâtiment et travaux publics
    en: Building and public works
  summary:
    fr: Dessiner, bâtir et entretenir les maisons, les écoles, les routes et les ponts.
    en: Design, build and maintain homes, schools, roads and bridges.

- id: energy
  name:
    fr: Énergie, eau et mines
    en: Energy, water and mining
  summary:
    fr: Apporter le courant, le froid et l'eau potable, et explorer le sous-sol.
    en: Bring people power, cooling and safe water, and explore what lies underground.

- id: mechanics
  name:
    fr: Mécanique et transport
    en: Mechanics and transport
  summary:
    fr: Faire tourner les moteurs et les usines, et mener les marchandises à bon port.
    en: Keep engines and factories running, and get goods where they need to go.

- id: digital
  name:
    fr: Numérique et télécoms
    en: Digital and telecoms
  summary:
    fr: Créer des applications, installer des réseaux et réparer les appareils de tous les jours.
    en: Build apps, set up networks and repair everyday devices.

- id: health
  name:
    fr: Santé
    en: Health
  summary:
    fr: Prévenir les maladies, soigner et accompagner, du centre de santé à l'hôpital.
    en: Prevent illness and care for people, from the local clinic to the hospital.

- id: education
  name:
    fr: Éducation et formation
    en: Education and training
  summary:
    fr: Aider les enfants, les jeunes et les adultes à apprendre et à trouver leur voie.
    en: Help children, young people and adults to learn and find their way.

- id: commerce
  name:
    fr: Commerce et entreprise
    en: Trade and business
  summary:
    fr: Acheter, vendre et faire grandir une activité, au marché, en boutique ou en ligne.
    en: Buy, sell and grow a business, at the market, in a shop or online.

- id: finance
  name:
    fr: Finance et gestion
    en: Finance and administration
  summary:
    fr: Tenir les comptes, financer des projets et organiser la vie d'une entreprise.
    en: Keep the books, fund projects and keep a business organised.

- id: public
  name:
    fr: Droit et service public
    en: Law and public service
  summary:
    fr: Rendre la justice, protéger les personnes et la nature, et servir les citoyens.
    en: Deliver justice, protect people and nature, and serve the public.

- id: creative
  name:
    fr: Arts, artisanat et médias
    en: Arts, crafts and media
  summary:
    fr: Habiller, embellir, illustrer et informer grâce à ses idées et à son savoir-faire.
    en: Use ideas and skill to dress, style, illustrate and inform.
