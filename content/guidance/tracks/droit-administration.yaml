title:
  fr: Droit et administration
  en: Law and public administration
summary:
  fr: Tu étudies les règles qui organisent la famille, les affaires et l'État. Ces études préparent aux métiers de la justice et à de nombreux concours.
  en: You study the rules that govern families, business and the state. The course prepares you for legal careers and many public service exams.
after: BAC
kind: university
themes: [E, S, C]
suits:
  fr: L'injustice te fait réagir. Tu aimes convaincre avec des arguments précis et tu acceptes de lire beaucoup.
  en: Injustice stirs you. You like to persuade with precise arguments and are ready to read a lot.
entry:
  fr: Le Bac, dans la plupart des séries, et un très bon français écrit. Beaucoup de métiers demandent ensuite un concours ou un examen.
  en: The Bac, in most streams, and very good written French. Many careers then require a further exam.
length:
  fr: 3 à 5 ans
  en: 3 to 5 years
subjects:
  - fr: Droit civil et droit pénal
    en: Civil and criminal law
  - fr: Droit constitutionnel
    en: Constitutional law
  - fr: Droit des affaires
    en: Business law
  - fr: Administration et finances publiques
    en: Public administration and finance
steps:
  - fr: Lire cinq articles de la Constitution et les expliquer avec mes mots
    en: Read five articles of the Constitution and put them in my own words
  - fr: Interroger un étudiant en droit sur sa première année
    en: Ask a law student about their first year
  - fr: Assister à une audience publique, si mon âge le permet
    en: Attend a public court hearing, if I am old enough
  - fr: Rédiger un plan de dissertation chaque semaine
    en: Write one essay plan every week
  - fr: Faire ma préinscription à la faculté de droit
    en: Pre-register at the law faculty
  - fr: Noter le diplôme et l'âge exigés pour les concours que je vise
    en: Note the degree and age required for the exams I am aiming at
ask:
  fr: Les concours ont des conditions d'âge, de diplôme et de nationalité propres à chaque pays. Consulte la faculté et le ministère de la Fonction publique.
  en: Each country sets its own age, degree and nationality rules for public exams. Ask the faculty and the civil service ministry.
keywords:
  fr: droit, loi, avocat, juge, justice, ENA, fonctionnaire, concours, sciences politiques
  en: law, lawyer, judge, justice, civil service, government, politics
