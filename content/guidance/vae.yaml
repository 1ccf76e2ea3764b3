title:
  fr: Faire reconnaître son expérience (VAE)
  en: Getting your experience recognised (VAE)
summary:
  fr: La validation des acquis de l'expérience permet d'obtenir tout ou partie d'un diplôme grâce à ce que vous avez appris en travaillant. Vous réunissez des preuves, puis un jury décide.
  en: Recognition of prior learning (VAE) lets you earn all or part of a qualification through what you have learned at work. You gather evidence, then a panel decides.
ask:
  fr: La VAE n'existe pas dans tous les pays ni pour tous les diplômes. La durée d'expérience exigée, les preuves admises et les frais varient. Renseignez-vous au ministère chargé de la formation professionnelle, à la chambre de métiers ou dans l'établissement qui délivre le diplôme. Personne ne peut vous garantir le résultat.
  en: VAE does not exist in every country or for every qualification. The experience required, the evidence accepted and the fees vary. Ask the ministry for vocational training, the chamber of trades or the school that awards the qualification. Nobody can guarantee you the result.
keywords:
  fr: VAE, validation des acquis, expérience, diplôme, certificat, artisan, sans diplôme, jury, livret
  en: VAE, prior learning, RPL, experience, diploma, certificate, artisan, no diploma, panel
items:
  - id: vae-conseil
    title:
      fr: Rencontrer un conseiller
      en: Meet an adviser
    detail:
      fr: Demandez si la VAE est ouverte dans votre métier, ce qu'elle coûte et si quelqu'un peut vous aider à rédiger.
      en: Ask whether VAE is open in your trade, what it costs and whether someone can help you with the writing.
    evidence: false
  - id: vae-diplome
    title:
      fr: Choisir le diplôme visé
      en: Choose the qualification
    detail:
      fr: Procurez-vous son référentiel, c'est-à-dire la liste des compétences attendues. Comparez-le à ce que vous faites vraiment.
      en: Get its standard, which lists the skills expected. Compare it with what you really do.
    evidence: false
  - id: vae-identite
    title:
      fr: Préparer une pièce d'identité
      en: Prepare an identity document
    detail:
      fr: Faites une copie lisible d'une pièce valide. Vérifiez que votre nom s'écrit de la même façon sur tous vos papiers.
      en: Make a legible copy of a valid document. Check that your name is spelt the same way on all your papers.
    evidence: true
  - id: vae-parcours
    title:
      fr: Écrire votre CV
      en: Write your CV
    detail:
      fr: Indiquez chaque activité avec ses dates, son lieu et vos tâches, y compris le travail à votre compte, familial ou bénévole.
      en: List each activity with its dates, place and your tasks, including self-employed, family and voluntary work.
    evidence: true
  - id: vae-activite
    title:
      fr: Prouver vos années d'activité
      en: Prove your years of work
    detail:
      fr: Réunissez certificats de travail, contrats ou bulletins de paie. Sans employeur, demandez si une carte d'artisan, des factures ou des témoignages sont acceptés.
      en: Gather employer letters, contracts or pay slips. If you had no employer, ask whether a trade card, invoices or witness statements are accepted.
    evidence: true
  - id: vae-formations
    title:
      fr: Rassembler vos attestations de formation
      en: Gather your training certificates
    detail:
      fr: Ajoutez, si vous en avez, vos diplômes et vos attestations de stage ou de fin d'apprentissage. Gardez les originaux.
      en: Add any diplomas and any placement or apprenticeship certificates you have. Keep the originals.
    evidence: true
  - id: vae-recevabilite
    title:
      fr: Déposer le dossier de recevabilité
      en: Submit the eligibility file
    detail:
      fr: Ce premier dossier, souvent appelé livret 1, sert à vérifier que votre expérience correspond au diplôme. Conservez une copie et le reçu.
      en: This first file, often called livret 1, is used to check that your experience matches the qualification. Keep a copy and the receipt.
    evidence: true
  - id: vae-accord
    title:
      fr: Recevoir la décision de recevabilité
      en: Receive the eligibility decision
    detail:
      fr: Un avis favorable vous autorise à continuer, mais ne donne pas encore le diplôme. Notez combien de temps il reste valable.
      en: A favourable decision lets you continue but does not yet award the qualification. Note how long it stays valid.
    evidence: true
  - id: vae-realisations
    title:
      fr: Montrer vos réalisations
      en: Show your work
    detail:
      fr: Choisissez des photos, des plans, des devis ou des rapports dont vous êtes l'auteur. Masquez les informations personnelles de vos clients.
      en: Choose photos, plans, quotes or reports of your own work. Hide your customers' personal details.
    evidence: true
  - id: vae-dossier
    title:
      fr: Rédiger le dossier d'expérience
      en: Write the experience file
    detail:
      fr: "Dans ce livret 2, racontez des situations réelles : le problème, ce que vous avez fait, pourquoi, et le résultat. Reliez chacune à une compétence du diplôme."
      en: "In this livret 2, describe real situations: the problem, what you did, why, and the result. Link each one to a skill in the qualification."
    evidence: true
  - id: vae-jury
    title:
      fr: Passer devant le jury
      en: Meet the panel
    detail:
      fr: Entraînez-vous à expliquer votre travail à voix haute. Demandez à l'avance s'il y a une épreuve pratique et dans quelle langue vous pourrez répondre.
      en: Practise explaining your work aloud. Ask beforehand whether there is a practical test and which language you may answer in.
    evidence: false
  - id: vae-resultat
    title:
      fr: Garder le résultat et prévoir la suite
      en: Keep the result and plan what comes next
    detail:
      fr: Le jury accorde tout le diplôme, une partie ou rien. S'il manque des compétences, demandez comment les compléter et dans quel délai.
      en: The panel awards all, part or none of the qualification. If skills are missing, ask how to complete them and by when.
    evidence: true
