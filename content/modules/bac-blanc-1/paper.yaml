minutes: 60
instructions: >-
  Ce sujet compte 30 questions dans sept matières. Prends un brouillon ; la calculatrice est inutile.
  Certaines questions ont plusieurs bonnes réponses. Si tu bloques, avance et reviens ensuite.
  Le vrai Bac demande surtout de rédiger : ta note est une note d'entraînement.
questions:
  - id: limite-polynome
    lesson: maths-terminale/limites
    prompt: Vers quoi tend $-2x^3+5x^2+7$ quand $x$ tend vers $-\infty$ ?
    options:
      - wrong: $-\infty$
      - wrong: $7$
      - right: $+\infty$
      - wrong: $0$
    explanation: >-
      Seul compte le terme $-2x^3$. Le cube tend vers $-\infty$, et le facteur −2 change son signe.
  - id: equation-logarithme
    lesson: maths-terminale/ln-et-exp
    prompt: Résous l'équation $\ln(x-2)=0$.
    options:
      - right: $x=3$
      - wrong: $x=2$
      - wrong: $x=1$
      - wrong: $x=e+2$
    explanation: >-
      Le logarithme s'annule en 1, donc $x-2=1$. Pour $x=2$, il n'est même pas défini.
  - id: aire-hyperbole
    lesson: maths-terminale/integrales
    prompt: Calcule l'intégrale $\int_1^e\frac{2}{x}\,dx$.
    options:
      - wrong: $1$
      - wrong: $2e-2$
      - wrong: $\frac2e-2$
      - right: $2$
    explanation: >-
      Une primitive est $2\ln x$, d'où $2\ln e-2\ln1=2$. On trouve $\frac2e-2$ en oubliant de passer à la primitive.
  - id: carre-complexe
    lesson: maths-terminale/complexes
    prompt: Quelle est la forme algébrique de $(1+i)^2$ ?
    options:
      - wrong: $0$
      - right: $2i$
      - wrong: $2$
      - wrong: $2+2i$
    explanation: >-
      On développe : $1+2i+i^2=2i$. Oublier le double produit donne 0.
  - id: evenements-independants
    lesson: maths-terminale/probabilites
    prompt: Deux événements A et B sont indépendants, de probabilités respectives 0,5 et 0,4. Quelles égalités sont vraies ?
    options:
      - right: $P(A\cap B)=0{,}2$
      - wrong: $P(A\cap B)=0$
      - right: $P_A(B)=0{,}4$
      - wrong: $P_A(B)=0{,}8$
    explanation: >-
      L'indépendance permet de multiplier les probabilités, et connaître A ne change pas celle de B. Une intersection vide correspondrait à des événements incompatibles.
  - id: lancer-vertical
    lesson: physique-chimie-bac/lois-de-newton
    prompt: Une balle est lancée verticalement vers le haut à 20 m/s. Sans frottements et avec g = 10 m/s², quand atteint-elle son point le plus haut ?
    options:
      - wrong: Après 0,5 s
      - right: Après 2 s
      - wrong: Après 4 s
      - wrong: Après 10 s
    explanation: >-
      Sa vitesse $20-10t$ s'annule à 2 s. À 4 s, elle est déjà revenue à son point de départ.
  - id: noyau-fils
    lesson: physique-chimie-bac/radioactivite
    prompt: Le radium ${}^{226}_{88}\mathrm{Ra}$ émet une particule alpha. Quels nombres caractérisent le noyau formé ?
    options:
      - wrong: A = 226 et Z = 89
      - wrong: A = 224 et Z = 84
      - wrong: A = 222 et Z = 88
      - right: A = 222 et Z = 86
    explanation: >-
      Le noyau d'hélium emporte 4 nucléons, dont 2 protons. Garder A et augmenter Z correspondrait à une désintégration bêta moins.
  - id: ions-hydroxyde
    lesson: physique-chimie-bac/acides-et-bases
    prompt: À 25 °C, un jus a un pH de 4. Quelle est sa concentration en ions hydroxyde, en mol/L ?
    options:
      - right: $10^{-10}$
      - wrong: $10^{-4}$
      - wrong: $10^{-7}$
      - wrong: $10^{-14}$
    explanation: >-
      Les ions hydronium sont à $10^{-4}$ mol/L. Le produit des deux concentrations vaut $10^{-14}$, d'où $10^{-10}$ mol/L.
  - id: tests-chimiques
    lesson: physique-chimie-bac/alcools-et-esters
    prompt: Un composé donne un précipité jaune avec la DNPH et un précipité rouge brique avec la liqueur de Fehling. Quelle est sa famille ?
    options:
      - wrong: Les cétones
      - wrong: Les alcools tertiaires
      - right: Les aldéhydes
      - wrong: Les esters
    explanation: >-
      La DNPH révèle un aldéhyde ou une cétone. La liqueur de Fehling les départage : c'est l'aldéhyde qui la réduit.
  - id: effet-curare
    lesson: svt-terminale/message-nerveux
    prompt: Le curare occupe, sans les activer, les récepteurs de l'acétylcholine d'un muscle. Que se passe-t-il quand on stimule le nerf moteur ?
    options:
      - wrong: Le muscle reste contracté
      - right: Le muscle reste relâché
      - wrong: Le nerf ne conduit plus
      - wrong: Le message repart en arrière
    explanation: >-
      Le nerf conduit le message et libère l'acétylcholine, mais celle-ci ne peut plus se fixer. Le muscle ne reçoit donc pas l'ordre de se contracter.
  - id: organe-fournisseur
    lesson: svt-terminale/glycemie
    prompt: Quel organe libère dans le sang du glucose tiré de son glycogène ?
    options:
      - wrong: Le muscle
      - wrong: Le pancréas
      - wrong: Le cerveau
      - right: Le foie
    explanation: >-
      Le foie partage ses réserves avec tout l'organisme. Le muscle contient aussi du glycogène, mais l'utilise pour lui-même.
  - id: rappel-vaccin
    lesson: svt-terminale/immunite
    prompt: Après un rappel de vaccin, comment est la production d'anticorps par rapport à la première injection ?
    options:
      - right: Plus rapide
      - right: Plus abondante
      - wrong: Moins spécifique
      - wrong: Plus tardive
    explanation: >-
      Les cellules mémoire, déjà nombreuses, réagissent vite et fort. Elles restent spécifiques de l'antigène du vaccin.
  - id: test-grossesse
    lesson: svt-terminale/cycles-sexuels
    prompt: Quelle hormone un test de grossesse recherche-t-il dans l'urine ?
    options:
      - wrong: La FSH
      - wrong: La progestérone
      - right: L'hCG
      - wrong: La GnRH
    explanation: >-
      L'hCG est produite par le jeune embryon. La progestérone ne prouverait rien, car le corps jaune en sécrète à chaque cycle.
  - id: groupes-enfants
    lesson: svt-terminale/heredite
    prompt: Un père de groupe AB et une mère de groupe O ont un enfant. Quels groupes l'échiquier de croisement prévoit-il ?
    options:
      - wrong: Le groupe AB
      - right: Le groupe A
      - wrong: Le groupe O
      - right: Le groupe B
    explanation: >-
      Le père donne A ou B, la mère toujours O, qui est récessif. L'enfant n'a donc le groupe d'aucun de ses parents.
  - id: fin-du-devoir
    lesson: francais-terminale/dissertation
    prompt: Que doit faire avant tout la conclusion d'une dissertation littéraire ?
    options:
      - right: Répondre à la problématique
      - wrong: Développer un dernier argument
      - wrong: Annoncer les parties du plan
      - wrong: Analyser un nouvel exemple
    explanation: >-
      La conclusion tire la réponse de ce qui a été démontré. Un argument nouveau aurait dû figurer dans le développement.
  - id: figure-attente
    lesson: francais-terminale/commentaire
    prompt: Quelle figure de style contient « Je t'ai attendu mille ans à la gare routière » ?
    options:
      - wrong: Une anaphore
      - wrong: Une comparaison
      - wrong: Une antithèse
      - right: Une hyperbole
    explanation: >-
      La durée est exagérée pour faire sentir l'impatience. Aucun outil ne rapproche deux réalités : ce n'est pas une comparaison.
  - id: enonciation
    lesson: francais-terminale/resume
    prompt: Un auteur écrit « Je suis profondément convaincu que lire des livres nous rend plus libres ». Quelle phrase convient dans un résumé ?
    options:
      - wrong: L'auteur pense que lire libère.
      - right: Selon moi, la lecture libère.
      - wrong: Il a raison de vanter la lecture.
      - wrong: Seuls les lecteurs sont libres.
    explanation: >-
      Le résumé garde l'énonciation du texte : on parle à la place de l'auteur, sans le désigner, le juger ni durcir sa thèse.
  - id: greve-du-rail
    lesson: francais-terminale/litterature-africaine
    prompt: Quelle œuvre citerais-tu pour montrer que le roman peut célébrer une lutte ouvrière ?
    options:
      - wrong: Les Soleils des indépendances
      - wrong: Une si longue lettre
      - right: Les Bouts de bois de Dieu
      - wrong: L'Enfant noir
    explanation: >-
      Sembène y raconte la grève des cheminots du Dakar-Niger. Le roman de Kourouma est critique lui aussi, mais suit un prince déchu.
  - id: sens-doit-on
    lesson: philosophie-bac/methode
    prompt: Un sujet demande « Doit-on tenir ses promesses ? » Sur quoi porte-t-il d'abord ?
    options:
      - right: Une obligation
      - wrong: Une capacité
      - wrong: Une habitude
      - wrong: Une probabilité
    explanation: >-
      « Doit-on » interroge un devoir. La capacité serait en jeu dans un sujet commençant par « Peut-on ».
  - id: desir-ecarte
    lesson: philosophie-bac/conscience
    prompt: Quel nom Freud donne-t-il au mécanisme qui maintient un désir inacceptable hors de la conscience ?
    options:
      - wrong: Le lapsus
      - wrong: La mauvaise foi
      - right: Le refoulement
      - wrong: Le cogito
    explanation: >-
      Le refoulement écarte le désir. Le lapsus est l'une des façons dont ce désir revient malgré tout.
  - id: souverain-rousseau
    lesson: philosophie-bac/liberte-et-etat
    prompt: À qui appartient la souveraineté dans un État légitime, selon Rousseau ?
    options:
      - wrong: Au monarque
      - wrong: Au gouvernement
      - wrong: Aux savants
      - right: Au peuple
    explanation: >-
      La loi doit exprimer la volonté générale du peuple. Le gouvernement ne fait que l'exécuter.
  - id: enonce-testable
    lesson: philosophie-bac/verite-et-science
    prompt: Lequel de ces énoncés est réfutable, au sens de Popper ?
    options:
      - wrong: Demain, il pleuvra ou il ne pleuvra pas
      - right: Le cuivre se dilate toujours quand on le chauffe
      - wrong: Tout ce qui arrive devait arriver
      - wrong: Une force indétectable nous guide
    explanation: >-
      Un seul morceau de cuivre qui ne se dilaterait pas contredirait l'énoncé. Les trois autres s'accordent avec n'importe quelle observation.
  - id: vote-conseil
    lesson: histoire-geo-bac/onu
    prompt: Au Conseil de sécurité, un projet de sanctions reçoit quatorze voix pour et une voix contre, celle de la France. Que devient-il ?
    options:
      - right: Il est rejeté par un veto
      - wrong: Il est adopté à la majorité
      - wrong: Il est tranché par la Cour
      - wrong: Il s'applique sans la France
    explanation: >-
      La France est membre permanent : son vote négatif bloque la décision, quelle que soit la majorité.
  - id: raison-du-mur
    lesson: histoire-geo-bac/guerre-froide
    prompt: Pourquoi l'Allemagne de l'Est construit-elle le mur de Berlin en 1961 ?
    options:
      - wrong: Pour appliquer le plan Marshall
      - wrong: Pour répondre à la crise des missiles
      - right: Pour arrêter l'exode vers l'Ouest
      - wrong: Pour se protéger de l'URSS
    explanation: >-
      Ses habitants fuyaient en grand nombre par Berlin-Ouest. La crise des missiles de Cuba n'éclate qu'en 1962.
  - id: dirigeant-gold-coast
    lesson: histoire-geo-bac/decolonisation
    prompt: Quel dirigeant conduit la Gold Coast à l'indépendance en 1957 ?
    options:
      - wrong: Sékou Touré
      - right: Kwame Nkrumah
      - wrong: Patrice Lumumba
      - wrong: Modibo Keïta
    explanation: >-
      Avec Nkrumah, la Gold Coast devient le Ghana. Sékou Touré mène la Guinée à l'indépendance l'année suivante.
  - id: unions-monetaires
    lesson: histoire-geo-bac/integration-regionale
    prompt: Quelles organisations ont été instituées en 1994 entre des États utilisant un franc CFA ?
    options:
      - right: L'UEMOA
      - wrong: La CEDEAO
      - wrong: L'Union africaine
      - right: La CEMAC
    explanation: >-
      L'UEMOA et la CEMAC sont des unions monétaires. La CEDEAO, plus ancienne, réunit des pays aux monnaies différentes.
  - id: action-interrompue
    lesson: anglais-bac/temps-du-passe
    prompt: Choisis la forme qui complète « They ___ football when the storm began. »
    options:
      - wrong: are playing
      - wrong: have played
      - wrong: have been playing
      - right: were playing
    explanation: >-
      L'action était en cours quand l'orage a éclaté : *were* et la forme en *-ing*. Le present perfect ne convient pas à ce moment passé.
  - id: resultats-publies
    lesson: anglais-bac/passif-et-discours
    prompt: Choisis la forme qui complète « The results will ___ by the school next week. »
    options:
      - right: be published
      - wrong: been published
      - wrong: be publishing
      - wrong: publish
    explanation: >-
      Les résultats subissent l'action. Après *will*, le passif se forme avec *be* et le participe passé.
  - id: ferme-imaginee
    lesson: anglais-bac/conditionnels
    prompt: Choisis la forme qui complète « If Issa ___ more land, he would grow rice. »
    options:
      - wrong: has
      - wrong: would have
      - right: had
      - wrong: will have
    explanation: >-
      La conséquence avec *would* appelle une condition au prétérit. On ne répète pas *would* après *if*.
  - id: trajet-mariam
    lesson: anglais-bac/lire-et-rediger
    prompt: Lis « Mariam used to walk to school. Now that she has a bicycle, she is never late. » Qu'apprend-on sur Mariam ?
    options:
      - wrong: Elle va toujours en classe à pied
      - right: Elle arrive désormais à l'heure
      - wrong: Elle a vendu sa bicyclette
      - wrong: Elle a changé d'établissement
    explanation: >-
      *She is never late* prouve qu'elle est ponctuelle. *Used to walk* décrit une habitude passée, qui a cessé.
