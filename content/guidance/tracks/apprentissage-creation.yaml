title:
  fr: Apprentissage en mode, beauté ou image
  en: Fashion, beauty or media apprenticeship
summary:
  fr: Dans un atelier de couture, un salon, une imprimerie ou un studio photo, tu acquiers les gestes du métier et tu développes ton style.
  en: In a tailor's shop, salon, print shop or photo studio, you master the craft and develop your own style.
after: BEPC
kind: apprenticeship
themes: [A, R, E]
suits:
  fr: Tu remarques les couleurs et les formes. Tu dessines, tresses, couds ou photographies déjà pour le plaisir.
  en: You notice colours and shapes. You already draw, braid, sew or take photos for fun.
entry:
  fr: L'accord d'un maître artisan et de ta famille, à partir de l'âge légal. Les centres qui préparent un CAP peuvent demander un niveau scolaire.
  en: An artisan willing to train you and your family's consent, once you reach the legal age. Centres that teach a CAP may ask for a level of schooling.
length:
  fr: 2 à 3 ans
  en: 2 to 3 years
subjects:
  - fr: Dessin et couleurs
    en: Drawing and colour
  - fr: Techniques et finitions
    en: Techniques and finishing
  - fr: Entretien du matériel
    en: Care of equipment
  - fr: Calcul des prix
    en: Pricing
steps:
  - fr: Réaliser un croquis, une coiffure ou cinq photos et demander un avis
    en: Make a sketch, a hairstyle or five photos and ask for feedback
  - fr: Aller voir avec un parent deux professionnels dont j'admire le travail
    en: Go with a parent to see two professionals whose work I admire
  - fr: Choisir un lieu où les apprentis pratiquent chaque jour
    en: Choose a place where apprentices practise every day
  - fr: Faire écrire la durée, les frais et le programme dans un contrat
    en: Have the length, fees and programme written into a contract
  - fr: Réunir mes meilleures créations dans un album
    en: Gather my best pieces in a portfolio
  - fr: Me présenter à l'examen de fin d'apprentissage
    en: Sit the end-of-apprenticeship exam
ask:
  fr: L'attestation d'un patron n'est pas toujours un diplôme d'État. Demande à la chambre de métiers quel examen est reconnu et à quel âge tu peux commencer.
  en: A letter from your trainer is not always a state qualification. Ask the chamber of trades which exam is recognised and at what age you may start.
keywords:
  fr: couture, coiffure, mode, stylisme, beauté, photo, dessin, artisanat, apprentie
  en: sewing, hairdressing, fashion, beauty, photo, drawing, crafts, apprentice
