minutes: 75
instructions: >-
  Ce sujet compte 30 questions. Plusieurs calculs demandent deux étapes : pose-les au brouillon,
  sans calculatrice. Certaines questions ont plusieurs bonnes réponses. Garde cinq minutes pour te relire.
  Ta note sert à guider tes révisions ; elle ne prédit pas ton résultat au Bac.
questions:
  - id: droite-approchee
    lesson: maths-terminale/limites
    prompt: Soit $f(x)=2x-1+\frac{3}{x}$. Quelle droite est asymptote à sa courbe en $+\infty$ ?
    options:
      - wrong: $y=2x$
      - right: $y=2x-1$
      - wrong: $y=2x+2$
      - wrong: $y=-1$
    explanation: >-
      L'écart entre $f(x)$ et $2x-1$ vaut $\frac3x$, qui tend vers 0. Avec la droite $y=2x$, l'écart tendrait vers −1.
  - id: derivee-produit
    lesson: maths-terminale/ln-et-exp
    prompt: On pose $f(x)=xe^{2x}$. Que vaut $f'(x)$ ?
    options:
      - wrong: $2e^{2x}$
      - wrong: $(1+x)e^{2x}$
      - wrong: $(2+2x)e^{2x}$
      - right: $(1+2x)e^{2x}$
    explanation: >-
      La dérivée du produit est $e^{2x}+x\times2e^{2x}$. Oublier le facteur 2 venu de l'exposant donne $(1+x)e^{2x}$.
  - id: borne-logarithme
    lesson: maths-terminale/integrales
    prompt: Calcule l'intégrale $\int_0^{\ln3}e^{2x}\,dx$.
    options:
      - right: $4$
      - wrong: $8$
      - wrong: $4{,}5$
      - wrong: $16$
    explanation: >-
      Une primitive est $\frac12e^{2x}$, et $e^{2\ln3}=9$. On obtient (9 − 1) ÷ 2 = 4. Sans le facteur un demi, on trouverait 8.
  - id: puissance-quatre
    lesson: maths-terminale/complexes
    prompt: Le complexe $z$ a pour module 2 et pour argument $\frac\pi4$. Que peut-on dire de $z^4$ ?
    options:
      - wrong: Son module vaut 8
      - right: Son module vaut 16
      - right: C'est un réel négatif
      - wrong: C'est un imaginaire pur
    explanation: >-
      Le module est élevé à la puissance 4, l'argument multiplié par 4 : $z^4=16e^{i\pi}=-16$.
  - id: deux-tirs-reussis
    lesson: maths-terminale/probabilites
    prompt: Nadia réussit un tir avec la probabilité $\frac13$. Sur trois tirs indépendants, quelle est la probabilité qu'elle en réussisse exactement deux ?
    options:
      - wrong: $\frac{2}{27}$
      - wrong: $\frac19$
      - right: $\frac29$
      - wrong: $\frac23$
    explanation: >-
      Un chemin à deux succès a la probabilité $\frac19\times\frac23=\frac{2}{27}$. Il y en a trois, selon la place de l'échec, d'où $\frac29$.
  - id: bille-du-toit
    lesson: physique-chimie-bac/lois-de-newton
    prompt: Une bille quitte horizontalement, à 6 m/s, un toit haut de 20 m. Avec g = 10 m/s² et sans frottements, quelle distance horizontale parcourt-elle avant de toucher le sol ?
    options:
      - wrong: 6 m
      - wrong: 24 m
      - wrong: 20 m
      - right: 12 m
    explanation: >-
      La chute vérifie $5t^2=20$, donc dure 2 s. La bille avance de 6 × 2 = 12 m. Oublier la racine carrée donne 24 m.
  - id: periode-source
    lesson: physique-chimie-bac/radioactivite
    prompt: L'activité d'une source passe de 1 600 Bq à 100 Bq en 12 heures. Quelle est sa demi-vie ?
    options:
      - wrong: 45 minutes
      - right: 3 heures
      - wrong: 4 heures
      - wrong: 6 heures
    explanation: >-
      L'activité est divisée par 16, soit quatre fois par 2. Quatre demi-vies font 12 heures. Diviser 12 heures par 16 donnerait à tort 45 minutes.
  - id: dosage-vinaigre
    lesson: physique-chimie-bac/acides-et-bases
    prompt: On dose à 25 °C de l'acide éthanoïque, de pKa 4,8, par de la soude. Qu'observe-t-on ?
    options:
      - right: À la demi-équivalence, le pH est proche de 4,8
      - wrong: À la demi-équivalence, le pH est proche de 2,4
      - wrong: À l'équivalence, la solution est neutre
      - right: À l'équivalence, la solution est basique
    explanation: >-
      À la demi-équivalence, l'acide et sa base sont en quantités égales : pH = pKa. À l'équivalence, l'ion éthanoate rend la solution basique.
  - id: rendement-exces
    lesson: physique-chimie-bac/alcools-et-esters
    prompt: On mélange 0,50 mol d'acide éthanoïque et 0,80 mol d'éthanol. On obtient 0,40 mol d'ester. Quel est le rendement ?
    options:
      - right: 80 %
      - wrong: 50 %
      - wrong: 67 %
      - wrong: 40 %
    explanation: >-
      L'acide est le réactif limitant : au mieux, il donnerait 0,50 mol d'ester, d'où 0,40 ÷ 0,50 = 80 %. La valeur 67 % suppose un mélange équimolaire.
  - id: amplitude-signal
    lesson: svt-terminale/message-nerveux
    prompt: Le potentiel d'une fibre passe de −70 mV à +40 mV lors d'un potentiel d'action. Quelle sera l'amplitude du signal si l'on double la stimulation ?
    options:
      - wrong: 30 mV
      - wrong: 80 mV
      - right: 110 mV
      - wrong: 220 mV
    explanation: >-
      L'amplitude vaut 40 − (−70) = 110 mV. Elle ne double pas, car la fibre obéit à la loi du tout ou rien.
  - id: cellules-detruites
    lesson: svt-terminale/glycemie
    prompt: Une substance détruit uniquement les cellules bêta du pancréas d'un rat. Quelles conséquences prévois-tu ?
    options:
      - right: Son taux d'insuline chute
      - wrong: Son glucagon disparaît
      - right: Sa glycémie augmente
      - wrong: Son foie stocke plus de glycogène
    explanation: >-
      Sans cellules bêta, l'insuline manque et le glucose s'accumule dans le sang. Le glucagon vient des cellules alpha, restées intactes.
  - id: serum-autre-toxine
    lesson: svt-terminale/immunite
    prompt: Un cobaye non vacciné reçoit des anticorps antitétaniques, puis une dose mortelle de toxine diphtérique. Il meurt. Quelle propriété des anticorps l'explique ?
    options:
      - wrong: Leur lenteur
      - wrong: Leur toxicité
      - wrong: Leur courte durée de vie
      - right: Leur spécificité
    explanation: >-
      Un anticorps ne neutralise que l'antigène qu'il reconnaît. Même abondants et récents, ceux du tétanos sont sans effet sur la toxine diphtérique.
  - id: dosage-hormonal
    lesson: svt-terminale/cycles-sexuels
    prompt: Chez une femme qui n'est pas enceinte, la progestérone est à son maximum. Où en est son cycle ?
    options:
      - wrong: Au début des règles
      - right: En phase lutéale
      - wrong: En phase folliculaire
      - wrong: À la veille de l'ovulation
    explanation: >-
      La progestérone vient du corps jaune, formé après l'ovulation. Juste avant celle-ci, ce sont les œstrogènes et la LH qui culminent.
  - id: frere-porteur
    lesson: svt-terminale/heredite
    prompt: Deux parents AS ont un fils qui n'est pas drépanocytaire. Quelle est la probabilité qu'il soit porteur AS ?
    options:
      - wrong: 1/4
      - wrong: 1/2
      - right: 2/3
      - wrong: 3/4
    explanation: >-
      On sait qu'il n'est pas SS. Il reste trois cases également probables : AA, AS et AS. La valeur 1/2 ne tient pas compte de cette information.
  - id: nuancer-these
    lesson: francais-terminale/dissertation
    prompt: Tu discutes la thèse « L'écrivain doit toujours dénoncer les injustices ». Quel argument en montre une limite ?
    options:
      - right: Une œuvre peut valoir par sa seule beauté
      - wrong: Un roman peut éveiller les consciences
      - wrong: Le poète peut prêter sa voix aux opprimés
      - wrong: Le théâtre peut ridiculiser les pires tyrans
    explanation: >-
      Rappeler la valeur esthétique d'une œuvre conteste le mot « toujours ». Les trois autres arguments soutiennent la thèse.
  - id: procedes-fleuve
    lesson: francais-terminale/commentaire
    prompt: Quels procédés trouves-tu dans « Le fleuve raconte ses souvenirs, pareil à un vieux griot » ?
    options:
      - wrong: Une anaphore
      - right: Une personnification
      - wrong: Une antithèse
      - right: Une comparaison
    explanation: >-
      Le fleuve parle et se souvient comme un être humain. L'outil « pareil à » introduit en plus une comparaison.
  - id: relation-logique
    lesson: francais-terminale/resume
    prompt: Tu résumes « Le téléphone rapproche les absents ; il éloigne ceux qui partagent un repas ». Quel lien logique dois-tu rendre ?
    options:
      - wrong: La cause
      - wrong: Le but
      - wrong: La condition
      - right: L'opposition
    explanation: >-
      « Rapproche » et « éloigne » décrivent deux effets contraires. Le point-virgule tient la place de « mais », et non de « car ».
  - id: langue-romancier
    lesson: francais-terminale/litterature-africaine
    prompt: Quel romancier est connu pour avoir plié le français aux tournures du malinké ?
    options:
      - wrong: Cheikh Hamidou Kane
      - right: Ahmadou Kourouma
      - wrong: Ferdinand Oyono
      - wrong: Ousmane Sembène
    explanation: >-
      Kourouma fait entendre le malinké dans *Les Soleils des indépendances*. Kane écrit au contraire une prose très classique.
  - id: objection-technique
    lesson: philosophie-bac/methode
    prompt: Quelle phrase est une objection à la thèse « La technique nous libère » ?
    options:
      - wrong: Les machines nous épargnent des efforts
      - wrong: La technique est un ensemble de procédés
      - right: Nous devenons dépendants de nos outils
      - wrong: Une pompe évite de puiser à la main
    explanation: >-
      Une objection donne une raison de douter de la thèse. Les autres phrases la soutiennent, l'illustrent ou définissent un terme.
  - id: honte
    lesson: philosophie-bac/conscience
    prompt: Surpris en train d'écouter à une porte, un homme a soudain honte. Que montre cette situation, selon Sartre ?
    options:
      - right: Autrui me révèle à moi-même
      - wrong: Mon inconscient agit à ma place
      - wrong: Je me connais mieux dans la solitude
      - wrong: Mes sens me trompent toujours
    explanation: >-
      Sous le regard d'un autre, il se découvre indiscret. Sartre refuse justement d'expliquer nos actes par un inconscient.
  - id: illusion-liberte
    lesson: philosophie-bac/liberte-et-etat
    prompt: Pourquoi, d'après Spinoza, les hommes se croient-ils libres ?
    options:
      - wrong: Ils votent eux-mêmes toutes leurs lois
      - right: Ils ignorent ce qui les détermine
      - wrong: Ils n'ont pas conscience de leurs désirs
      - wrong: Ils échappent aux lois de la nature
    explanation: >-
      Ils ont bien conscience de leurs désirs, mais pas des causes qui les produisent. Ils s'en croient donc l'origine.
  - id: syllogisme-autruche
    lesson: philosophie-bac/verite-et-science
    prompt: Que penser du raisonnement « Tous les oiseaux volent ; l'autruche est un oiseau ; donc l'autruche vole » ?
    options:
      - right: La déduction est correcte
      - right: Une prémisse est fausse
      - wrong: La conclusion est vraie
      - wrong: Il s'agit d'une induction
    explanation: >-
      La conclusion découle bien des prémisses, mais la première est fausse. Une déduction correcte ne garantit le vrai que si elle part du vrai.
  - id: poids-des-etats
    lesson: histoire-geo-bac/onu
    prompt: Comment les voix sont-elles réparties à l'Assemblée générale de l'ONU ?
    options:
      - wrong: Selon la population
      - wrong: Selon la contribution versée
      - wrong: Selon l'ancienneté
      - right: À égalité entre les États
    explanation: >-
      Chaque État a une voix, au nom de l'égalité souveraine : celle du Togo compte autant que celle de la Chine.
  - id: signe-detente
    lesson: histoire-geo-bac/guerre-froide
    prompt: Quel fait choisirais-tu pour illustrer la détente entre les deux Grands ?
    options:
      - wrong: Le blocus de Berlin
      - wrong: La guerre de Corée
      - right: Les accords SALT
      - wrong: La doctrine Jdanov
    explanation: >-
      En 1972, les accords SALT limitent les armements stratégiques. Les trois autres faits appartiennent aux tensions des débuts de la guerre froide.
  - id: ordre-etapes
    lesson: histoire-geo-bac/decolonisation
    prompt: Dans quel ordre se succèdent ces étapes de la décolonisation de l'Afrique française ?
    options:
      - right: Création du RDA, loi-cadre, Communauté
      - wrong: Loi-cadre, création du RDA, Communauté
      - wrong: Création du RDA, Communauté, loi-cadre
      - wrong: Communauté, loi-cadre, création du RDA
    explanation: >-
      Le Rassemblement démocratique africain naît en 1946, la loi-cadre date de 1956 et la Communauté de 1958 : la mobilisation précède ces réformes.
  - id: part-des-voisins
    lesson: histoire-geo-bac/integration-regionale
    prompt: Un pays imaginaire vend pour 200 milliards de francs à ses voisins et pour 800 milliards au reste du monde. Quelle part de ses exportations va à ses voisins ?
    options:
      - wrong: 25 %
      - right: 20 %
      - wrong: 40 %
      - wrong: 80 %
    explanation: >-
      Le total est de 1 000 milliards, d'où 200 ÷ 1 000 = 20 %. Diviser par 800 au lieu du total donne 25 %.
  - id: ordre-des-faits
    lesson: anglais-bac/temps-du-passe
    prompt: Lis « When Ama phoned, Yao had sold the goat and was counting the money. » Quel fait a eu lieu en premier ?
    options:
      - wrong: L'appel téléphonique d'Ama
      - wrong: Le comptage de l'argent
      - right: La vente de la chèvre
    explanation: >-
      Le past perfect *had sold* marque le fait le plus ancien, même si l'appel est cité d'abord dans la phrase.
  - id: savoir-nager
    lesson: anglais-bac/passif-et-discours
    prompt: On m'a demandé « Can you swim? ». Quelle phrase rapporte correctement cette question ?
    options:
      - wrong: They asked me if could I swim.
      - wrong: They asked me that I could swim.
      - wrong: They asked me if I could to swim.
      - right: They asked me if I could swim.
    explanation: >-
      Une question sans mot interrogatif se rapporte avec *if*, puis l'ordre sujet, verbe. *Could* est suivi de la base verbale, sans *to*.
  - id: faits-reels
    lesson: anglais-bac/conditionnels
    prompt: Lis « If the driver had slowed down, he would not have hit the tree. » Que s'est-il réellement passé ?
    options:
      - wrong: Le chauffeur a ralenti à temps
      - right: Le chauffeur n'a pas ralenti
      - right: Le chauffeur a heurté l'arbre
      - wrong: Le chauffeur a évité l'arbre
    explanation: >-
      Le type 3 imagine le contraire du passé réel. Il faut donc inverser la condition et la conséquence pour retrouver les faits.
  - id: parcours-omar
    lesson: anglais-bac/lire-et-rediger
    prompt: Comment comprendre « Omar eventually passed his driving test » ?
    options:
      - right: Omar a fini par réussir son permis
      - wrong: Omar a peut-être réussi son permis
      - wrong: Omar passera éventuellement son permis
      - wrong: Omar a finalement renoncé au permis
    explanation: >-
      La phrase contient deux faux amis : *eventually* signifie « finalement », et *to pass* « réussir ».
