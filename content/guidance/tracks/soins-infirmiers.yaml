title:
  fr: Études d'infirmier ou de sage-femme
  en: Nursing and midwifery
summary:
  fr: Tu alternes cours et stages dans une école de santé pour obtenir un diplôme d'État ou une licence, puis soigner en ville comme au village.
  en: You alternate classes and placements at a health school to earn a state diploma or degree, then care for people in towns or villages.
after: BAC
kind: technical
themes: [S, I, R]
suits:
  fr: Tu veux être proche des patients, tu sais rassurer et les gardes de nuit ne te font pas peur.
  en: You want to be close to patients, know how to reassure people and are not put off by night shifts.
entry:
  fr: Le plus souvent le Bac, un concours et une visite médicale. Une série scientifique est parfois exigée.
  en: Usually the Bac, an entrance exam and a medical check. A science stream is sometimes required.
length:
  fr: 3 ans en général
  en: Usually 3 years
subjects:
  - fr: Anatomie
    en: Anatomy
  - fr: Techniques de soins
    en: Nursing skills
  - fr: Santé de la mère et de l'enfant
    en: Mother and child health
  - fr: Santé publique
    en: Public health
steps:
  - fr: Discuter avec un infirmier ou une sage-femme du centre de santé
    en: Talk to a nurse or midwife at the health centre
  - fr: Lire le dernier avis de concours et noter les conditions
    en: Read the latest entrance exam notice and note the conditions
  - fr: Traiter d'anciens sujets en temps limité
    en: Work through past papers against the clock
  - fr: Réunir mon acte de naissance, mes diplômes et un certificat médical
    en: Gather my birth certificate, diplomas and a medical certificate
  - fr: Passer le concours ou postuler dans une école agréée
    en: Sit the exam or apply to an approved school
  - fr: Mettre mes vaccins à jour avant le premier stage
    en: Bring my vaccinations up to date before the first placement
ask:
  fr: Le ministère chargé de ces écoles publie les séries admises et les limites d'âge. Demande à la direction de la santé si l'école prépare bien au diplôme d'État.
  en: The ministry in charge of these schools publishes accepted streams and age limits. Ask the health office whether a school really leads to the state diploma.
keywords:
  fr: infirmière, sage-femme, école de santé, paramédical, concours santé, maternité, soins
  en: nurse, midwife, nursing school, health school, maternity, care
