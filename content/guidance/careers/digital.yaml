- id: developpeur
  title:
    fr: Développeur, développeuse
    en: Software developer
  summary:
    fr: Tu écris les programmes qui font marcher un site, une application ou un service de paiement.
    en: You write the programs behind a website, an app or a payment service.
  tasks:
    - fr: Comprendre le besoin des utilisateurs
      en: Understand what users need
    - fr: Écrire et tester le code
      en: Write and test code
    - fr: Corriger les erreurs et publier des mises à jour
      en: Fix bugs and release updates
  qualities:
    fr: De la logique, de la patience et l'envie d'apprendre sans cesse.
    en: Logic, patience and a wish to keep learning.
  start:
    fr: Un BTS, une licence ou une école de code donne les bases. Des projets qui fonctionnent prouvent ce que tu sais faire.
    en: A BTS, a degree or a coding school gives you the basics. Working projects prove what you can do.
  selfEmployed: true
  tracks: [informatique-reseaux, lycee-scientifique]
  keywords:
    fr: informaticien, programmeur, codeur, appli, site web, jeux vidéo, ordinateur
    en: programmer, coder, app, website, video games, computer, software engineer

- id: technicien-reseaux
  title:
    fr: Technicien, technicienne réseaux et télécoms
    en: Network and telecoms technician
  summary:
    fr: Tu relies les foyers et les entreprises au téléphone et à Internet, et tu protèges leurs connexions.
    en: You connect homes and businesses to phone and internet services, and keep their connections safe.
  tasks:
    - fr: Installer la fibre, les antennes et les routeurs
      en: Install fibre, aerials and routers
    - fr: Configurer les accès et leur sécurité
      en: Set up access and security
    - fr: Localiser une coupure et rétablir le service
      en: Locate an outage and restore service
  qualities:
    fr: De la méthode et des explications simples pour les clients.
    en: A methodical approach and simple explanations for customers.
  start:
    fr: Choisis un BTS ou une licence en réseaux. Un Bac en électronique et une formation à la fibre permettent aussi de débuter sur le terrain.
    en: Choose a BTS or degree in networks. An electronics Bac plus fibre training can also get you started in the field.
  selfEmployed: true
  tracks: [informatique-reseaux, bac-industriel]
  keywords:
    fr: réseau, wifi, internet, fibre, antenne, télécom, cybersécurité, informaticien
    en: network, wifi, internet, fibre, mast, telecoms, cybersecurity, IT support

- id: reparateur-telephones
  title:
    fr: Réparateur, réparatrice de téléphones
    en: Phone repairer
  summary:
    fr: Tu donnes une seconde vie aux téléphones, aux tablettes et aux ordinateurs.
    en: You give phones, tablets and computers a second life.
  tasks:
    - fr: Tester les circuits au multimètre
      en: Test circuits with a multimeter
    - fr: Changer écrans, batteries et connecteurs
      en: Replace screens, batteries and ports
    - fr: Sauvegarder les données et réinstaller le système
      en: Back up data and reinstall the system
  qualities:
    fr: Des doigts précis et un respect total de la vie privée des clients.
    en: Precise fingers and complete respect for customers' privacy.
  start:
    fr: Apprends auprès d'un réparateur ou en cours d'électronique. Exerce-toi sur des appareils hors d'usage avant d'ouvrir ton kiosque.
    en: Learn from a repairer or on an electronics course. Practise on dead devices before opening your own stall.
  selfEmployed: true
  tracks: [apprentissage-atelier, bac-industriel]
  keywords:
    fr: portable, téléphone, smartphone, écran cassé, dépanneur, électronique
    en: mobile, phone, smartphone, broken screen, repair, electronics

- id: analyste-donnees
  title:
    fr: Analyste de données
    en: Data analyst
  summary:
    fr: Tu fais parler les chiffres d'une enquête ou d'une entreprise pour aider à prendre de bonnes décisions.
    en: You make sense of survey or business figures to help people take good decisions.
  tasks:
    - fr: Rassembler les données et corriger les erreurs
      en: Gather data and clean up errors
    - fr: Calculer des indicateurs et repérer les tendances
      en: Calculate indicators and spot trends
    - fr: Présenter les résultats en graphiques clairs
      en: Present findings in clear charts
  qualities:
    fr: Un esprit critique et le goût des statistiques.
    en: A critical mind and a taste for statistics.
  start:
    fr: Fais une licence ou un master en statistique, en informatique ou en économie. Entraîne-toi sur des données publiques.
    en: Take a bachelor's or master's degree in statistics, computing or economics. Practise on public data.
  selfEmployed: false
  tracks: [informatique-reseaux, comptabilite-finance, lycee-scientifique]
  keywords:
    fr: data, statisticien, statistiques, maths, Excel, intelligence artificielle, IA
    en: data, statistician, statistics, maths, Excel, artificial intelligence, AI

- id: community-manager
  title:
    fr: Animateur, animatrice de réseaux sociaux
    en: Social media manager
  summary:
    fr: Tu fais vivre en ligne l'image d'une marque, d'un artiste ou d'une association.
    en: You run the online presence of a brand, an artist or an association.
  tasks:
    - fr: Préparer des textes, des images et des vidéos
      en: Prepare posts, pictures and videos
    - fr: Répondre aux messages et modérer les commentaires
      en: Answer messages and moderate comments
    - fr: Mesurer ce qui intéresse le public
      en: Measure what interests the audience
  qualities:
    fr: Une bonne orthographe, des idées et du tact face aux critiques.
    en: Good spelling, ideas and tact when criticised.
  start:
    fr: Étudie la communication ou le marketing, et gère la page d'un club ou d'un petit commerce pour montrer tes résultats.
    en: Study communication or marketing, and run the page of a club or small shop to show your results.
  selfEmployed: true
  tracks: [arts-communication, commerce-logistique]
  keywords:
    fr: community manager, influenceur, créateur de contenu, TikTok, Facebook, youtubeur
    en: community manager, influencer, content creator, TikTok, Facebook, YouTuber
