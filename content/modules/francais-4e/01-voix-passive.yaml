- id: reperer-le-passif
  prompt: Quelles phrases sont à la voix passive ?
  options:
    - wrong: Le chat est sorti par la fenêtre.
    - right: Le cacao est pesé par l'acheteur.
    - wrong: Ma tante est arrivée hier.
    - right: Le pont sera réparé demain.
  explanation: >-
    Le cacao et le pont subissent l'action : l'acheteur pèse le cacao, on réparera le pont. « Est sorti » et « est arrivée » sont ici des passés composés actifs.
- id: transformer-au-passif
  prompt: Quel est le passif de « Le jury a choisi Mariam », au même temps ?
  options:
    - wrong: Mariam est choisie par le jury.
    - wrong: Mariam avait été choisie par le jury.
    - right: Mariam a été choisie par le jury.
    - wrong: Mariam était choisie par le jury.
  explanation: >-
    « A choisi » est au passé composé, donc l'auxiliaire être aussi : « a été ». « Est choisie » compte deux mots, mais c'est un présent passif.
- id: retour-a-l-actif
  prompt: Quelle phrase active correspond à « Les résultats seront affichés » ?
  options:
    - right: On affichera les résultats.
    - wrong: On a affiché les résultats.
    - wrong: On afficherait les résultats.
    - wrong: On aura affiché les résultats.
  explanation: >-
    « Seront » est au futur simple : le verbe actif se met au futur simple. Sans complément d'agent, le sujet actif est « on ».
- id: fonction-de-tous
  prompt: Dans « Cette sage-femme est respectée de tout le village », quelle est la fonction de « de tout le village » ?
  options:
    - wrong: complément du nom
    - wrong: complément de lieu
    - wrong: complément d'objet
    - right: complément d'agent
  explanation: >-
    À l'actif, ce groupe devient sujet : tout le village respecte cette sage-femme. Après un verbe de sentiment, le complément d'agent est souvent introduit par « de ».
- id: passif-impossible
  prompt: Quelle phrase ne peut pas se mettre à la voix passive ?
  options:
    - wrong: Le vent casse la porte.
    - right: Paul téléphone à sa mère.
    - wrong: On construit un puits.
  explanation: >-
    « À sa mère » est un COI. Sans COD, rien ne peut devenir sujet du passif : on ne dit pas « sa mère est téléphonée ».
