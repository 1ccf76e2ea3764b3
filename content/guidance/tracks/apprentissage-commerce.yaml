title:
  fr: Apprentissage du commerce
  en: Apprenticeship in trade
summary:
  fr: Auprès d'un commerçant ou d'une coopérative, tu apprends à acheter, à vendre et à tenir une caisse, avant de lancer ta propre activité.
  en: With a trader or a cooperative, you learn to buy, sell and handle cash before starting a business of your own.
after: BEPC
kind: apprenticeship
themes: [E, S, C]
suits:
  fr: Tu parles facilement aux gens, tu aimes négocier et tu repères ce qui manque dans ton quartier.
  en: You talk to people easily, enjoy bargaining and spot what your neighbourhood lacks.
entry:
  fr: Savoir lire, écrire et compter, avoir l'âge légal et l'accord de ta famille. Un diplôme de vente peut demander le BEPC.
  en: You need reading, writing and arithmetic, the legal age and your family's consent. A sales certificate may require the BEPC.
length:
  fr: 1 à 2 ans
  en: 1 to 2 years
subjects:
  - fr: Vente et négociation
    en: Selling and bargaining
  - fr: Caisse et bénéfice
    en: Cash and profit
  - fr: Gestion du stock
    en: Stock keeping
  - fr: Paiement mobile et vente en ligne
    en: Mobile money and online selling
steps:
  - fr: Demander à cinq voisins quel produit ils ont du mal à trouver
    en: Ask five neighbours which product they struggle to find
  - fr: Calculer le bénéfice possible sur ce produit, transport compris
    en: Work out the possible profit on that product, transport included
  - fr: Chercher avec ma famille un commerçant sérieux prêt à me former
    en: With my family, look for a reliable trader willing to train me
  - fr: Fixer par écrit mes tâches, mes horaires et la durée
    en: Agree my tasks, hours and training period in writing
  - fr: Suivre un cours de gestion pour petites entreprises
    en: Take a course in running a small business
  - fr: Tester mon idée avec un tout petit stock, sans m'endetter
    en: Test my idea with very little stock and no debt
ask:
  fr: "L'âge pour travailler et les formalités d'un commerce varient : vois la chambre de commerce ou la mairie. Refuse toute offre où il faut payer puis recruter d'autres vendeurs."
  en: "Working age and business formalities vary: ask the chamber of commerce or the town hall. Refuse any offer where you must pay and then recruit other sellers."
keywords:
  fr: commerce, vendre, boutique, marché, business, entrepreneur, à mon compte, sans diplôme
  en: trade, selling, shop, market, business, entrepreneur, own boss, no diploma
