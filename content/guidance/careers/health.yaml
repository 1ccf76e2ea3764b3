- id: medecin
  title:
    fr: Médecin
    en: Doctor
  summary:
    fr: Tu cherches de quoi souffre un patient, tu choisis son traitement et tu l'aides à rester en bonne santé.
    en: You find out what is wrong with a patient, choose the treatment and help them stay well.
  tasks:
    - fr: Interroger et examiner les malades
      en: Question and examine patients
    - fr: Prescrire des analyses et des traitements
      en: Order tests and prescribe treatment
    - fr: Assurer les gardes avec l'équipe de soins
      en: Cover on-call shifts with the care team
  qualities:
    fr: De l'écoute, une grande capacité de travail et le respect du secret médical.
    en: Good listening, a great capacity for work and respect for confidentiality.
  start:
    fr: Il faut un doctorat en médecine et l'inscription à l'Ordre. La chirurgie ou la pédiatrie demandent plusieurs années de plus.
    en: You need a medical degree and registration with the medical council. Surgery or paediatrics takes several more years.
  selfEmployed: true
  tracks: [medecine-pharmacie, lycee-scientifique]
  keywords:
    fr: docteur, toubib, hôpital, chirurgien, pédiatre, gynécologue, soigner, médecine
    en: doctor, physician, hospital, surgeon, paediatrician, gynaecologist, medicine

- id: infirmier
  title:
    fr: Infirmier, infirmière
    en: Nurse
  summary:
    fr: Tu donnes les soins et tu surveilles les malades. En zone rurale, tu peux diriger un poste de santé.
    en: You give treatment and watch over patients. In a rural area you may run a health post.
  tasks:
    - fr: Faire les pansements, les injections et les perfusions
      en: Do dressings, injections and drips
    - fr: Suivre l'état des patients et donner l'alerte
      en: Monitor patients and raise the alarm
    - fr: Vacciner et conseiller les familles
      en: Vaccinate and advise families
  qualities:
    fr: De l'attention, de la résistance à la fatigue et de la douceur.
    en: Attentiveness, stamina and gentleness.
  start:
    fr: Obtiens le diplôme d'État ou la licence en soins infirmiers dans une école agréée, où l'on entre souvent sur concours.
    en: Earn the state diploma or a nursing degree at an approved school, often entered by exam.
  selfEmployed: false
  tracks: [soins-infirmiers, lycee-scientifique]
  keywords:
    fr: infirmière, piqûre, dispensaire, hôpital, soins, major, clinique
    en: nursing, injection, clinic, hospital, care, health centre

- id: sage-femme
  title:
    fr: Sage-femme, maïeuticien
    en: Midwife
  summary:
    fr: Tu accompagnes les femmes pendant la grossesse, l'accouchement et les premières semaines du bébé.
    en: You support women through pregnancy, birth and the baby's first weeks.
  tasks:
    - fr: Mener les consultations prénatales
      en: Hold antenatal check-ups
    - fr: Conduire l'accouchement et repérer les complications
      en: Deliver babies and spot complications
    - fr: Conseiller sur l'allaitement et la planification familiale
      en: Advise on breastfeeding and family planning
  qualities:
    fr: Des décisions rapides et une présence rassurante, de jour comme de nuit.
    en: Quick decisions and a reassuring presence, day and night.
  start:
    fr: La formation se fait en école de santé, avec de nombreux stages en maternité, et mène à un diplôme d'État ou à une licence.
    en: You train at a health school, with many maternity placements, for a state diploma or a degree.
  selfEmployed: false
  tracks: [soins-infirmiers, lycee-scientifique]
  keywords:
    fr: accouchement, bébé, grossesse, maternité, accoucheuse, naissance
    en: birth, baby, pregnancy, maternity, delivery, midwifery

- id: pharmacien
  title:
    fr: Pharmacien, pharmacienne
    en: Pharmacist
  summary:
    fr: Spécialiste du médicament, tu veilles à ce que chacun reçoive un produit sûr, à la bonne dose.
    en: As the expert on medicines, you see that everyone gets a safe product at the right dose.
  tasks:
    - fr: Vérifier les ordonnances et expliquer les prises
      en: Check prescriptions and explain how to take them
    - fr: Gérer les stocks et les dates de péremption
      en: Manage stock and expiry dates
    - fr: Repérer et signaler les faux médicaments
      en: Detect and report fake medicines
  qualities:
    fr: Une grande exactitude, de la mémoire et le sens du conseil.
    en: Great accuracy, a good memory and a gift for advice.
  start:
    fr: Le doctorat en pharmacie mène à l'officine, à l'hôpital ou au laboratoire. Ouvrir une pharmacie exige une autorisation.
    en: A pharmacy degree leads to work in a chemist's, a hospital or a laboratory. Opening a pharmacy requires a licence.
  selfEmployed: true
  tracks: [medecine-pharmacie, lycee-scientifique]
  keywords:
    fr: pharmacie, médicaments, comprimés, ordonnance, labo, chimie
    en: pharmacy, chemist, medicines, tablets, prescription, lab

- id: aide-soignant
  title:
    fr: Aide-soignant, aide-soignante
    en: Healthcare assistant
  summary:
    fr: Sous la responsabilité d'un infirmier, tu veilles au confort et à la propreté des malades.
    en: Under a nurse's supervision, you keep patients comfortable and clean.
  tasks:
    - fr: Aider à se laver, à manger et à se déplacer
      en: Help people to wash, eat and move around
    - fr: Refaire les lits et désinfecter le matériel
      en: Make beds and disinfect equipment
    - fr: Signaler tout changement chez un patient
      en: Report any change in a patient
  qualities:
    fr: De la bienveillance, de la discrétion et de l'endurance.
    en: Kindness, discretion and stamina.
  start:
    fr: Suis une formation d'aide-soignant ou d'auxiliaire reconnue par l'État. Le titre et le niveau d'entrée changent selon le pays.
    en: Take a state-recognised course for care assistants. The job title and entry level differ by country.
  selfEmployed: false
  tracks: [aide-soins-enfance]
  keywords:
    fr: auxiliaire de santé, garde-malade, brancardier, agent de santé, hôpital
    en: nursing aide, carer, orderly, health worker, hospital
