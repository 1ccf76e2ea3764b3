minutes: 60
instructions: >-
  Tu vas répondre à 30 questions de français, de mathématiques, de sciences et d'histoire-géographie.
  Prends un brouillon et calcule sans calculatrice. Certaines questions ont plusieurs bonnes réponses. Ta note est une
  note d'entraînement : au vrai CEP, tu devras aussi rédiger.
questions:
  - id: tisserand-cod
    lesson: francais-cm2/nature-fonction
    prompt: >-
      « Dans son atelier, le tisserand montre une couverture aux clients. » Quel groupe est COD ?
    options:
      - wrong: dans son atelier
      - wrong: le tisserand
      - wrong: aux clients
      - right: une couverture
    explanation: >-
      Il montre quoi ? Une couverture : c'est le COD. « Aux clients » répond à « à qui ? » : ce complément est indirect.

  - id: piste-adjectifs
    lesson: francais-cm2/nature-fonction
    prompt: >-
      « Une longue piste poussiéreuse mène directement au village. » Quels mots sont des adjectifs qualificatifs ?
    options:
      - wrong: directement
      - right: poussiéreuse
      - right: longue
      - wrong: piste
    explanation: >-
      « Longue » et « poussiéreuse » décrivent le nom « piste ». « Directement » précise le verbe : c'est un adverbe.

  - id: autrefois-contes
    lesson: francais-cm2/temps-du-recit
    prompt: >-
      Complète : « Autrefois, mes grands-parents nous ___ un conte chaque soir. »
    options:
      - wrong: racontait
      - wrong: raconteront
      - right: racontaient
      - wrong: racontions
    explanation: >-
      Une habitude passée se dit à l'imparfait. Le sujet est « mes grands-parents », et non « nous » : on écrit -aient.

  - id: gazelles-fuite
    lesson: francais-cm2/temps-du-recit
    prompt: >-
      Complète au passé simple : « Tout à coup, les gazelles ___ la fuite. »
    options:
      - wrong: prennent
      - right: prirent
      - wrong: prenèrent
      - wrong: prenaient
    explanation: >-
      Prendre fait « elles prirent » au passé simple. La terminaison -èrent est réservée aux verbes en -er.

  - id: soeurs-champ
    lesson: francais-cm2/participe-passe
    prompt: >-
      Complète : « Salimata et sa sœur sont ___ du champ. »
    options:
      - right: revenues
      - wrong: revenu
      - wrong: revenue
      - wrong: revenus
    explanation: >-
      Avec être, le participe s'accorde avec le sujet. Ce sujet désigne deux filles : on écrit le féminin pluriel, en -es.

  - id: lettre-freres
    lesson: francais-cm2/participe-passe
    prompt: >-
      Complète : « Voici la lettre que mes frères ont ___. »
    options:
      - wrong: écrites
      - wrong: écrits
      - right: écrite
      - wrong: écrit
    explanation: >-
      Ils ont écrit quoi ? La lettre, reprise par « que ». Ce COD féminin singulier est avant le verbe : on accorde avec
      lui, pas avec le sujet.

  - id: dictee-bergers
    lesson: francais-cm2/homophones
    prompt: >-
      Complète dans l'ordre : « ___ dit que les bergers ___ déjà loin. »
    options:
      - right: « On », puis « sont »
      - wrong: « Ont », puis « sont »
      - wrong: « Ont », puis « son »
      - wrong: « On », puis « son »
    explanation: >-
      On peut dire « il dit que les bergers étaient loin ». Le premier mot est le pronom « on », le second le verbe «
      sont ».

  - id: elements-lettre
    lesson: francais-cm2/recit-lettre
    prompt: Quels éléments se placent à la fin d'une lettre ?
    options:
      - right: La formule de politesse
      - right: La signature
      - wrong: La formule d'appel
      - wrong: La phrase d'introduction
    explanation: >-
      On termine par une formule de politesse, puis on signe. La formule d'appel, comme « Cher oncle », ouvre la lettre.

  - id: partie-recit
    lesson: francais-cm2/recit-lettre
    prompt: >-
      « Enfin rentré chez moi, je me suis endormi, heureux de cette journée. » À quelle partie d'un récit cette phrase
      convient-elle le mieux ?
    options:
      - right: À la conclusion
      - wrong: Au développement
      - wrong: À l'introduction
    explanation: >-
      La phrase dit comment la journée se termine et ce que ressent celui qui raconte. C'est le rôle de la conclusion.

  - id: bidon-huile
    lesson: maths-cm2/decimaux
    prompt: Un bidon contient 20 L d'huile. La marchande en vend 7,25 L. Combien en reste-t-il ?
    options:
      - wrong: 13,25 L
      - wrong: 27,25 L
      - wrong: 13,75 L
      - right: 12,75 L
    explanation: >-
      On pose 20,00 − 7,25 = 12,75. On trouve 13,25 si l'on recopie les centièmes au lieu de les soustraire.

  - id: saut-longueur
    lesson: maths-cm2/decimaux
    prompt: Quatre élèves font du saut en longueur. Quel saut est le plus long ?
    options:
      - wrong: 2,09 m
      - right: 2,9 m
      - wrong: 2,58 m
      - wrong: 2,85 m
    explanation: >-
      2,9 s'écrit aussi 2,90. Or 90 centièmes dépassent 85 centièmes : le nombre de chiffres ne décide pas.

  - id: economies-livre
    lesson: maths-cm2/fractions
    prompt: Rokia a 4 500 F. Elle en dépense les $\frac{2}{3}$ pour un livre. Combien coûte le livre ?
    options:
      - wrong: 1 500 F
      - wrong: 2 250 F
      - wrong: 6 750 F
      - right: 3 000 F
    explanation: Un tiers vaut 4 500 ÷ 3 = 1 500 F. Deux tiers valent 3 000 F. Les 1 500 F sont ce qui lui reste.

  - id: plus-que-unite
    lesson: maths-cm2/fractions
    prompt: Quelles fractions sont plus grandes que 1 ?
    options:
      - wrong: >-
          $\frac{5}{5}$
      - right: >-
          $\frac{7}{4}$
      - right: >-
          $\frac{3}{2}$
      - wrong: >-
          $\frac{8}{9}$
    explanation: >-
      Une fraction dépasse 1 quand son numérateur dépasse son dénominateur. Cinq cinquièmes valent exactement 1.

  - id: oignons-revient
    lesson: maths-cm2/prix-pourcentages
    prompt: >-
      Un commerçant achète 4 sacs d'oignons à 9 000 F le sac. Le transport du tout coûte 2 500 F. Quel est le prix de
      revient total ?
    options:
      - wrong: 36 000 F
      - right: 38 500 F
      - wrong: 33 500 F
      - wrong: 11 500 F
    explanation: >-
      L'achat coûte 4 × 9 000 = 36 000 F. On y ajoute les frais : 36 000 + 2 500 = 38 500 F.

  - id: candidats-admis
    lesson: maths-cm2/prix-pourcentages
    prompt: Une école présente 80 candidats à un examen et 75 % sont admis. Combien d'élèves sont admis ?
    options:
      - wrong: 5
      - wrong: 20
      - right: 60
      - wrong: 75
    explanation: On calcule 80 × 75 ÷ 100 = 60. Il y aurait 75 admis seulement s'il y avait 100 candidats.

  - id: cloture-porte
    lesson: maths-cm2/aires-volumes
    prompt: >-
      On clôture un jardin rectangulaire de 30 m sur 18 m, en laissant une ouverture de 2 m. Quelle longueur de grillage
      faut-il ?
    options:
      - right: 94 m
      - wrong: 46 m
      - wrong: 96 m
      - wrong: 538 m
    explanation: >-
      Le périmètre vaut (30 + 18) × 2 = 96 m. Il faut retirer l'ouverture : 96 − 2 = 94 m.

  - id: citerne-cube
    lesson: maths-cm2/aires-volumes
    prompt: Quel est le volume d'une citerne en forme de cube de 3 m d'arête ?
    options:
      - wrong: 54 m³
      - wrong: 9 m³
      - wrong: 12 m³
      - right: 27 m³
    explanation: >-
      Un cube est un pavé dont les trois dimensions sont égales : 3 × 3 × 3 = 27 m³. Le calcul 3 × 3 donne seulement
      l'aire d'une face.

  - id: arrivee-car
    lesson: maths-cm2/vitesse-echelle
    prompt: >-
      Un car part à 7 h 30 et parcourt 240 km à la vitesse moyenne de 60 km/h. À quelle heure arrive-t-il ?
    options:
      - right: 11 h 30
      - wrong: 10 h 30
      - wrong: 4 h 00
      - wrong: 12 h 30
    explanation: >-
      Le trajet dure 240 ÷ 60 = 4 heures. On ajoute cette durée à l'heure du départ : il arrive à 11 h 30.

  - id: trajet-aliments
    lesson: sciences-cep/corps-humain
    prompt: Après la bouche, dans quel ordre les aliments traversent-ils ces organes ?
    options:
      - wrong: Estomac, œsophage, intestin
      - wrong: Œsophage, intestin, estomac
      - right: Œsophage, estomac, intestin
      - wrong: Trachée, estomac, intestin
    explanation: >-
      L'œsophage mène à l'estomac, qui se vide dans l'intestin. La trachée conduit l'air, pas les aliments.

  - id: prevenir-paludisme
    lesson: sciences-cep/paludisme-hygiene
    prompt: Quelles habitudes protègent une famille du paludisme ?
    options:
      - right: Dormir sous une moustiquaire
      - wrong: Éviter les plats trop huileux
      - wrong: Porter un chapeau au soleil
      - right: Supprimer les eaux stagnantes
    explanation: >-
      Le paludisme se transmet par la piqûre d'un moustique : il faut l'empêcher de piquer et de pondre. L'huile et le
      soleil n'y sont pour rien.

  - id: marais-salant
    lesson: sciences-cep/eau
    prompt: >-
      Pour récolter du sel, on laisse de l'eau de mer au soleil jusqu'à ce que le bassin soit sec. Quel changement l'eau
      subit-elle ?
    options:
      - wrong: Une solidification
      - right: Une évaporation
      - wrong: Une condensation
      - wrong: Une fusion
    explanation: >-
      L'eau devient de la vapeur et part dans l'air. Le sel qui reste était dissous dedans : ce n'est pas de l'eau
      devenue solide.

  - id: abeilles-verger
    lesson: sciences-cep/plantes
    prompt: Comment les abeilles aident-elles un arbre à donner des fruits ?
    options:
      - wrong: Elles apportent les graines.
      - wrong: Elles font monter la sève.
      - right: Elles portent le pollen au pistil.
      - wrong: Elles nourrissent les fleurs.
    explanation: >-
      En butinant, elles déposent du pollen sur le pistil. Les graines ne se forment qu'après cette pollinisation.

  - id: gaine-fil
    lesson: sciences-cep/circuit-electrique
    prompt: Pourquoi les fils électriques sont-ils entourés de plastique ?
    options:
      - wrong: Le plastique produit le courant.
      - right: Le plastique est isolant.
      - wrong: Le plastique est conducteur.
    explanation: >-
      Le courant circule dans le métal du fil. Le plastique ne le laisse pas passer et protège ainsi nos mains.

  - id: role-vaccin
    lesson: sciences-cep/paludisme-hygiene
    prompt: À quoi sert le vaccin contre la rougeole ?
    options:
      - wrong: À éviter toutes les maladies
      - wrong: À guérir une rougeole déclarée
      - right: À éviter d'attraper la rougeole
    explanation: >-
      Un vaccin prépare le corps à se défendre contre une maladie précise. Il protège, mais ne soigne pas une personne
      déjà malade.

  - id: ordre-empires
    lesson: histoire-geo-cep/grands-empires
    prompt: Dans quel ordre ces empires ont-ils dominé l'Afrique de l'Ouest ?
    options:
      - right: Ghana, Mali, Songhaï
      - wrong: Mali, Ghana, Songhaï
      - wrong: Ghana, Songhaï, Mali
      - wrong: Songhaï, Mali, Ghana
    explanation: >-
      Le Ghana est puissant vers l'an 1000, le Mali à partir du treizième siècle et le Songhaï à partir du quinzième.

  - id: pelerinage-1324
    lesson: histoire-geo-cep/grands-empires
    prompt: Quel souverain est parti en pèlerinage à La Mecque en 1324, avec beaucoup d'or ?
    options:
      - wrong: Sonni Ali Ber
      - wrong: Soundiata Keïta
      - wrong: Soumaoro Kanté
      - right: Kankou Moussa
    explanation: >-
      Le voyage de Kankou Moussa a fait connaître au loin la richesse du Mali. Soundiata avait fondé cet empire au
      siècle précédent.

  - id: resistants
    lesson: histoire-geo-cep/traite-colonisation
    prompt: Quels chefs ont résisté à la conquête coloniale française ?
    options:
      - wrong: Askia Mohammed
      - right: Samory Touré
      - wrong: Soundiata Keïta
      - right: Lat Dior
    explanation: >-
      Samory Touré et Lat Dior ont combattu les Français au dix-neuvième siècle. Soundiata et Askia Mohammed ont vécu
      des siècles plus tôt.

  - id: source-niger
    lesson: histoire-geo-cep/relief-climats
    prompt: Dans quel pays le fleuve Niger prend-il sa source ?
    options:
      - wrong: Au Niger
      - right: En Guinée
      - wrong: Au Nigeria
      - wrong: Au Mali
    explanation: Le fleuve naît en Guinée. Il traverse ensuite le Mali et le Niger, puis rejoint l'océan au Nigeria.

  - id: vers-le-nord
    lesson: histoire-geo-cep/relief-climats
    prompt: Un voyageur va d'Abidjan jusqu'au Sahara. Dans quel ordre rencontre-t-il ces paysages ?
    options:
      - right: Forêt, savane, steppe
      - wrong: Steppe, savane, forêt
      - wrong: Forêt, steppe, savane
      - wrong: Savane, forêt, steppe
    explanation: Les pluies diminuent vers le nord. La forêt laisse place à la savane, puis à la steppe du Sahel.

  - id: vente-cacao
    lesson: histoire-geo-cep/population-activites
    prompt: La Côte d'Ivoire vend du cacao à d'autres pays. Pour elle, comment s'appelle cette vente ?
    options:
      - wrong: Une émigration
      - right: Une exportation
      - wrong: Une importation
      - wrong: Une production
    explanation: Vendre à l'étranger, c'est exporter. Ce sont les pays acheteurs qui importent le cacao.
