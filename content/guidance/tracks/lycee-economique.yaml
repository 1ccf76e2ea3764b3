title:
  fr: Lycée, série économique
  en: Upper secondary, economics stream
summary:
  fr: Tu étudies comment fonctionnent les entreprises, les marchés et la société. Ce Bac prépare aux études de gestion, de commerce et de droit.
  en: You study how businesses, markets and society work. This Bac prepares you for management, business and law courses.
after: BEPC
kind: general
themes: [E, I, C]
suits:
  fr: Tu suis l'actualité, tu te demandes pourquoi les prix montent et tu aimes autant les chiffres que les discussions.
  en: You follow the news, wonder why prices rise and enjoy figures as much as discussion.
entry:
  fr: Le BEPC ou son équivalent, avec des résultats équilibrés en maths et en français. La série commence parfois après une Seconde commune.
  en: The BEPC or its equivalent, with balanced marks in maths and French. The stream sometimes starts after a common Seconde year.
length:
  fr: 3 ans en général
  en: Usually 3 years
subjects:
  - fr: Sciences économiques et sociales
    en: Economics and social science
  - fr: Mathématiques et statistiques
    en: Mathematics and statistics
  - fr: Histoire-géographie
    en: History and geography
  - fr: Français et langues
    en: French and languages
steps:
  - fr: Demander à trois vendeurs du marché ce qui fait changer leurs prix
    en: Ask three market sellers what makes their prices change
  - fr: Vérifier au collège qu'une série économique existe dans ma région
    en: Check at school that an economics stream exists in my area
  - fr: Revoir les pourcentages et la lecture de graphiques
    en: Revise percentages and reading graphs
  - fr: Écouter une émission d'économie et la résumer à un proche
    en: Listen to a programme on the economy and sum it up for someone
  - fr: Formuler mes vœux en prévoyant une deuxième série
    en: Make my choices, with a second stream as a fallback
  - fr: Obtenir le BEPC et confirmer mon inscription
    en: Pass the BEPC and confirm my place
ask:
  fr: Cette série, souvent appelée B, n'existe pas partout et relève parfois du lycée technique. Renseigne-toi auprès du conseiller d'orientation.
  en: This stream, often called B, does not exist everywhere and is sometimes taught in technical schools. Ask the guidance counsellor.
keywords:
  fr: bac B, économie, éco, SES, sciences sociales, entreprise, lycée
  en: bac B, economics, social science, business studies, high school
