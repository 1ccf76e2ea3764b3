title:
  fr: Apprentissage en atelier ou en garage
  en: Workshop or garage apprenticeship
summary:
  fr: Tu apprends auprès d'un maître artisan la mécanique, la soudure, la menuiserie, le froid ou la réparation de téléphones, parfois avec des cours en centre.
  en: You learn mechanics, welding, carpentry, refrigeration or phone repair from a skilled artisan, sometimes with classes at a centre.
after: BEPC
kind: apprenticeship
themes: [R, C, I]
suits:
  fr: Tu retiens mieux en faisant qu'en écoutant, et tu aimerais avoir un jour ton propre atelier.
  en: You learn better by doing than by listening, and would like your own workshop one day.
entry:
  fr: Avoir l'âge légal de l'apprentissage et l'accord d'un parent ou tuteur. Le BEPC aide, mais il est rarement obligatoire.
  en: You must be of legal age for an apprenticeship and have a parent's or guardian's consent. The BEPC helps but is rarely required.
length:
  fr: 2 à 4 ans
  en: 2 to 4 years
subjects:
  - fr: Outils et gestes du métier
    en: Tools and techniques
  - fr: Recherche de pannes
    en: Fault finding
  - fr: Sécurité à l'atelier
    en: Workshop safety
  - fr: Devis et accueil du client
    en: Quotes and customer care
steps:
  - fr: Visiter un atelier du quartier avec un adulte de ma famille
    en: Visit a local workshop with an adult from my family
  - fr: Demander à d'anciens apprentis ce qu'ils y ont vraiment appris
    en: Ask former apprentices what they really learned there
  - fr: Faire quelques jours d'essai, avec des protections adaptées
    en: Do a few trial days, with the right protective gear
  - fr: Signer avec mon tuteur un contrat qui fixe durée, horaires et frais
    en: Sign a contract with my guardian that sets length, hours and fees
  - fr: Tenir un carnet des travaux que je sais faire sans aide
    en: Keep a log of the jobs I can do without help
  - fr: Passer un certificat de qualification reconnu
    en: Take a recognised trade certificate
ask:
  fr: L'âge minimum, le contrat et les certificats (CQP, CQM ou autres) dépendent du pays. La chambre de métiers te renseigne. En cas de danger ou de mauvais traitement, parle à un adulte de confiance ou à l'inspection du travail.
  en: Minimum age, contracts and certificates (CQP, CQM or others) depend on the country. Ask the chamber of trades. If you are in danger or badly treated, tell a trusted adult or the labour inspectorate.
keywords:
  fr: apprenti, garage, mécano, soudure, moto, réparation, patron, sans diplôme, CQP
  en: apprentice, garage, mechanic, welding, motorbike, repair, no diploma, learn a trade
