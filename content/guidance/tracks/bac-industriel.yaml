title:
  fr: Bac technique industriel
  en: Technical Bac in industry
summary:
  fr: Tu partages ton temps entre la classe et l'atelier, en électrotechnique, électronique, mécanique ou génie civil. Ce Bac mène à l'emploi, au BTS ou aux études d'ingénieur.
  en: You divide your time between class and workshop, in electrical, electronic, mechanical or civil engineering. This Bac leads to work, a BTS or engineering studies.
after: BEPC
kind: technical
themes: [R, I, C]
suits:
  fr: Tu veux savoir ce qu'il y a dans les machines, et tu préfères les maths quand elles servent à fabriquer quelque chose.
  en: You want to know what is inside machines, and you like maths best when it helps to make something.
entry:
  fr: Le BEPC ou son équivalent et un bon niveau en maths et en physique. Un concours ou une sélection sur dossier est fréquent.
  en: The BEPC or its equivalent and good maths and physics. An entrance exam or selection on marks is common.
length:
  fr: 3 ans en général
  en: Usually 3 years
subjects:
  - fr: Mathématiques et physique
    en: Mathematics and physics
  - fr: Dessin technique
    en: Technical drawing
  - fr: Technologie de la spécialité
    en: Technology of your speciality
  - fr: Travaux d'atelier
    en: Workshop practice
steps:
  - fr: Dessiner le mécanisme d'un vélo et expliquer le rôle de chaque pièce
    en: Draw a bicycle's mechanism and explain what each part does
  - fr: Visiter les ateliers d'un lycée technique
    en: Visit the workshops of a technical school
  - fr: Classer les spécialités proposées selon mes goûts
    en: Rank the specialities on offer by how much I like them
  - fr: Prévoir avec ma famille le trajet, le logement et le matériel
    en: Plan travel, lodging and equipment with my family
  - fr: Réviser la géométrie et l'électricité pour le BEPC et la sélection
    en: Revise geometry and electricity for the BEPC and for selection
  - fr: Déposer mon dossier avant la date limite
    en: Hand in my application before the deadline
ask:
  fr: Les séries (E, F ou autres noms) et les limites d'âge varient. Adresse-toi au lycée technique ou à la direction régionale de l'enseignement technique.
  en: Streams (E, F or other names) and age limits vary. Ask the technical school or the regional office for technical education.
keywords:
  fr: bac F, bac E, F1, F2, F3, F4, lycée technique, électrotechnique, électronique, machines
  en: bac F, bac E, technical school, electrical, electronics, machines, engineering
