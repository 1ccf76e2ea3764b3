title:
  fr: Aide aux soins et petite enfance
  en: Care work and early childhood
summary:
  fr: Une formation pratique pour assister les infirmiers auprès des malades, ou pour t'occuper de jeunes enfants en crèche ou en maternelle.
  en: Practical training to help nurses care for patients, or to look after young children in a crèche or nursery school.
after: BEPC
kind: technical
themes: [S, R, C]
suits:
  fr: Tu vois vite quand quelqu'un a besoin d'aide. Tu as de la patience et tu respectes l'intimité des autres.
  en: You quickly see when someone needs help. You are patient and respect other people's privacy.
entry:
  fr: Souvent le BEPC, un test ou un concours et une visite médicale. Certaines écoles n'acceptent que les candidats majeurs.
  en: Often the BEPC, a test or entrance exam and a medical check. Some schools only accept adults.
length:
  fr: 1 à 3 ans
  en: 1 to 3 years
subjects:
  - fr: Corps humain et nutrition
    en: The human body and nutrition
  - fr: Hygiène et soins de base
    en: Hygiene and basic care
  - fr: Développement de l'enfant
    en: Child development
  - fr: Premiers secours
    en: First aid
steps:
  - fr: Demander à un aide-soignant ou à une éducatrice de me raconter son travail
    en: Ask a care assistant or nursery worker to tell me about their job
  - fr: Vérifier l'âge et le diplôme exigés dans mon pays
    en: Check the age and certificate required in my country
  - fr: Suivre une initiation aux premiers secours
    en: Take a beginners' first aid course
  - fr: Obtenir la liste des écoles autorisées par l'État
    en: Get the list of state-approved schools
  - fr: Réviser les SVT et le français pour le test d'entrée
    en: Revise life science and French for the entrance test
  - fr: Déposer mon dossier avec le certificat médical
    en: Hand in my application with the medical certificate
ask:
  fr: Certains pays réservent ces formations aux bacheliers. Avant de payer, demande à la direction de la santé ou de l'action sociale si l'école et son diplôme sont reconnus.
  en: Some countries require the Bac for these courses. Before paying, ask the health or social welfare office whether the school and its diploma are recognised.
keywords:
  fr: aide-soignante, auxiliaire, santé, hôpital, crèche, enfants, bébé, soigner, social
  en: care assistant, nursing aide, health, hospital, nursery, children, baby, caring
