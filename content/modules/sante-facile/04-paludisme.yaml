- id: cause-palu
  prompt: Comment attrape-t-on le paludisme ?
  options:
    - right: Par une piqûre de moustique
    - wrong: Par une longue marche au soleil
    - wrong: Par un repas avec trop d'huile
  explanation: >-
    Le moustique donne le microbe quand il pique. Le soleil et l'huile ne donnent pas le paludisme.

- id: eviter-palu
  prompt: Quels gestes aident à éviter le paludisme ?
  options:
    - wrong: Porter un chapeau au soleil
    - right: Dormir sous une moustiquaire
    - right: Boucher les flaques d'eau
  explanation: >-
    La moustiquaire arrête les moustiques. Sans flaques, il y a moins de moustiques. Le chapeau protège seulement du soleil.

- id: lieu-ponte
  prompt: Où les moustiques du paludisme pondent-ils leurs œufs ?
  options:
    - wrong: Dans le sable chaud et sec
    - wrong: Dans les fruits trop mûrs
    - right: Dans les flaques d'eau
  explanation: >-
    Les petits du moustique grandissent dans l'eau calme. Ils ne vivent pas dans le sable sec ou dans les fruits.

- id: fievre-que-faire
  prompt: Sadio a de la fièvre. Que doit faire sa famille ?
  options:
    - wrong: Attendre une semaine à la maison
    - right: Aller vite au centre de santé
    - wrong: Acheter des comprimés dans la rue
  explanation: >-
    Le paludisme peut vite devenir grave. Il faut un test le jour même. Les comprimés de la rue peuvent être faux.

- id: suite-traitement
  prompt: L'infirmier donne à Léa un médicament pour trois jours. Le deuxième jour, Léa va mieux. Que doit-elle faire ?
  options:
    - wrong: Arrêter le médicament tout de suite
    - wrong: Donner le reste à son petit frère
    - right: Continuer jusqu'au troisième jour
  explanation: >-
    Léa va mieux. Mais des microbes restent dans son corps. Si elle arrête trop tôt, la maladie peut revenir.
