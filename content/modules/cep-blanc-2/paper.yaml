minutes: 60
instructions: >-
  Ce sujet compte 30 questions. Plusieurs problèmes demandent deux calculs : pose-les au brouillon,
  sans calculatrice. Si tu bloques, passe à la suite et reviens plus tard. Certaines questions ont plusieurs bonnes
  réponses. La note sert à t'entraîner : elle n'annonce pas ton résultat au CEP.
questions:
  - id: eleveurs-fonction
    lesson: francais-cm2/nature-fonction
    prompt: >-
      « Après la pluie, les éleveurs semblent heureux. » Quelle est la fonction de « heureux » ?
    options:
      - right: Attribut du sujet
      - wrong: Sujet du verbe
      - wrong: Complément d'objet direct
      - wrong: Complément de manière
    explanation: >-
      Après le verbe sembler, « heureux » dit comment sont les éleveurs. C'est un attribut du sujet : sembler n'a pas de
      COD.

  - id: mecanicien-soin
    lesson: francais-cm2/nature-fonction
    prompt: >-
      « Le mécanicien démonte le moteur avec soin. » Qu'indique le groupe « avec soin » ?
    options:
      - wrong: La quantité
      - wrong: Le lieu
      - right: La manière
      - wrong: Le moment
    explanation: >-
      Il démonte le moteur comment ? Avec soin. Ce complément circonstanciel de manière peut être remplacé par «
      soigneusement ».

  - id: formes-passe-simple
    lesson: francais-cm2/temps-du-recit
    prompt: Dans quelles phrases le verbe est-il au passé simple ?
    options:
      - right: Les femmes chantèrent.
      - wrong: Le jour a paru.
      - wrong: Le vent soufflait fort.
      - right: Le lion courut.
    explanation: >-
      « Courut » et « chantèrent » sont au passé simple. « Soufflait » est à l'imparfait et « a paru » au passé composé.

  - id: transformer-finir
    lesson: francais-cm2/temps-du-recit
    prompt: Que devient « nous finissons » au passé composé ?
    options:
      - wrong: nous finissions
      - wrong: nous avions fini
      - wrong: nous aurons fini
      - right: nous avons fini
    explanation: >-
      Le passé composé demande l'auxiliaire au présent : nous avons. Dans « nous avions fini », l'auxiliaire est à
      l'imparfait.

  - id: deux-participes
    lesson: francais-cm2/participe-passe
    prompt: >-
      Complète dans l'ordre : « Elles sont ___ dans le car et elles ont ___ leur place. »
    options:
      - wrong: montés, puis payée
      - right: montées, puis payé
      - wrong: montées, puis payées
      - wrong: monté, puis payé
    explanation: >-
      Avec être, « montées » s'accorde avec « elles ». Avec avoir, « payé » ne change pas, car le COD « leur place »
      vient après.

  - id: toles-du-toit
    lesson: francais-cm2/participe-passe
    prompt: >-
      Complète dans l'ordre : « Mon oncle a ___ des tôles pour ___ le toit. »
    options:
      - wrong: acheter, puis réparer
      - wrong: acheter, puis réparé
      - right: acheté, puis réparer
      - wrong: acheté, puis réparé
    explanation: >-
      Remplace par vendre : « il a vendu » demande -é, et « pour vendre » demande -er.

  - id: dictee-infirmier
    lesson: francais-cm2/homophones
    prompt: >-
      Complète dans l'ordre : « L'infirmier ___ arrivé ___ il a ouvert le dispensaire. »
    options:
      - right: « est », puis « et »
      - wrong: « et », puis « est »
      - wrong: « est », puis « est »
      - wrong: « et », puis « et »
    explanation: >-
      On peut dire « était arrivé » : c'est le verbe être. Le second mot relie deux actions et signifie « et puis ».

  - id: pluriel-cette
    lesson: francais-cm2/homophones
    prompt: Quel est le pluriel de « cette pirogue » ?
    options:
      - wrong: c'est pirogues
      - wrong: ses pirogues
      - wrong: cettes pirogues
      - right: ces pirogues
    explanation: >-
      « Cette » sert à montrer et devient « ces », avec un c. « Ses pirogues » est le pluriel de « sa pirogue ».

  - id: eviter-repetition
    lesson: francais-cm2/recit-lettre
    prompt: >-
      « Le lion s'approche. Le lion rugit. » Par quoi peut-on remplacer le second « Le lion » sans changer le sens ?
    options:
      - right: Il
      - right: Le fauve
      - wrong: La lionne
      - wrong: On
    explanation: >-
      Le pronom « il » et le nom « le fauve » désignent le même animal. « La lionne » en ferait entrer un autre dans
      l'histoire.

  - id: prix-poisson
    lesson: maths-cm2/decimaux
    prompt: Un kilogramme de poisson coûte 1 800 F. Combien coûtent 2,5 kg ?
    options:
      - wrong: 720 F
      - right: 4 500 F
      - wrong: 45 000 F
      - wrong: 3 600 F
    explanation: >-
      Deux kilogrammes coûtent 3 600 F et un demi-kilogramme 900 F, soit 4 500 F. On trouve 45 000 en oubliant la
      virgule.

  - id: fut-reste
    lesson: maths-cm2/fractions
    prompt: >-
      Un fût contient 200 L d'eau. On en utilise les $\frac{3}{5}$ pour arroser. Combien de litres reste-t-il ?
    options:
      - right: 80 L
      - wrong: 40 L
      - wrong: 120 L
      - wrong: 160 L
    explanation: >-
      On utilise 200 ÷ 5 × 3 = 120 L. La question porte sur le reste : 200 − 120 = 80 L.

  - id: ecritures-deux-cinquiemes
    lesson: maths-cm2/fractions
    prompt: Quelles écritures sont égales à $\frac{2}{5}$ ?
    options:
      - wrong: >-
          $\frac{4}{7}$
      - right: >-
          $\frac{4}{10}$
      - right: 0,4
      - wrong: 2,5
    explanation: >-
      En multipliant le haut et le bas par 2, on obtient quatre dixièmes, soit 0,4. Ajouter 2 en haut et en bas change
      la valeur.

  - id: essence-moto
    lesson: maths-cm2/prix-pourcentages
    prompt: Une moto consomme 3 L d'essence pour 100 km. Combien en consomme-t-elle pour 250 km ?
    options:
      - wrong: 6 L
      - wrong: 75 L
      - wrong: 6,5 L
      - right: 7,5 L
    explanation: Pour 200 km, il faut 6 L. Pour 50 km, il faut la moitié de 3 L, soit 1,5 L. Le total est 7,5 L.

  - id: vente-velo
    lesson: maths-cm2/prix-pourcentages
    prompt: >-
      Le prix de revient d'un vélo est de 30 000 F. Le marchand veut un bénéfice égal à 15 % de ce prix. Combien doit-il vendre le vélo ?
    options:
      - wrong: 4 500 F
      - right: 34 500 F
      - wrong: 25 500 F
      - wrong: 31 500 F
    explanation: >-
      Le bénéfice vaut 30 000 × 15 ÷ 100 = 4 500 F. On l'ajoute au prix de revient : 34 500 F.

  - id: riziere-hectares
    lesson: maths-cm2/aires-volumes
    prompt: Une rizière rectangulaire mesure 250 m sur 80 m. Quelle est son aire en hectares ?
    options:
      - wrong: 200 ha
      - wrong: 20 ha
      - right: 2 ha
      - wrong: 0,2 ha
    explanation: >-
      L'aire vaut 250 × 80 = 20 000 m². Un hectare vaut 10 000 m², et non 1 000 : cela fait 2 ha.

  - id: piquet-chevre
    lesson: maths-cm2/aires-volumes
    prompt: >-
      Une chèvre attachée à un piquet broute l'herbe sur un disque de 5 m de rayon. Quelle est environ l'aire de ce disque ?
    options:
      - wrong: 314 m²
      - wrong: 31,4 m²
      - wrong: 15,7 m²
      - right: 78,5 m²
    explanation: >-
      On calcule rayon × rayon × 3,14, soit 5 × 5 × 3,14 = 78,5 m². Le calcul 10 × 3,14 donne le périmètre.

  - id: carte-villages
    lesson: maths-cm2/vitesse-echelle
    prompt: >-
      Sur une carte à l'échelle $\frac{1}{200\,000}$, deux villages sont à 6 cm l'un de l'autre. Quelle est la distance
      réelle ?
    options:
      - wrong: 3 km
      - wrong: 1,2 km
      - right: 12 km
      - wrong: 120 km
    explanation: Un centimètre représente 200 000 cm, soit 2 km. Six centimètres représentent donc 12 km.

  - id: cycliste-vitesse
    lesson: maths-cm2/vitesse-echelle
    prompt: Un cycliste parcourt 27 km en 1 h 30 min. Quelle est sa vitesse moyenne ?
    options:
      - right: 18 km/h
      - wrong: 40,5 km/h
      - wrong: 13,5 km/h
      - wrong: 27 km/h
    explanation: >-
      Il roule pendant trois demi-heures et fait 9 km par demi-heure. En une heure, il parcourt donc 18 km.

  - id: repas-equilibre
    lesson: sciences-cep/corps-humain
    prompt: Quel repas réunit un aliment énergétique, un aliment bâtisseur et un aliment protecteur ?
    options:
      - wrong: Mil, igname, mangue
      - right: Igname, œuf, orange
      - wrong: Poisson, œuf, viande
      - wrong: Riz, pain, manioc
    explanation: >-
      L'igname donne de l'énergie, l'œuf fait grandir et l'orange apporte des vitamines. Trois aliments d'une même
      famille ne suffisent pas.

  - id: echanges-poumons
    lesson: sciences-cep/corps-humain
    prompt: Que fait le sang quand il passe dans les poumons ?
    options:
      - wrong: Il se charge de gaz carbonique.
      - right: Il prend de l'oxygène.
      - wrong: Il se charge de nutriments.
      - right: Il rejette du gaz carbonique.
    explanation: >-
      Dans les poumons, le sang prend l'oxygène de l'air et se débarrasse du gaz carbonique. Il reçoit les nutriments
      dans l'intestin grêle.

  - id: cause-paludisme
    lesson: sciences-cep/paludisme-hygiene
    prompt: >-
      Un test montre que le parasite du paludisme est dans le sang d'un malade. Comment s'appelle ce parasite ?
    options:
      - right: Le plasmodium
      - wrong: L'amibe
      - wrong: L'anophèle
      - wrong: Le ténia
    explanation: >-
      Le plasmodium cause la maladie. L'anophèle est le moustique qui le transporte d'une personne à l'autre.

  - id: seau-boue
    lesson: sciences-cep/eau
    prompt: >-
      On laisse reposer un seau d'eau trouble et la boue tombe au fond. Comment s'appelle cette opération ?
    options:
      - wrong: La filtration
      - right: La décantation
      - wrong: L'ébullition
      - wrong: La condensation
    explanation: >-
      Laisser la boue se déposer, c'est décanter. Pour filtrer, il faudrait faire passer l'eau à travers un linge ou un
      filtre.

  - id: plant-qui-jaunit
    lesson: sciences-cep/plantes
    prompt: >-
      Un plant de tomate bien arrosé est gardé dans une pièce chaude, aérée et toute noire. Il jaunit. Que lui
      manque-t-il ?
    options:
      - wrong: Du gaz carbonique
      - wrong: Du pollen
      - right: De la lumière
      - wrong: De l'oxygène
    explanation: >-
      Sans lumière, les feuilles ne peuvent pas fabriquer la nourriture de la plante. La pièce est aérée : les gaz ne
      manquent pas.

  - id: panne-torche
    lesson: sciences-cep/circuit-electrique
    prompt: Une torche ne s'allume pas. Quelles causes peuvent expliquer la panne ?
    options:
      - right: Un fil est coupé.
      - wrong: Les fils sont en cuivre.
      - right: La pile est usée.
      - wrong: Le circuit est fermé.
    explanation: >-
      Il faut une pile en bon état et une boucle sans coupure. Un circuit fermé et des fils de cuivre laissent justement
      passer le courant.

  - id: source-orale
    lesson: histoire-geo-cep/grands-empires
    prompt: Une historienne étudie l'empire du Mali. Laquelle de ses sources est une source orale ?
    options:
      - wrong: Un bijou en or
      - wrong: Les ruines d'un palais
      - wrong: Un manuscrit ancien
      - right: Le récit d'un vieux griot
    explanation: >-
      Une source orale se transmet par la parole. Le manuscrit est une source écrite ; le bijou et les ruines sont des
      sources matérielles.

  - id: independance-1958
    lesson: histoire-geo-cep/traite-colonisation
    prompt: Quel pays est devenu indépendant en 1958, avec Sékou Touré ?
    options:
      - wrong: Le Sénégal
      - right: La Guinée
      - wrong: Le Cameroun
      - wrong: Le Ghana
    explanation: >-
      La Guinée devient indépendante en 1958. Le Ghana l'était depuis 1957 ; le Sénégal et le Cameroun le deviennent en
      1960.

  - id: ordre-evenements
    lesson: histoire-geo-cep/traite-colonisation
    prompt: Lequel de ces événements est le plus ancien ?
    options:
      - wrong: La suppression du travail forcé
      - wrong: La conférence de Berlin
      - wrong: L'indépendance du Ghana
      - right: Le début de la traite atlantique
    explanation: >-
      La traite atlantique est déjà pratiquée au seizième siècle, plus de trois cents ans avant la conférence de Berlin,
      ouverte en 1884.

  - id: soleil-levant
    lesson: histoire-geo-cep/relief-climats
    prompt: Le matin, Hamidou regarde le soleil se lever. Quelle direction est dans son dos ?
    options:
      - right: L'ouest
      - wrong: L'est
      - wrong: Le nord
      - wrong: Le sud
    explanation: >-
      Le soleil se lève à l'est : Hamidou fait donc face à l'est. La direction opposée, dans son dos, est l'ouest.

  - id: metiers-tertiaire
    lesson: histoire-geo-cep/population-activites
    prompt: Quelles personnes travaillent dans le secteur tertiaire ?
    options:
      - right: Un conducteur de taxi
      - wrong: Une ouvrière d'usine
      - right: Une institutrice
      - wrong: Un éleveur de zébus
    explanation: >-
      Enseigner et transporter sont des services. L'élevage appartient au secteur primaire et l'usine au secteur
      secondaire.

  - id: compter-habitants
    lesson: histoire-geo-cep/population-activites
    prompt: Des agents passent dans toutes les maisons du pays pour compter les habitants. Que font-ils ?
    options:
      - wrong: Un référendum
      - wrong: Un exode rural
      - right: Un recensement
      - wrong: Une élection
    explanation: >-
      Le recensement compte toute la population, enfants compris. Une élection ou un référendum sert à voter.
