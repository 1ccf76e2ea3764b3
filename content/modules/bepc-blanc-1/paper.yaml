minutes: 60
instructions: >-
  Tu vas répondre à 30 questions de mathématiques, de français, de physique-chimie, de SVT,
  d'histoire-géographie et d'anglais. Prends un brouillon ; la calculatrice est inutile. Certaines questions ont
  plusieurs bonnes réponses. Le vrai BEPC demande surtout de rédiger : ta note est une note d'entraînement.
questions:
  - id: difference-de-radicaux
    lesson: maths-3e/racines-carrees
    prompt: Réduis $\sqrt{48} - \sqrt{27}$.
    options:
      - wrong: $\sqrt{21}$
      - wrong: $7\sqrt{3}$
      - right: $\sqrt{3}$
      - wrong: $1$
    explanation: >-
      $\sqrt{48} = 4\sqrt{3}$ et $\sqrt{27} = 3\sqrt{3}$. Il reste une fois $\sqrt{3}$. On ne soustrait pas les nombres placés sous les radicaux.
  - id: double-distributivite
    lesson: maths-3e/calcul-litteral
    prompt: Développe et réduis $(x - 4)(2x + 3)$.
    options:
      - right: $2x^2 - 5x - 12$
      - wrong: $2x^2 + 5x - 12$
      - wrong: $2x^2 - 11x - 12$
      - wrong: $2x^2 - 5x + 12$
    explanation: >-
      Les quatre produits sont $2x^2$, $3x$, $-8x$ et $-12$. En regroupant $3x$ et $-8x$, tu obtiens $-5x$.
  - id: carre-egal-a-neuf
    lesson: maths-3e/equations-inequations
    prompt: Quels nombres sont solutions de $(x - 1)^2 - 9 = 0$ ?
    options:
      - wrong: $10$
      - right: $4$
      - wrong: $-4$
      - right: $-2$
    explanation: >-
      Cette différence de deux carrés se factorise en $(x - 4)(x + 2)$. Le produit est nul pour 4 et pour $-2$. Les deux solutions ne sont pas opposées ici.
  - id: thales-papillon
    lesson: maths-3e/thales
    prompt: Les segments [AC] et [BD] se coupent en O, et (AB) est parallèle à (CD). OA = 4 cm, OC = 6 cm et AB = 5 cm. Combien mesure CD ?
    options:
      - wrong: 7 cm
      - wrong: 12,5 cm
      - wrong: 4,8 cm
      - right: 7,5 cm
    explanation: >-
      D'après Thalès, $\frac{CD}{AB} = \frac{OC}{OA}$, donc CD = 5 × 6 ÷ 4 = 7,5 cm. Les longueurs sont multipliées par 1,5 ; on ne leur ajoute pas 2 cm.
  - id: cable-du-mat
    lesson: maths-3e/pythagore
    prompt: Un câble tendu relie le sommet d'un mât vertical de 16 m à un piquet planté à 12 m de son pied, sur un sol horizontal. Combien mesure le câble ?
    options:
      - wrong: 28 m
      - right: 20 m
      - wrong: 14 m
      - wrong: 400 m
    explanation: >-
      Le câble est l'hypoténuse. Son carré vaut 256 + 144 = 400. Il reste à prendre la racine : 20 m.
  - id: stylos-et-regles
    lesson: maths-3e/systemes
    prompt: Trois stylos et une règle coûtent 650 F. Un stylo et une règle coûtent 350 F. Quel est le prix d'un stylo ?
    options:
      - right: 150 F
      - wrong: 200 F
      - wrong: 300 F
      - wrong: 100 F
    explanation: >-
      En soustrayant les deux achats, tu élimines la règle : deux stylos coûtent 300 F, donc un stylo coûte 150 F. La règle coûte 200 F.
  - id: mediane-six-notes
    lesson: maths-3e/statistiques
    prompt: Nadège a obtenu 14, 6, 9, 18, 11 et 8. Quelle est sa note médiane ?
    options:
      - wrong: 11
      - wrong: 13,5
      - right: 10
      - wrong: 9
    explanation: >-
      Dans l'ordre : 6, 8, 9, 11, 14, 18. La médiane est la moyenne des deux valeurs centrales, 9 et 11, soit 10. La moyenne des six notes vaut 11.
  - id: volume-du-tas
    lesson: maths-3e/pyramides-et-cones
    prompt: Un tas de sable conique a un rayon de 3 m et une hauteur de 2 m. Quel est son volume, en m³ ?
    options:
      - wrong: $18\pi$
      - right: $6\pi$
      - wrong: $4\pi$
      - wrong: $9\pi$
    explanation: >-
      La base a pour aire $9\pi$. Multiplie par 2, puis divise par 3 : $6\pi$. Sans cette division, tu obtiens le volume d'un cylindre.
  - id: trouver-la-these
    lesson: francais-3e/argumenter
    prompt: >-
      « Lire enrichit le vocabulaire. Mon frère a appris cent mots dans un seul roman. Chaque village devrait donc avoir sa bibliothèque. » Quelle est la thèse défendue ?
    options:
      - wrong: La lecture fait découvrir des mots nouveaux.
      - wrong: Un roman contient une centaine de mots rares.
      - wrong: Les jeunes des villages ne lisent pas assez.
      - right: Il faut une bibliothèque dans chaque village.
    explanation: >-
      « Donc » introduit l'opinion à laquelle tout le passage conduit. L'enrichissement du vocabulaire est l'argument qui la soutient.
  - id: victoire-du-quartier
    lesson: francais-3e/pronoms
    prompt: >-
      Complète : « C'est une victoire ___ tout le quartier est fier. »
    options:
      - right: dont
      - wrong: que
      - wrong: qui
      - wrong: à laquelle
    explanation: >-
      On est fier **de** quelque chose. Le relatif qui reprend un complément introduit par « de » est « dont ».
  - id: reperer-le-but
    lesson: francais-3e/circonstancielles
    prompt: Quelles phrases contiennent une subordonnée de but ?
    options:
      - right: Il parle fort afin que tous l'entendent.
      - wrong: Il parle si fort que tous l'entendent.
      - right: Il répète pour que chacun comprenne.
      - wrong: Il répète puisque personne n'a compris.
    explanation: >-
      « Afin que » et « pour que » annoncent un résultat recherché. « Si… que » exprime une conséquence, et « puisque » une cause.
  - id: calebasses
    lesson: francais-3e/participe-passe
    prompt: >-
      Complète : « Ces calebasses, mon oncle les a ___ lui-même. »
    options:
      - wrong: décoré
      - wrong: décorer
      - right: décorées
      - wrong: décorés
    explanation: >-
      Le COD « les », mis pour « ces calebasses », est placé avant l'auxiliaire avoir : le participe s'accorde au féminin pluriel.
  - id: resumer-les-transports
    lesson: francais-3e/resume
    prompt: >-
      Quel est le meilleur résumé de cette phrase ? « Les taxis, les motos et les camions rejettent des fumées qui rendent malades les habitants des villes. »
    options:
      - wrong: L'auteur nous parle des taxis et des motos.
      - right: La pollution des véhicules nuit aux citadins.
      - wrong: Il faut interdire tous les camions dans les villes.
      - wrong: Les citadins possèdent beaucoup de véhicules.
    explanation: >-
      « Véhicules » remplace l'énumération, et l'effet sur les habitants est conservé. Proposer une interdiction ajouterait une idée absente du texte.
  - id: masse-du-regime
    lesson: physique-chimie-bepc/poids-et-forces
    prompt: Un régime de bananes pend à un dynamomètre, qui indique 150 N. Quelle est sa masse ? Prends $g = 10 \text{ N/kg}$.
    options:
      - wrong: 150 kg
      - wrong: 1 500 kg
      - wrong: 1,5 kg
      - right: 15 kg
    explanation: >-
      La masse est le poids divisé par l'intensité de la pesanteur : 150 ÷ 10 = 15 kg. On multiplie seulement pour passer de la masse au poids.
  - id: sac-sur-echafaudage
    lesson: physique-chimie-bepc/travail-et-energie
    prompt: Un sac de ciment de 50 kg est à 4 m du sol. Quelle est son énergie potentielle par rapport au sol ? Prends $g = 10 \text{ N/kg}$.
    options:
      - right: 2 000 J
      - wrong: 200 J
      - wrong: 1 000 J
      - wrong: 500 J
    explanation: >-
      Multiplie la masse, l'intensité de la pesanteur et la hauteur : 50 × 10 × 4 = 2 000 J. On trouve 200 en oubliant la pesanteur.
  - id: mesurer-une-resistance
    lesson: physique-chimie-bepc/electricite
    prompt: Sous une tension de 9 V, un conducteur ohmique est traversé par un courant de 0,5 A. Quelle est sa résistance ?
    options:
      - wrong: 4,5 ohms
      - wrong: 9,5 ohms
      - right: 18 ohms
      - wrong: 1,8 ohm
    explanation: >-
      La résistance est la tension divisée par l'intensité : 9 ÷ 0,5 = 18 ohms. Leur produit, 4,5, donne la puissance en watts.
  - id: produits-du-butane
    lesson: physique-chimie-bepc/reactions-chimiques
    prompt: Quels corps la combustion complète du butane produit-elle ?
    options:
      - wrong: Du dihydrogène
      - right: De la vapeur d'eau
      - right: Du dioxyde de carbone
      - wrong: Du monoxyde de carbone
    explanation: >-
      Le carbone du butane donne du dioxyde de carbone, et son hydrogène de l'eau. Le monoxyde de carbone signale une combustion incomplète.
  - id: digestion-du-manioc
    lesson: svt-bepc/aliments-et-digestion
    prompt: L'attiéké est riche en amidon. Sous quelle forme cet amidon passe-t-il dans le sang, une fois digéré ?
    options:
      - wrong: Le maltose
      - right: Le glucose
      - wrong: Le glycérol
      - wrong: L'amylase
    explanation: >-
      La digestion complète de l'amidon donne du glucose. Le maltose n'est qu'une étape, et l'amylase est l'enzyme qui commence le travail.
  - id: analyse-de-sang
    lesson: svt-bepc/sang-et-transfusion
    prompt: L'analyse de sang d'un enfant fiévreux montre plus de globules blancs que la normale. À quoi ce résultat fait-il d'abord penser ?
    options:
      - wrong: À un manque de fer
      - wrong: À un manque d'iode
      - wrong: À une anémie
      - right: À une infection
    explanation: >-
      Les globules blancs deviennent plus nombreux pour combattre les microbes. Une anémie se reconnaît au manque d'hémoglobine.
  - id: retour-des-poumons
    lesson: svt-bepc/circulation
    prompt: Un globule rouge quitte les poumons. Dans quelle cavité du cœur entre-t-il en premier ?
    options:
      - right: L'oreillette gauche
      - wrong: L'oreillette droite
      - wrong: Le ventricule gauche
      - wrong: Le ventricule droit
    explanation: >-
      Les veines pulmonaires débouchent dans l'oreillette gauche. L'oreillette droite reçoit le sang qui revient des autres organes.
  - id: colline-deboisee
    lesson: svt-bepc/sols
    prompt: On enlève toute la végétation d'une colline. Quel effet faut-il attendre à la saison des pluies ?
    options:
      - wrong: L'humus devient plus épais.
      - wrong: L'eau s'infiltre beaucoup mieux.
      - right: Le ruissellement augmente.
      - wrong: Le sol devient plus fertile.
    explanation: >-
      Sans feuilles ni racines pour la freiner, l'eau coule en surface au lieu de s'infiltrer. Elle emporte la couche fertile.
  - id: libres-en-1914
    lesson: histoire-geo-bepc/colonisation
    prompt: Quels pays africains étaient indépendants en 1914 ?
    options:
      - right: Le Liberia
      - wrong: Le Nigeria
      - wrong: Le Cameroun
      - right: L'Éthiopie
    explanation: >-
      Le Liberia et l'Éthiopie avaient échappé au partage colonial. Le Nigeria était sous domination britannique, et le Cameroun sous domination allemande.
  - id: entree-des-etats-unis
    lesson: histoire-geo-bepc/seconde-guerre-mondiale
    prompt: Quel événement fait entrer les États-Unis dans la Seconde Guerre mondiale ?
    options:
      - wrong: La défaite de la France
      - right: L'attaque de Pearl Harbor
      - wrong: Le bombardement d'Hiroshima
      - wrong: L'invasion de la Pologne
    explanation: >-
      Le Japon attaque cette base américaine en décembre 1941. En 1939 et en 1940, les États-Unis étaient restés hors du conflit.
  - id: dirigeant-du-ghana
    lesson: histoire-geo-bepc/independances
    prompt: Qui a conduit le Ghana à l'indépendance en 1957 ?
    options:
      - wrong: Sékou Touré
      - wrong: Patrice Lumumba
      - wrong: Modibo Keïta
      - right: Kwame Nkrumah
    explanation: >-
      Nkrumah dirigeait le mouvement national de la Gold Coast. Sékou Touré est associé à la Guinée, Lumumba à l'actuelle RDC et Modibo Keïta au Mali.
  - id: filiere-arachide
    lesson: histoire-geo-bepc/economie-nationale
    prompt: Dans la filière de l'arachide, quelle activité relève du secteur secondaire ?
    options:
      - right: Fabriquer de l'huile
      - wrong: Récolter les gousses
      - wrong: Transporter les sacs
      - wrong: Vendre de l'huile
    explanation: >-
      Le secteur secondaire transforme une matière première. La récolte relève du primaire ; le transport et la vente, du tertiaire.
  - id: first-lesson
    lesson: anglais-bepc/school-life
    prompt: >-
      Complète : *What time ___ your first lesson start on Mondays?*
    options:
      - wrong: do
      - right: does
      - wrong: is
      - wrong: have
    explanation: >-
      La question porte sur une habitude, au présent simple. *Your first lesson* équivaut à *it*, donc l'auxiliaire est *does*.
  - id: two-hours
    lesson: anglais-bepc/travelling
    prompt: Comment dit-on « Le car est parti il y a deux heures » ?
    options:
      - wrong: The bus has left two hours ago.
      - wrong: The bus left since two hours.
      - right: The bus left two hours ago.
      - wrong: The bus is left for two hours.
    explanation: >-
      « Il y a » se traduit par *ago*, placé après la durée. L'action est datée : il faut le prétérit, pas le present perfect.
  - id: route-en-mauvais-etat
    lesson: anglais-bepc/town-and-village
    prompt: >-
      Complète : *The road is bad in May, but it is even ___ in August.*
    options:
      - wrong: badder
      - wrong: worst
      - wrong: more worse
      - right: worse
    explanation: >-
      On compare deux moments : il faut le comparatif irrégulier de *bad*, qui est *worse*. *The worst* est le superlatif.
  - id: visite-gratuite
    lesson: anglais-bepc/health-and-rights
    prompt: Au dispensaire, on te dit *You don't have to pay*. Que comprends-tu ?
    options:
      - right: Tu n'as pas besoin de payer.
      - wrong: Tu n'as pas de quoi payer.
      - wrong: Tu n'as pas encore payé.
      - wrong: Tu n'as pas le temps de payer.
    explanation: >-
      *Don't have to* exprime l'absence d'obligation. Dans cette tournure, *have* ne signifie pas « posséder ».
  - id: ecole-construite
    lesson: anglais-bepc/work-and-fashion
    prompt: >-
      Complète : *Our school ___ in 1998.*
    options:
      - wrong: is built
      - wrong: built
      - right: was built
      - wrong: builded
    explanation: >-
      L'école subit l'action, à une date passée : il faut le passif au prétérit, *was* suivi du participe passé. Sans *was*, c'est l'école qui construirait.
