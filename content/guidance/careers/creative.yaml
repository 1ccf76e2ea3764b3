- id: couturier
  title:
    fr: Couturier, couturière ou styliste
    en: Tailor or fashion designer
  summary:
    fr: Tu transformes le pagne, le bazin ou le tissu tissé en vêtements qui vont parfaitement à chacun.
    en: You turn wax print, bazin or woven cloth into clothes that fit each person perfectly.
  tasks:
    - fr: Dessiner le modèle et prendre les mesures
      en: Sketch the design and take measurements
    - fr: Tracer le patron, couper et coudre
      en: Draft the pattern, cut and sew
    - fr: Faire les essayages et les retouches
      en: Do fittings and alterations
  qualities:
    fr: Du style, des finitions soignées et des délais tenus, même avant les fêtes.
    en: Style, neat finishing and deadlines kept, even before festivals.
  start:
    fr: Apprends en atelier ou dans une école de mode. Une machine et quelques clients fidèles permettent de commencer à la maison.
    en: Learn in a workshop or at fashion school. One machine and a few loyal customers are enough to start at home.
  selfEmployed: true
  tracks: [apprentissage-creation]
  keywords:
    fr: couture, tailleur, mode, stylisme, habits, pagne, broderie, modéliste
    en: sewing, tailor, dressmaker, fashion, clothes, fabric, embroidery

- id: coiffeur
  title:
    fr: Coiffeur, coiffeuse
    en: Hairdresser
  summary:
    fr: Tu coupes, tresses et soignes les cheveux pour tous les jours et pour les cérémonies.
    en: You cut, braid and care for hair, for every day and for ceremonies.
  tasks:
    - fr: Conseiller une coiffure adaptée au cheveu
      en: Suggest a style that suits the hair
    - fr: Réaliser coupes, tresses, locks et soins
      en: Do cuts, braids, locs and treatments
    - fr: Désinfecter les outils après chaque client
      en: Disinfect tools after every customer
  qualities:
    fr: De l'adresse, de la conversation et de la résistance à la station debout.
    en: Deft hands, easy conversation and the stamina to stand all day.
  start:
    fr: Forme-toi dans un salon ou en CAP, puis fais-toi une clientèle avant de louer un local.
    en: Train in a salon or on a CAP course, then build up customers before renting premises.
  selfEmployed: true
  tracks: [apprentissage-creation]
  keywords:
    fr: coiffure, tresses, salon, barbier, beauté, maquillage, esthéticienne, perruque
    en: hair, braids, salon, barber, beauty, make-up, beautician, wig

- id: graphiste
  title:
    fr: Graphiste
    en: Graphic designer
  summary:
    fr: Tu crées des logos, des affiches et des emballages qui font passer un message d'un seul regard.
    en: You create logos, posters and packaging that get a message across at a glance.
  tasks:
    - fr: Traduire la demande du client en croquis
      en: Turn the client's request into sketches
    - fr: Composer textes, couleurs et images sur ordinateur
      en: Arrange type, colour and images on a computer
    - fr: Préparer les fichiers pour l'impression ou l'écran
      en: Prepare files for print or screen
  qualities:
    fr: Un œil exigeant et la patience de reprendre son travail.
    en: A demanding eye and the patience to rework a design.
  start:
    fr: Passe par une école d'art ou apprends dans une imprimerie. Ton dossier de créations est ce que les clients regardent d'abord.
    en: Go to art school or learn in a print shop. Your portfolio is what clients look at first.
  selfEmployed: true
  tracks: [arts-communication, apprentissage-creation]
  keywords:
    fr: infographiste, dessin, dessinateur, logo, design, illustrateur, BD, artiste
    en: design, drawing, logo, illustrator, comics, artist, poster

- id: journaliste
  title:
    fr: Journaliste
    en: Journalist
  summary:
    fr: Tu cherches les faits, tu les vérifies et tu les racontes à la radio, à la télévision, dans la presse ou en ligne.
    en: You seek out facts, check them and report them on radio, on television, in print or online.
  tasks:
    - fr: Aller sur le terrain et mener des interviews
      en: Go to the scene and hold interviews
    - fr: Recouper les sources pour écarter les rumeurs
      en: Cross-check sources to rule out rumours
    - fr: Écrire ou monter un sujet avant l'heure limite
      en: Write or edit a story before the deadline
  qualities:
    fr: De la curiosité, de l'indépendance et une expression claire.
    en: Curiosity, independence and clear expression.
  start:
    fr: Fais une école de journalisme, ou une licence complétée par des stages. Les radios locales sont un bon lieu pour apprendre.
    en: Attend journalism school, or take a degree and add placements. Local radio stations are a good place to learn.
  selfEmployed: true
  tracks: [arts-communication, lycee-litteraire]
  keywords:
    fr: reporter, présentateur, présentatrice, radio, télé, presse, animateur, écrire, sport
    en: reporter, presenter, radio, TV, press, news, writer, sport

- id: photographe-videaste
  title:
    fr: Photographe ou vidéaste
    en: Photographer or videographer
  summary:
    fr: Tu racontes en images un mariage, une chanson, un produit ou la vie d'un quartier.
    en: You tell the story of a wedding, a song, a product or a neighbourhood in pictures.
  tasks:
    - fr: Préparer le lieu, la lumière et le son
      en: Set up the location, light and sound
    - fr: Photographier ou filmer avec l'accord des personnes
      en: Shoot photos or video with people's consent
    - fr: Trier, retoucher et monter les images
      en: Select, retouch and edit the footage
  qualities:
    fr: Le sens du cadrage, de la discrétion et de la disponibilité le week-end.
    en: An eye for framing, discretion and free weekends.
  start:
    fr: Exerce-toi avec un téléphone, puis deviens assistant dans un studio ou suis une formation en audiovisuel.
    en: Practise with a phone, then assist in a studio or take a course in film and sound.
  selfEmployed: true
  tracks: [apprentissage-creation, arts-communication]
  keywords:
    fr: photo, vidéo, caméra, cameraman, cinéma, réalisateur, clip, montage, musique
    en: photo, video, camera, film, director, music video, editing
