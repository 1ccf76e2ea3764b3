title:
  fr: Industrie, ingénierie et architecture
  en: Industry, engineering and architecture
summary:
  fr: Du BTS industriel au diplôme d'ingénieur ou d'architecte, tu apprends à concevoir des bâtiments, des machines et des réseaux d'eau ou d'énergie.
  en: From an industrial BTS to an engineering or architecture degree, you learn to design buildings, machines and water or power networks.
after: BAC
kind: university
themes: [R, I, A]
suits:
  fr: Devant une route inondée ou une coupure de courant, tu imagines déjà une solution. Les calculs ne te découragent pas.
  en: Faced with a flooded road or a power cut, you are already thinking of a fix. Calculations do not put you off.
entry:
  fr: Un Bac scientifique ou industriel, puis un concours ou un dossier. L'architecture a ses propres écoles, souvent avec une épreuve de dessin.
  en: A science or industrial Bac, then an entrance exam or application. Architecture has its own schools, often with a drawing test.
length:
  fr: 2 à 6 ans selon le diplôme
  en: 2 to 6 years, by qualification
subjects:
  - fr: Mathématiques et physique
    en: Mathematics and physics
  - fr: Mécanique et matériaux
    en: Mechanics and materials
  - fr: Électricité, hydraulique ou géologie
    en: Electricity, hydraulics or geology
  - fr: Dessin sur ordinateur
    en: Computer-aided design
steps:
  - fr: Repérer un problème technique du quartier et dessiner une solution
    en: Spot a technical problem nearby and sketch a solution
  - fr: "Choisir un domaine : bâtiment, énergie, eau, mines ou mécanique"
    en: "Choose a field: building, energy, water, mining or mechanics"
  - fr: Comparer BTS, licence, classe préparatoire et école après le Bac
    en: Compare a BTS, a degree, preparatory classes and direct-entry schools
  - fr: Noter les dates de concours de trois établissements reconnus
    en: Note the entrance exam dates of three recognised schools
  - fr: M'entraîner sur leurs anciens sujets de maths et de physique
    en: Practise on their past maths and physics papers
  - fr: Envoyer mes candidatures, dont une en formation courte
    en: Send my applications, including one for a short course
ask:
  fr: Certaines inscriptions ferment avant les résultats du Bac. Demande à chaque école son calendrier et les passerelles offertes après un BTS.
  en: Some applications close before the Bac results are out. Ask each school for its calendar and how to transfer in after a BTS.
keywords:
  fr: ingénieur, polytechnique, prépa, BTS, DUT, génie civil, architecte, mines, pétrole
  en: engineer, polytechnic, BTS, civil engineering, architect, mining, oil
