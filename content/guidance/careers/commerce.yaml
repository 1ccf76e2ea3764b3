- id: commercant
  title:
    fr: Commerçant, commerçante
    en: Shopkeeper or trader
  summary:
    fr: Tu tiens un étal, une boutique ou un dépôt, et tu vis de la marge entre tes achats et tes ventes.
    en: You run a stall, shop or depot, and live on the margin between what you buy and what you sell.
  tasks:
    - fr: Négocier avec les fournisseurs
      en: Bargain with suppliers
    - fr: Présenter les produits et servir les clients
      en: Display goods and serve customers
    - fr: Compter la caisse, le stock et les crédits accordés
      en: Count the cash, the stock and the credit given
  qualities:
    fr: Le sens du contact et la discipline de séparer la caisse de l'argent de la maison.
    en: A way with people and the discipline to keep shop money apart from household money.
  start:
    fr: Travaille d'abord chez un commerçant, puis démarre avec un petit stock. La mairie t'indiquera les formalités et les taxes.
    en: Work for a trader first, then start with a small stock. The town hall can tell you about formalities and taxes.
  selfEmployed: true
  tracks: [apprentissage-commerce, bac-gestion]
  keywords:
    fr: boutique, boutiquier, vendeur, vendeuse, marché, grossiste, business, entrepreneur
    en: shop, seller, market, wholesaler, business, entrepreneur, retail

- id: commercial
  title:
    fr: Commercial, commerciale
    en: Sales representative
  summary:
    fr: Tu vas à la rencontre des clients pour leur proposer les produits ou les services d'une entreprise.
    en: You go out to meet customers and offer them a company's products or services.
  tasks:
    - fr: Chercher de nouveaux clients et prendre rendez-vous
      en: Find new customers and book meetings
    - fr: Faire une offre et négocier le contrat
      en: Make an offer and negotiate the contract
    - fr: Suivre les livraisons et les paiements
      en: Follow up deliveries and payments
  qualities:
    fr: De l'assurance et la force de repartir après un refus.
    en: Confidence and the strength to carry on after a refusal.
  start:
    fr: Un BTS commercial aide, et l'expérience de la vente compte beaucoup. Fais écrire dans ton contrat la part fixe et les commissions.
    en: A sales BTS helps, and selling experience counts for a lot. Have your fixed pay and commission written into your contract.
  selfEmployed: false
  tracks: [commerce-logistique, apprentissage-commerce, bac-gestion]
  keywords:
    fr: vente, vendeur, agent commercial, représentant, délégué, négocier, immobilier
    en: sales, salesperson, sales agent, rep, negotiating, estate agent

- id: vendeur-en-ligne
  title:
    fr: Vendeur, vendeuse en ligne
    en: Online seller
  summary:
    fr: "Ta vitrine est un téléphone : tu vends par messagerie ou sur un site et tu fais livrer."
    en: "Your shop window is a phone: you sell by messaging app or website and arrange delivery."
  tasks:
    - fr: Photographier et décrire fidèlement les articles
      en: Photograph items and describe them honestly
    - fr: Prendre les commandes et vérifier les paiements
      en: Take orders and verify payments
    - fr: Organiser les livraisons et les retours
      en: Arrange deliveries and returns
  qualities:
    fr: De la réactivité, de la fiabilité et de la méfiance envers les faux reçus.
    en: Quick replies, reliability and a wary eye for fake receipts.
  start:
    fr: Apprends à calculer une marge, puis teste quelques articles dans ta ville. Vérifie l'âge requis pour un compte marchand.
    en: Learn to work out a margin, then test a few items in your town. Check the age required for a merchant account.
  selfEmployed: true
  tracks: [apprentissage-commerce, commerce-logistique]
  keywords:
    fr: e-commerce, vente en ligne, WhatsApp, boutique en ligne, business, livraison
    en: e-commerce, online shop, WhatsApp, online business, delivery

- id: responsable-marketing
  title:
    fr: Responsable marketing
    en: Marketing manager
  summary:
    fr: Tu étudies ce que veulent les clients pour décider quel produit lancer, à quel prix et avec quel message.
    en: You study what customers want in order to decide which product to launch, at what price and with what message.
  tasks:
    - fr: Enquêter sur les clients et les concurrents
      en: Research customers and competitors
    - fr: Imaginer des campagnes et des promotions
      en: Devise campaigns and promotions
    - fr: Comparer les ventes au budget dépensé
      en: Compare sales with the money spent
  qualities:
    fr: De la créativité, le goût des chiffres et l'art de convaincre une équipe.
    en: Creativity, a taste for figures and the knack of winning over a team.
  start:
    fr: Après une licence ou un master en marketing, on commence en général comme assistant ou dans la vente.
    en: After a bachelor's or master's degree in marketing, people usually start as an assistant or in sales.
  selfEmployed: false
  tracks: [commerce-logistique, arts-communication, lycee-economique]
  keywords:
    fr: marketing, pub, publicité, marque, manager, événementiel, chef de produit
    en: marketing, ads, advertising, brand, manager, events, product manager

- id: gerant-cooperative
  title:
    fr: Gérant, gérante de coopérative
    en: Cooperative manager
  summary:
    fr: Tu aides des producteurs ou des artisans à acheter et à vendre ensemble pour obtenir de meilleurs prix.
    en: You help farmers or artisans to buy and sell together so that they get better prices.
  tasks:
    - fr: Organiser la collecte, la pesée et le stockage
      en: Organise collection, weighing and storage
    - fr: Conclure des ventes groupées
      en: Agree bulk sales
    - fr: Payer les membres et leur présenter les comptes
      en: Pay the members and show them the accounts
  qualities:
    fr: De la transparence, de la diplomatie et la pratique des langues locales.
    en: Openness, diplomacy and command of local languages.
  start:
    fr: Avec un diplôme de gestion ou d'agriculture, débute comme magasinier ou aide-comptable dans une coopérative.
    en: With a business or farming qualification, begin as a storekeeper or accounts clerk in a cooperative.
  selfEmployed: false
  tracks: [formation-agricole, commerce-logistique, bac-gestion]
  keywords:
    fr: coopérative, groupement, GIE, gérant, agrobusiness, cacao, anacarde
    en: cooperative, co-op, farmers' group, manager, agribusiness, cocoa, cashew
