title:
  fr: Lycée, série littéraire
  en: Upper secondary, arts stream
summary:
  fr: Tu apprends à analyser des textes, à argumenter et à parler plusieurs langues. Ce Bac, souvent appelé A ou L, mène au droit, à l'enseignement et aux médias.
  en: You learn to analyse texts, argue a case and speak several languages. This Bac, often called A or L, leads to law, teaching and the media.
after: BEPC
kind: general
themes: [A, S, I]
suits:
  fr: Tu aimes lire, raconter ou débattre, et la vie des autres peuples éveille ta curiosité.
  en: You like reading, telling stories or debating, and you are curious about how other people live.
entry:
  fr: Le BEPC ou son équivalent et une admission en Seconde, avec de bonnes bases en français et en langues.
  en: The BEPC or its equivalent and a place in Seconde, with a sound footing in French and other languages.
length:
  fr: 3 ans en général
  en: Usually 3 years
subjects:
  - fr: Français et littérature
    en: French and literature
  - fr: Philosophie
    en: Philosophy
  - fr: Langues vivantes
    en: Modern languages
  - fr: Histoire-géographie
    en: History and geography
steps:
  - fr: Lire un conte ou une nouvelle et écrire mon avis en dix lignes
    en: Read a tale or short story and write ten lines on what I think of it
  - fr: Faire relire ce texte par mon professeur de français
    en: Have my French teacher read what I wrote
  - fr: Chercher quelles langues sont enseignées dans les lycées proches
    en: Find out which languages nearby schools teach
  - fr: Participer à un débat, à une pièce de théâtre ou au club d'anglais
    en: Take part in a debate, a play or the English club
  - fr: Indiquer la série littéraire sur ma fiche d'orientation
    en: Put the arts stream on my choices form
  - fr: Passer le BEPC, puis déposer mon dossier de Seconde
    en: Sit the BEPC, then hand in my application for Seconde
ask:
  fr: Il existe plusieurs séries littéraires, avec plus ou moins de maths et de langues. Le conseiller d'orientation ou la direction du lycée te dira lesquelles sont ouvertes.
  en: There are several arts streams, with more or less maths and languages. The guidance counsellor or the school office can tell you which are offered.
keywords:
  fr: bac A, bac L, A1, A2, A4, lettres, langues, philo, français, littérature, lycée
  en: bac A, bac L, arts, humanities, languages, philosophy, literature, high school
