- id: sens-decision
  prompt: Une revue vous demande des « révisions majeures ». Que signifie cette décision ?
  options:
    - wrong: Le texte est accepté, quelles que soient vos retouches
    - right: Le texte sera réexaminé après un travail de fond
    - wrong: Le texte est refusé et doit être envoyé ailleurs
  explanation: >-
    La revue est prête à lire une nouvelle version, sans s'engager à la publier. Des critiques nombreuses ne signifient pas un refus.
- id: contenu-reponse
  prompt: Que doit contenir une lettre de réponse aux évaluateurs ?
  options:
    - right: Une réponse à chaque remarque
    - wrong: Un rappel de vos titres et diplômes
    - right: L'emplacement des modifications
    - right: Les raisons de vos désaccords
    - wrong: Un avis sur leur compétence
  explanation: >-
    La rédaction doit pouvoir vérifier le traitement de chaque point. Les titres des uns et la compétence des autres ne sont pas des arguments scientifiques.
- id: passage-mal-compris
  prompt: Un évaluateur a mal compris votre échantillonnage, pourtant correct. Quelle est la meilleure réaction ?
  options:
    - wrong: Ignorer la remarque, puisqu'elle est fausse
    - wrong: Décrire la méthode qu'il croit avoir lue
    - wrong: Demander à la revue un autre évaluateur
    - right: Clarifier le passage concerné et le lui signaler
  explanation: >-
    Le malentendu révèle un passage ambigu. On le réécrit sans altérer ce qui a réellement été fait ; le silence laisserait l'objection entière.
- id: erreur-apres-parution
  prompt: Après la parution, vous trouvez une valeur erronée dans un tableau. Les conclusions tiennent toujours. Que faites-vous ?
  options:
    - right: Vous proposez un correctif à la revue
    - wrong: Vous exigez la rétractation de l'article
    - wrong: Vous corrigez seulement votre copie
    - wrong: Vous republiez le texte dans une autre revue
  explanation: >-
    Un correctif lié à l'article informe tous les lecteurs. La rétractation vise les cas graves, par exemple des conclusions qui ne sont plus fiables.
- id: avis-opposes
  prompt: Un évaluateur recommande l'acceptation, l'autre le refus. À qui revient la décision ?
  options:
    - wrong: À l'évaluateur le plus sévère
    - wrong: À l'évaluateur le plus ancien
    - right: À la rédaction de la revue
    - wrong: À la direction de la thèse
  explanation: >-
    Les rapports sont des avis, sans droit de veto. La rédaction pèse leurs arguments et peut en solliciter un troisième.
