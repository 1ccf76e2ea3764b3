- id: avocat
  title:
    fr: Avocat, avocate
    en: Lawyer
  summary:
    fr: Tu conseilles des personnes et des entreprises sur leurs droits et tu les défends devant la justice.
    en: You advise people and businesses on their rights and defend them in court.
  tasks:
    - fr: Étudier le dossier et rechercher les textes de loi
      en: Study the case and research the law
    - fr: Rédiger des contrats et des conclusions
      en: Draft contracts and written arguments
    - fr: Négocier un accord ou plaider au tribunal
      en: Negotiate a settlement or plead in court
  qualities:
    fr: De l'éloquence, de la ténacité et le respect du secret professionnel.
    en: Eloquence, tenacity and respect for confidentiality.
  start:
    fr: Il faut en général un master en droit, un examen professionnel et un stage en cabinet. Le barreau de ton pays précise les conditions.
    en: You usually need a master's in law, a professional exam and training in a firm. Your country's bar association gives the conditions.
  selfEmployed: true
  tracks: [droit-administration, lycee-litteraire]
  keywords:
    fr: avocat, juriste, droit, défendre, tribunal, notaire, procès
    en: lawyer, barrister, solicitor, attorney, law, court, notary

- id: magistrat
  title:
    fr: Magistrat, magistrate
    en: Judge or prosecutor
  summary:
    fr: Juge, tu tranches les conflits selon la loi. Procureur, tu poursuis les infractions au nom de la société.
    en: As a judge you settle disputes by law. As a prosecutor you pursue offences on behalf of society.
  tasks:
    - fr: Examiner les preuves d'une affaire
      en: Examine the evidence in a case
    - fr: Entendre les parties et les témoins
      en: Hear the parties and witnesses
    - fr: Rédiger des décisions ou des réquisitions motivées
      en: Write reasoned rulings or submissions
  qualities:
    fr: De l'impartialité et la force de résister aux pressions.
    en: Impartiality and the strength to resist pressure.
  start:
    fr: Après des études de droit, souvent jusqu'au master, passe le concours de la magistrature, suivi d'une formation judiciaire.
    en: After law studies, often to master's level, sit the judicial entrance exam, which is followed by judicial training.
  selfEmployed: false
  tracks: [droit-administration, lycee-litteraire]
  keywords:
    fr: juge, procureur, justice, tribunal, magistrature, greffier, loi
    en: judge, prosecutor, magistrate, justice, court, clerk, law

- id: administrateur-public
  title:
    fr: Cadre de l'administration
    en: Public administrator
  summary:
    fr: Dans une mairie, une préfecture ou un ministère, tu organises les services dont les citoyens ont besoin.
    en: In a town hall, prefecture or ministry, you organise the services that citizens need.
  tasks:
    - fr: Instruire les dossiers et rédiger les actes
      en: Process files and draft official documents
    - fr: Préparer et suivre un budget public
      en: Prepare and monitor a public budget
    - fr: Encadrer les agents qui reçoivent les usagers
      en: Lead the staff who serve the public
  qualities:
    fr: Le sens de l'intérêt général et le souci de traiter chacun de la même façon.
    en: Public spirit and a concern to treat everyone alike.
  start:
    fr: On entre surtout par concours, souvent celui d'une école nationale d'administration. Personne n'a le droit de te vendre une place.
    en: Entry is mainly by exam, often for a national school of administration. Nobody has the right to sell you a place.
  selfEmployed: false
  tracks: [droit-administration, comptabilite-finance, lycee-economique]
  keywords:
    fr: fonctionnaire, ENA, préfet, mairie, diplomate, impôts, trésor, douanier
    en: civil servant, government, prefect, town hall, diplomat, tax, treasury, customs

- id: policier-gendarme
  title:
    fr: Policier, policière ou gendarme
    en: Police officer or gendarme
  summary:
    fr: Tu protèges les personnes et les biens et tu fais appliquer la loi dans le respect des droits de chacun.
    en: You protect people and property and enforce the law while respecting everyone's rights.
  tasks:
    - fr: Patrouiller et porter secours
      en: Patrol and give help in emergencies
    - fr: Recevoir les plaintes et écouter les victimes
      en: Take complaints and listen to victims
    - fr: Enquêter et rédiger des procès-verbaux
      en: Investigate and write reports
  qualities:
    fr: De la maîtrise de soi, de la droiture et du courage, car le métier expose au danger.
    en: Self-control, honesty and courage, since the job can be dangerous.
  start:
    fr: Les concours s'ouvrent avec le BEPC, le Bac ou un diplôme supérieur selon le grade, avec des épreuves physiques et médicales. Fie-toi aux seuls avis officiels.
    en: Entrance exams need the BEPC, the Bac or a degree depending on rank, with fitness and medical tests. Trust official notices only.
  selfEmployed: false
  tracks: [droit-administration, lycee-litteraire, lycee-scientifique]
  keywords:
    fr: police, gendarmerie, commissaire, enquêteur, sécurité, corps habillés, militaire
    en: police, gendarme, detective, security, uniform, officer, military

- id: agent-eaux-forets
  title:
    fr: Agent, agente des eaux et forêts
    en: Forestry and wildlife officer
  summary:
    fr: Tu protèges les forêts, les cours d'eau et les animaux sauvages avec les villages qui en vivent.
    en: You protect forests, rivers and wildlife together with the villages that depend on them.
  tasks:
    - fr: Surveiller les parcs et contrôler les coupes de bois
      en: Patrol parks and check logging
    - fr: Conduire des pépinières et des reboisements
      en: Run tree nurseries and replanting
    - fr: Prévenir les feux de brousse et le braconnage
      en: Prevent bush fires and poaching
  qualities:
    fr: L'amour de la nature, de l'endurance et le sens du dialogue.
    en: Love of nature, stamina and a readiness to talk.
  start:
    fr: Le recrutement se fait souvent sur concours, puis en école forestière. Dans plusieurs pays, il comprend une formation militaire.
    en: Recruitment is often by exam, followed by forestry school. In several countries it includes military training.
  selfEmployed: false
  tracks: [formation-agricole, agronomie-environnement]
  keywords:
    fr: forestier, garde, écogarde, nature, environnement, arbres, parc, animaux sauvages
    en: forester, ranger, nature, environment, trees, park, wildlife
