title:
  fr: Lycée, série scientifique
  en: Upper secondary, science stream
summary:
  fr: Tu prépares un Bac centré sur les maths et les sciences, souvent appelé C, D ou S. Il mène à la santé, à l'ingénierie, à l'agronomie et à l'informatique.
  en: You work towards a Bac centred on maths and science, often called C, D or S. It leads to health, engineering, agronomy and computing.
after: BEPC
kind: general
themes: [I, R]
suits:
  fr: Tu veux comprendre pourquoi les choses arrivent, et un problème difficile te donne envie de chercher encore.
  en: You want to know why things happen, and a hard problem makes you want to keep trying.
entry:
  fr: Le BEPC ou son équivalent (BFEM, DEF, BEF) et une admission en Seconde. Tes notes de maths et de sciences comptent beaucoup.
  en: The BEPC or its equivalent (BFEM, DEF, BEF) and a place in Seconde. Your maths and science marks count for a lot.
length:
  fr: 3 ans en général
  en: Usually 3 years
subjects:
  - fr: Mathématiques
    en: Mathematics
  - fr: Physique-chimie
    en: Physics and chemistry
  - fr: Sciences de la vie et de la Terre
    en: Life and earth sciences
  - fr: Français et anglais
    en: French and English
steps:
  - fr: Relever mes notes de maths, de physique-chimie et de SVT sur mes derniers bulletins
    en: Note my maths, physics and life science marks from my latest reports
  - fr: Demander à mon professeur de maths deux points à travailler en priorité
    en: Ask my maths teacher for two topics to work on first
  - fr: Feuilleter les cahiers d'un élève de Seconde ou de Première scientifique
    en: Look through the notebooks of a science pupil in Seconde or Première
  - fr: Remplir mes vœux d'orientation avec ma famille
    en: Fill in my stream choices with my family
  - fr: Préparer le BEPC avec un ancien sujet de sciences par semaine
    en: Prepare for the BEPC with one past science paper a week
  - fr: Vérifier mon affectation et m'inscrire au lycée
    en: Check where I have been placed and enrol
ask:
  fr: Le nom des séries et la classe où l'on choisit changent selon le pays. Demande à ton professeur principal quelles notes sont attendues.
  en: Stream names and the year in which you choose differ by country. Ask your form teacher what marks are expected.
keywords:
  fr: bac C, bac D, bac S, S1, S2, seconde C, maths, sciences, physique, SVT, lycée
  en: bac C, bac D, bac S, maths, science, physics, biology, high school
