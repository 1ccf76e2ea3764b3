- id: comptable
  title:
    fr: Comptable
    en: Accountant
  summary:
    fr: Tu enregistres tout ce qu'une entreprise gagne et dépense, pour qu'elle sache où elle en est.
    en: You record everything a business earns and spends so that it knows where it stands.
  tasks:
    - fr: Saisir les factures et vérifier les relevés de banque
      en: Enter invoices and check bank statements
    - fr: Préparer la paie et les déclarations d'impôts
      en: Prepare the payroll and tax returns
    - fr: Établir le bilan de l'année
      en: Draw up the yearly accounts
  qualities:
    fr: De l'ordre, de l'honnêteté et le respect des délais.
    en: Order, honesty and respect for deadlines.
  start:
    fr: Un Bac de gestion mène à un poste d'aide-comptable, un BTS ou une licence à celui de comptable. Ouvrir un cabinet est réglementé.
    en: A business Bac leads to an accounts clerk's job, and a BTS or degree to an accountant's. Opening a practice is regulated.
  selfEmployed: false
  tracks: [comptabilite-finance, bac-gestion]
  keywords:
    fr: compta, comptabilité, expert-comptable, auditeur, chiffres, impôts, bilan
    en: accounts, bookkeeper, chartered accountant, auditor, numbers, tax

- id: conseiller-bancaire
  title:
    fr: Conseiller, conseillère bancaire
    en: Bank adviser
  summary:
    fr: Tu aides des particuliers et des entreprises à gérer leurs comptes, à épargner et à emprunter.
    en: You help people and businesses to manage their accounts, save and borrow.
  tasks:
    - fr: Ouvrir des comptes et contrôler les pièces
      en: Open accounts and check documents
    - fr: Étudier les demandes de prêt
      en: Assess loan applications
    - fr: Expliquer le coût et les risques de chaque offre
      en: Explain the cost and risks of each offer
  qualities:
    fr: De la discrétion, du jugement et le sens du service.
    en: Discretion, judgement and a sense of service.
  start:
    fr: Prépare un BTS ou une licence en banque ou en gestion. Beaucoup débutent au guichet ou par un stage en agence.
    en: Take a BTS or degree in banking or management. Many start at the counter or with a branch placement.
  selfEmployed: false
  tracks: [comptabilite-finance, lycee-economique]
  keywords:
    fr: banque, banquier, banquière, argent, caissier, guichet, prêt
    en: bank, banker, money, cashier, teller, loan

- id: agent-microfinance
  title:
    fr: Agent, agente de microfinance
    en: Microfinance officer
  summary:
    fr: Tu proposes de l'épargne et de petits prêts aux vendeuses, aux artisans et aux paysans éloignés des banques.
    en: You bring savings and small loans to traders, artisans and farmers whom banks do not reach.
  tasks:
    - fr: Visiter les clients sur leur lieu de travail
      en: Visit clients where they work
    - fr: Estimer ce qu'ils peuvent rembourser sans danger
      en: Judge what they can safely repay
    - fr: Suivre les remboursements et animer des groupes
      en: Track repayments and lead group meetings
  qualities:
    fr: De l'intégrité, du tact et le goût du terrain.
    en: Integrity, tact and a liking for fieldwork.
  start:
    fr: Les institutions demandent souvent un Bac ou un BTS de gestion, puis te forment. Parler la langue des clients est un vrai atout.
    en: Lenders often ask for a business Bac or BTS, then train you. Speaking your clients' language is a real advantage.
  selfEmployed: false
  tracks: [comptabilite-finance, bac-gestion, lycee-economique]
  keywords:
    fr: microcrédit, agent de crédit, épargne, tontine, caisse, mobile money
    en: microcredit, loan officer, savings, credit union, mobile money

- id: conseiller-assurance
  title:
    fr: Conseiller, conseillère en assurance
    en: Insurance adviser
  summary:
    fr: Tu aides les gens à se protéger du coût d'un accident, d'une maladie ou d'un incendie.
    en: You help people protect themselves against the cost of an accident, illness or fire.
  tasks:
    - fr: Évaluer les risques d'un client
      en: Assess a client's risks
    - fr: Expliquer ce que le contrat couvre et ne couvre pas
      en: Explain what a policy does and does not cover
    - fr: Monter le dossier d'indemnisation après un sinistre
      en: Prepare the claim after a loss
  qualities:
    fr: De la clarté, de la persuasion et une lecture attentive des contrats.
    en: Clarity, persuasiveness and careful reading of contracts.
  start:
    fr: Débute en agence avec un BTS ou une licence en assurance, en commerce ou en droit. Devenir courtier exige un agrément.
    en: Start in an agency with a BTS or degree in insurance, business or law. Becoming a broker requires a licence.
  selfEmployed: true
  tracks: [comptabilite-finance, commerce-logistique, droit-administration]
  keywords:
    fr: assurance, assureur, courtier, mutuelle, contrat, accident
    en: insurance, insurer, broker, policy, claim, accident

- id: assistant-gestion
  title:
    fr: Assistant, assistante de gestion
    en: Office administrator
  summary:
    fr: Tu fais tourner le bureau d'une entreprise, d'une école ou d'une association.
    en: You keep the office of a business, school or association running.
  tasks:
    - fr: Rédiger les courriers et classer les dossiers
      en: Write letters and file records
    - fr: Tenir l'agenda et accueillir les visiteurs
      en: Manage the diary and welcome visitors
    - fr: Préparer les devis et relancer les factures
      en: Prepare quotes and chase invoices
  qualities:
    fr: Un français soigné et la capacité de suivre plusieurs affaires à la fois.
    en: Careful writing and the ability to follow several matters at once.
  start:
    fr: Un Bac ou un BTS de secrétariat ou de gestion convient. Les employeurs testent souvent le traitement de texte et le tableur.
    en: A Bac or BTS in office work or business will do. Employers often test word processing and spreadsheets.
  selfEmployed: false
  tracks: [bac-gestion, comptabilite-finance]
  keywords:
    fr: secrétaire, secrétariat, bureau, assistante de direction, ressources humaines, RH
    en: secretary, office, personal assistant, admin, human resources, HR
