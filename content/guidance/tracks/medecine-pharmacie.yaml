title:
  fr: Médecine et pharmacie
  en: Medicine and pharmacy
summary:
  fr: Des études longues, à la faculté puis à l'hôpital, pour comprendre les maladies et leurs traitements. Elles se terminent par un doctorat.
  en: Long studies, at university and then in hospital, to understand diseases and their treatment. They end with a doctor's degree.
after: BAC
kind: university
themes: [I, S]
suits:
  fr: Le corps humain te passionne et tu peux travailler avec régularité pendant de longues années.
  en: The human body fascinates you and you can work steadily for many years.
entry:
  fr: Un Bac scientifique avec de très bonnes notes. La sélection se fait sur dossier, sur concours ou à la fin de la première année.
  en: A science Bac with very good marks. Selection is by school record, by entrance exam or at the end of the first year.
length:
  fr: 6 à 8 ans, hors spécialité
  en: 6 to 8 years before specialising
subjects:
  - fr: Anatomie et physiologie
    en: Anatomy and physiology
  - fr: Chimie et biochimie
    en: Chemistry and biochemistry
  - fr: Maladies et médicaments
    en: Diseases and medicines
  - fr: Stages hospitaliers
    en: Hospital placements
steps:
  - fr: Poser trois questions sur ses études à un médecin ou à un pharmacien
    en: Ask a doctor or pharmacist three questions about their studies
  - fr: Me renseigner sur la sélection et la limite d'âge à la faculté
    en: Find out about selection and age limits at the faculty
  - fr: Bâtir un planning de révision en SVT, chimie et physique
    en: Draw up a revision plan for biology, chemistry and physics
  - fr: Étudier avec ma famille le budget et les bourses possibles
    en: Go over the budget and possible grants with my family
  - fr: Choisir une deuxième voie en santé ou en sciences
    en: Pick a second option in health or science
  - fr: Obtenir le Bac et déposer ma candidature à temps
    en: Pass the Bac and apply on time
ask:
  fr: Le nombre de places et la durée changent selon le pays. Interroge la scolarité de la faculté. Pour une école privée, vérifie auprès de l'Ordre des médecins ou des pharmaciens que le diplôme permet d'exercer.
  en: Places and course length differ by country. Ask the faculty's admissions office. For a private school, check with the medical or pharmacy council that its degree lets you practise.
keywords:
  fr: médecine, docteur, pharmacie, dentiste, chirurgien, fac, hôpital, santé
  en: medicine, doctor, pharmacy, dentist, surgeon, med school, hospital, health
