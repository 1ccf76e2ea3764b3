- id: origine-insuline
  prompt: Quelles cellules sécrètent l'insuline ?
  options:
    - wrong: Les cellules alpha du pancréas
    - wrong: Les cellules du foie
    - right: Les cellules bêta du pancréas
    - wrong: Les cellules du tissu adipeux
  explanation: >-
    L'insuline vient des cellules bêta des îlots de Langerhans. Les cellules alpha produisent le glucagon ; le foie est une cible des deux hormones.
- id: pendant-le-jeune
  prompt: Moussa, en bonne santé, n'a rien mangé depuis douze heures. Que se passe-t-il dans son corps ?
  options:
    - wrong: La sécrétion d'insuline augmente
    - right: La sécrétion de glucagon augmente
    - wrong: Le foie accumule du glycogène
    - right: Le foie libère du glucose
  explanation: >-
    À jeun, la glycémie tend à baisser. Le glucagon pousse le foie à libérer du glucose. L'insuline et le stockage dominent au contraire après un repas.
- id: nom-degradation
  prompt: Comment appelle-t-on la dégradation du glycogène en glucose ?
  options:
    - right: La glycogénolyse
    - wrong: La glycogénogenèse
    - wrong: La néoglucogenèse
    - wrong: La glycolyse
  explanation: >-
    « Lyse » signifie dégradation : la glycogénolyse dégrade le glycogène. La glycolyse, elle, dégrade le glucose pour en tirer de l'énergie.
- id: insuline-sans-effet
  prompt: Une patiente a, à plusieurs reprises, une glycémie à jeun de 1,8 g/L malgré un taux d'insuline élevé. Quelle est l'explication la plus probable ?
  options:
    - wrong: Ses cellules bêta ont toutes été détruites
    - right: Ses cellules cibles résistent à l'insuline
    - wrong: Son pancréas ne produit plus de glucagon
    - wrong: Son foie met trop de glucose en réserve
  explanation: >-
    L'insuline est présente mais agit mal : c'est un diabète de type 2. Si les cellules bêta étaient détruites, son taux serait très faible.
- id: extraits-pancreas
  prompt: Injecter des extraits de pancréas dans le sang d'un animal privé de pancréas fait baisser sa glycémie. Que peut-on en conclure ?
  options:
    - wrong: Le pancréas agit par ses nerfs
    - wrong: Le pancréas stocke le glucose en excès
    - wrong: Le pancréas se reforme après l'injection
    - right: Le pancréas agit par une substance
  explanation: >-
    Un extrait apporte des molécules, sans organe ni liaison nerveuse. S'il suffit, c'est qu'une substance transportée par le sang agit : l'insuline.
