- id: marmite-en-fonte
  prompt: Dans « une vieille marmite en fonte », qu'est-ce que le groupe « en fonte » ?
  options:
    - wrong: un adjectif épithète
    - right: un complément du nom
    - wrong: une proposition relative
  explanation: >-
    Le groupe commence par la préposition « en » et précise le nom « marmite ». L'épithète, ici, est « vieille ».
- id: trouver-le-noyau
  prompt: Quel est le noyau du groupe nominal « le nouveau vélo du facteur de mon quartier » ?
  options:
    - wrong: facteur
    - wrong: nouveau
    - wrong: quartier
    - right: vélo
  explanation: >-
    Si l'on retire toutes les précisions, il reste « le vélo ». Le mot « facteur » sert seulement à dire à qui il appartient.
- id: reperer-les-epithetes
  prompt: Quelles phrases contiennent un adjectif épithète ?
  options:
    - right: Un vent sec se lève.
    - wrong: Le vent du nord est sec.
    - right: J'ai vu un gros varan.
    - wrong: Ce varan semble gros.
  explanation: >-
    L'épithète est placée directement à côté du nom : « vent sec », « gros varan ». Après « est » ou « semble », l'adjectif est attribut du sujet.
- id: choisir-le-relatif
  prompt: >-
    Complète : « Voici le livre ___ je t'ai parlé. »
  options:
    - right: dont
    - wrong: que
    - wrong: qui
    - wrong: lequel
  explanation: >-
    On parle de quelque chose. Le pronom « dont » remplace un complément introduit par « de ». « Que » remplacerait un COD : le livre que j'ai lu.
- id: antecedent
  prompt: Dans « Ma cousine ramasse dans la cour les mangues qui sont tombées », quel est l'antécédent de « qui » ?
  options:
    - wrong: cousine
    - wrong: cour
    - right: mangues
    - wrong: tombées
  explanation: >-
    Qu'est-ce qui est tombé ? Les mangues. L'antécédent est le nom que le pronom relatif reprend, pas forcément le sujet de la phrase.
