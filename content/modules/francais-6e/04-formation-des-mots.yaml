- id: intrus-famille
  prompt: Quel mot n'appartient pas à la famille de « lait » ?
  options:
    - right: laideur
    - wrong: laitier
    - wrong: allaiter
    - wrong: laitage
  explanation: >-
    « Laideur » vient de « laid » et n'a aucun rapport de sens avec le lait. « Allaiter » est bien de la famille : son radical suit un préfixe.
- id: prefixe-du-contraire
  prompt: Quels mots contiennent un préfixe qui exprime le contraire ?
  options:
    - wrong: imiter
    - right: impatient
    - right: désobéir
    - wrong: décoration
  explanation: >-
    Impatient est le contraire de patient, et désobéir celui d'obéir. Dans « imiter » et « décoration », le début du mot fait partie du radical.
- id: radical-debarquement
  prompt: Quel est le radical du mot « débarquement » ?
  options:
    - wrong: dé
    - wrong: débar
    - right: barqu
    - wrong: ement
  explanation: >-
    On enlève le préfixe dé- et le suffixe -ement. Il reste le radical de « barque », qu'on retrouve dans « embarquer ».
- id: sens-du-suffixe
  prompt: Dans quel mot le suffixe -ier sert-il à nommer un arbre ?
  options:
    - wrong: piroguier
    - wrong: bijoutier
    - wrong: cuisinier
    - right: goyavier
  explanation: >-
    Le goyavier est l'arbre qui donne les goyaves. Dans les trois autres mots, le même suffixe désigne un métier.
- id: contraire-mangeable
  prompt: Comment s'écrit le contraire de « mangeable » ?
  options:
    - wrong: inmangeable
    - right: immangeable
    - wrong: imangeable
  explanation: >-
    Devant un m, le préfixe in- s'écrit im-. Il y a donc deux m : celui du préfixe et celui du radical.
