minutes: 60
instructions: >-
  Ce sujet compte 30 questions dans six matières, à traiter sans calculatrice. Plusieurs demandent
  deux étapes : pose tes calculs au brouillon. Si tu bloques, avance et reviens ensuite. Certaines questions ont
  plusieurs bonnes réponses. La note sert à t'entraîner ; elle ne prédit pas ton résultat au BEPC.
questions:
  - id: produit-conjugue
    lesson: maths-3e/calcul-litteral
    prompt: Calcule $(\sqrt{7} - 2)(\sqrt{7} + 2)$.
    options:
      - wrong: $5$
      - right: $3$
      - wrong: $11$
      - wrong: $45$
    explanation: >-
      Ce produit est de la forme $(a - b)(a + b)$ : il vaut $7 - 4 = 3$. On trouve 5 en oubliant d'élever 2 au carré.
  - id: produit-scientifique
    lesson: maths-3e/calcul-numerique
    prompt: Quelle est l'écriture scientifique du produit de $4 \times 10^{6}$ par $3 \times 10^{-2}$ ?
    options:
      - wrong: $1{,}2 \times 10^{4}$
      - wrong: $1{,}2 \times 10^{3}$
      - wrong: $1{,}2 \times 10^{-11}$
      - right: $1{,}2 \times 10^{5}$
    explanation: >-
      Le produit vaut $12 \times 10^4$. Comme 12 = 1,2 × 10, l'exposant augmente de 1 et passe à 5.
  - id: longueur-de-la-rampe
    lesson: maths-3e/trigonometrie
    prompt: Une planche fait un angle de 30° avec le sol horizontal. Elle va du sol au plateau d'un camion, à 1,2 m de haut. Quelle est sa longueur ?
    options:
      - right: 2,4 m
      - wrong: 0,6 m
      - wrong: 3,6 m
      - wrong: 1,7 m
    explanation: >-
      Le sinus de 30°, soit 0,5, est la hauteur divisée par la longueur. La planche mesure donc 1,2 ÷ 0,5 = 2,4 m. Une hypoténuse de 0,6 m serait plus courte que la hauteur.
  - id: triangle-equilateral-au-centre
    lesson: maths-3e/angles-inscrits
    prompt: A et B sont sur un cercle de centre O, et le triangle AOB est équilatéral. M est un autre point du grand arc AB. Combien mesure $\widehat{AMB}$ ?
    options:
      - wrong: 60°
      - wrong: 120°
      - right: 30°
      - wrong: 90°
    explanation: >-
      Le triangle est équilatéral, donc l'angle au centre mesure 60°. L'angle inscrit qui intercepte le même arc en vaut la moitié.
  - id: vecteurs-orthogonaux
    lesson: maths-3e/vecteurs
    prompt: Dans un repère orthonormé, quels vecteurs sont orthogonaux au vecteur de coordonnées $(3 \,;\, 1)$ ?
    options:
      - right: $(-1 \,;\, 3)$
      - wrong: $(1 \,;\, 3)$
      - right: $(2 \,;\, -6)$
      - wrong: $(-3 \,;\, -1)$
    explanation: >-
      Calcule $xx' + yy'$ : tu obtiens $-3 + 3 = 0$ et $6 - 6 = 0$ pour les deux bons vecteurs. Celui de coordonnées $(-3 \,;\, -1)$ est opposé, donc colinéaire.
  - id: parallele-par-un-point
    lesson: maths-3e/equations-de-droites
    prompt: Quelle droite passe par $A(2 \,;\, 1)$ et est parallèle à la droite d'équation $y = 3x + 4$ ?
    options:
      - wrong: $y = 3x + 1$
      - wrong: $y = 3x - 1$
      - wrong: $y = -3x + 7$
      - right: $y = 3x - 5$
    explanation: >-
      Le coefficient directeur reste 3. Avec A, $1 = 3 \times 2 + b$ donne $b = -5$. On trouve $-1$ en échangeant l'abscisse et l'ordonnée.
  - id: deux-moulins
    lesson: maths-3e/applications-affines
    prompt: Un meunier demande 50 F par kilo de maïs. Avec une carte à 600 F, le kilo ne coûte plus que 30 F. Pour quelle quantité les deux tarifs sont-ils égaux ?
    options:
      - wrong: 12 kg
      - right: 30 kg
      - wrong: 20 kg
      - wrong: 7,5 kg
    explanation: >-
      Résous $50x = 30x + 600$ : $20x = 600$, donc $x = 30$. La carte est remboursée par l'économie de 20 F sur chaque kilo.
  - id: pyramide-reduite
    lesson: maths-3e/pyramides-et-cones
    prompt: On coupe une pyramide de 270 cm³ parallèlement à sa base. La petite pyramide a une hauteur trois fois plus petite. Quel est le volume du tronc restant ?
    options:
      - right: 260 cm³
      - wrong: 180 cm³
      - wrong: 240 cm³
      - wrong: 10 cm³
    explanation: >-
      Le volume est divisé par 3 × 3 × 3 = 27 : la petite pyramide fait 10 cm³. Il reste 270 − 10 = 260 cm³. On trouve 180 en divisant seulement par 3.
  - id: journaliste-sur-place
    lesson: francais-3e/article-de-presse
    prompt: Une journaliste passe trois jours avec des éleveurs, puis raconte en détail ce qu'elle a vu et entendu. Quel genre d'article écrit-elle ?
    options:
      - wrong: Un éditorial
      - wrong: Une brève
      - right: Un reportage
      - wrong: Une interview
    explanation: >-
      Le récit d'une enquête sur le terrain est un reportage. Une interview se présenterait comme une suite de questions et de réponses.
  - id: contre-argument
    lesson: francais-3e/argumenter
    prompt: Quel argument réfute la thèse « La télévision n'apprend rien aux jeunes » ?
    options:
      - right: Les documentaires font bien comprendre les sciences.
      - wrong: Les feuilletons font perdre beaucoup de temps.
      - wrong: Les téléviseurs coûtent de moins en moins cher.
      - wrong: Les émissions tardives gênent le sommeil.
    explanation: >-
      Pour réfuter cette thèse, il faut montrer que la télévision peut instruire. Le prix des téléviseurs ne dit rien de ce qu'on y apprend.
  - id: malgre-la-maladie
    lesson: francais-3e/circonstancielles
    prompt: Quelle subordonnée remplace correctement le début de « Malgré sa maladie, elle est venue » ?
    options:
      - wrong: Parce qu'elle est malade
      - wrong: Bien qu'elle est malade
      - wrong: Avant qu'elle soit malade
      - right: Bien qu'elle soit malade
    explanation: >-
      « Malgré » exprime une concession, comme « bien que ». Cette conjonction demande le subjonctif « soit », et non l'indicatif « est ».
  - id: accords-pronominaux
    lesson: francais-3e/participe-passe
    prompt: Dans quelles phrases le participe passé est-il bien accordé ?
    options:
      - wrong: Elle s'est coupée le doigt.
      - right: Elle s'est coupée au doigt.
      - wrong: Ils se sont écrits des lettres.
      - right: Ils se sont serré la main.
    explanation: >-
      Dans « coupée au doigt », le COD « s' » précède le verbe. Quand le COD vient après (le doigt, des lettres, la main), le participe reste invariable.
  - id: deux-pronoms
    lesson: francais-3e/pronoms
    prompt: Dans « Je rends la daba à ma voisine », remplace les deux compléments par des pronoms.
    options:
      - wrong: Je la leur rends.
      - right: Je la lui rends.
      - wrong: Je le lui rends.
      - wrong: Je lui en rends.
    explanation: >-
      « La daba », COD féminin, devient « la ». « À ma voisine », COI singulier, devient « lui », qui sert pour les deux genres.
  - id: pierre-immergee
    lesson: physique-chimie-bepc/poids-et-forces
    prompt: Une pierre de 2 kg, plongée dans un seau, déplace 0,8 kg d'eau. Que vaut la poussée d'Archimède ? Prends $g = 10 \text{ N/kg}$.
    options:
      - wrong: 20 N
      - wrong: 12 N
      - right: 8 N
      - wrong: 0,8 N
    explanation: >-
      La poussée a la valeur du poids de l'eau déplacée : 0,8 × 10 = 8 N. Elle est inférieure au poids de la pierre, 20 N : la pierre coule.
  - id: ordonnance-de-lunettes
    lesson: physique-chimie-bepc/lentilles
    prompt: Un verre de lunettes a une vergence de +2 dioptries. Quelles affirmations sont vraies ?
    options:
      - right: Sa distance focale est de 50 cm.
      - wrong: Sa distance focale est de 2 m.
      - wrong: Il sert à corriger un œil myope.
      - right: Il fait converger la lumière.
    explanation: >-
      La distance focale vaut 1 ÷ 2 = 0,5 m. Le signe plus indique un verre convergent, alors qu'un œil myope a besoin d'un verre divergent.
  - id: cout-du-televiseur
    lesson: physique-chimie-bepc/electricite
    prompt: Un téléviseur de 100 W fonctionne 4 heures par jour pendant 30 jours. Si le kilowattheure coûte 90 F, quelle est la dépense ?
    options:
      - right: 1 080 F
      - wrong: 36 F
      - wrong: 270 F
      - wrong: 10 800 F
    explanation: >-
      L'énergie vaut 0,1 kW × 120 h = 12 kWh, et 12 × 90 = 1 080 F. La somme de 36 F correspond à une seule journée.
  - id: bbt-jaune
    lesson: physique-chimie-bepc/acides-et-bases
    prompt: Le bleu de bromothymol devient jaune dans une solution. Que peut-on en conclure ?
    options:
      - wrong: Elle est basique, de pH supérieur à 7.
      - wrong: Elle est acide, de pH supérieur à 7.
      - wrong: Elle est basique, de pH inférieur à 7.
      - right: Elle est acide, de pH inférieur à 7.
    explanation: >-
      Cet indicateur jaunit en milieu acide, donc pour un pH inférieur à 7. Dans une solution nettement basique, il serait bleu.
  - id: receveur-sans-antigene
    lesson: svt-bepc/sang-et-transfusion
    prompt: Le sang d'une patiente ne s'agglutine ni avec le sérum anti-A ni avec le sérum anti-B. À Rhésus compatible, quels globules rouges peut-elle recevoir ?
    options:
      - wrong: Ceux du groupe AB seulement
      - right: Ceux du groupe O seulement
      - wrong: Ceux des groupes A et B
      - wrong: Ceux des quatre groupes
    explanation: >-
      Sans antigène A ni B, elle est du groupe O. Son plasma contient les anticorps anti-A et anti-B, qui attaqueraient les globules des autres groupes.
  - id: test-trop-tot
    lesson: svt-bepc/vih
    prompt: Pourquoi faut-il refaire un test du VIH négatif, réalisé trois jours après un risque ?
    options:
      - wrong: Le virus ne circule dans le sang que la nuit.
      - wrong: Un test ne devient positif qu'au stade sida.
      - right: Les anticorps mettent des semaines à apparaître.
      - wrong: Le premier test agit comme un vaccin.
    explanation: >-
      Le corps met quelques semaines à produire des anticorps détectables. Le test peut ensuite révéler l'infection, bien avant le stade sida.
  - id: ordre-des-etapes
    lesson: svt-bepc/grossesse-precoce
    prompt: Dans quel ordre se déroulent les étapes qui mènent à une grossesse ?
    options:
      - wrong: Fécondation, ovulation, nidation
      - wrong: Ovulation, nidation, fécondation
      - wrong: Nidation, ovulation, fécondation
      - right: Ovulation, fécondation, nidation
    explanation: >-
      L'ovaire libère un ovule, qui est fécondé dans une trompe. C'est l'embryon ainsi formé qui se fixe ensuite dans l'utérus.
  - id: completer-la-bouillie
    lesson: svt-bepc/aliments-et-digestion
    prompt: Un enfant de trois ans mange presque uniquement de la bouillie de manioc. Quel ajout le protège le mieux du kwashiorkor ?
    options:
      - right: Des œufs
      - wrong: Du sucre
      - wrong: De l'huile
      - wrong: Du sel iodé
    explanation: >-
      Le kwashiorkor est lié au manque de protides, que les œufs apportent. Le sucre et l'huile fournissent de l'énergie, mais pas de protides.
  - id: chronologie-decolonisation
    lesson: histoire-geo-bepc/independances
    prompt: Lequel de ces événements est le plus ancien ?
    options:
      - wrong: Le vote de la loi-cadre
      - wrong: L'indépendance du Ghana
      - right: La fondation du RDA
      - wrong: La conférence de Bandung
    explanation: >-
      Le RDA naît en 1946. Viennent ensuite Bandung en 1955, la loi-cadre en 1956 et l'indépendance du Ghana en 1957.
  - id: vote-au-conseil
    lesson: histoire-geo-bepc/onu-et-union-africaine
    prompt: Au Conseil de sécurité de l'ONU, quatorze membres votent pour des sanctions. Seul le Royaume-Uni vote contre. Que devient le texte ?
    options:
      - wrong: Il est adopté à la majorité.
      - right: Il est bloqué par un veto.
      - wrong: Il est tranché par des juges.
      - wrong: Il s'applique dans quatorze pays.
    explanation: >-
      Le Royaume-Uni est un membre permanent. Son vote négatif suffit à bloquer une telle décision, quelle que soit la majorité.
  - id: cafe-contre-camion
    lesson: histoire-geo-bepc/mondialisation
    prompt: Un pays imaginaire devait vendre 10 tonnes de café pour importer un camion. Il doit maintenant en vendre 16 pour le même camion. Qu'illustre cette situation ?
    options:
      - right: Une détérioration des termes de l'échange
      - wrong: Une amélioration des termes de l'échange
      - wrong: Un excédent durable de la balance commerciale
      - wrong: Une diversification des produits exportés
    explanation: >-
      Le prix du café a baissé par rapport à celui du camion. Le pays exporte davantage sans pouvoir acheter plus : il y perd.
  - id: gouverner-par-les-chefs
    lesson: histoire-geo-bepc/colonisation
    prompt: Dans le nord du Nigeria, les Britanniques gouvernaient en s'appuyant sur les émirs. Comment appelle-t-on ce système ?
    options:
      - wrong: L'administration directe
      - wrong: La politique d'assimilation
      - wrong: L'économie de traite
      - right: L'administration indirecte
    explanation: >-
      Les chefs locaux restaient en place, sous le contrôle du colonisateur. Dans l'administration directe, les fonctionnaires de la métropole commandaient eux-mêmes.
  - id: chaussures-volees
    lesson: anglais-bepc/work-and-fashion
    prompt: Quel est le passif de *Someone has stolen my shoes* ?
    options:
      - wrong: My shoes has been stolen.
      - right: My shoes have been stolen.
      - wrong: My shoes have been stealing.
      - wrong: My shoes are been stolen.
    explanation: >-
      Au present perfect, le passif se forme avec *have been* et le participe passé. Le nouveau sujet est pluriel, donc *has* devient *have*.
  - id: when-au-futur
    lesson: anglais-bepc/phones-and-internet
    prompt: >-
      Complète : *Yaw will text us when he ___ home tonight.*
    options:
      - wrong: will get
      - wrong: would get
      - right: gets
      - wrong: got
    explanation: >-
      Dans une subordonnée de temps, l'anglais emploie le présent là où le français met le futur : « quand il rentrera ».
  - id: lire-un-portrait
    lesson: anglais-bepc/travelling
    prompt: >-
      *Mrs Kamara left Freetown ten years ago. She has worked as a nurse in Monrovia since then. She has never travelled by plane.* Quelles affirmations sont vraies ?
    options:
      - wrong: She flew from Freetown to Monrovia.
      - right: She still works in Monrovia.
      - right: She was in Freetown in the past.
      - wrong: She stopped working ten years ago.
    explanation: >-
      *Left Freetown* montre qu'elle s'y trouvait, et *has worked… since then* qu'elle travaille toujours à Monrovia. *Never travelled by plane* exclut l'avion.
  - id: comparer-trois-villages
    lesson: anglais-bepc/town-and-village
    prompt: >-
      *The market is noisier than the school, but it is not as noisy as the bus station.* Classe ces lieux du plus calme au plus bruyant.
    options:
      - wrong: Market, school, bus station
      - right: School, market, bus station
      - wrong: School, bus station, market
      - wrong: Bus station, market, school
    explanation: >-
      *Noisier than* place le marché au-dessus de l'école. *Not as noisy as* signifie « moins bruyant que » : la gare routière vient donc en dernier.
  - id: trop-faible
    lesson: anglais-bepc/health-and-rights
    prompt: >-
      Complète : *Yesterday, Binta was so weak that she ___ get up.*
    options:
      - wrong: can't
      - wrong: mustn't
      - wrong: won't
      - right: couldn't
    explanation: >-
      Binta n'était pas capable de se lever. Le récit est au passé, donc *can't* devient *couldn't*.
