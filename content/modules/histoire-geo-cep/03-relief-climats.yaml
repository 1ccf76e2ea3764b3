- id: ocean-ouest
  prompt: Quel océan borde l'Afrique à l'ouest ?
  options:
    - wrong: L'océan Pacifique
    - right: L'océan Atlantique
    - wrong: L'océan Arctique
    - wrong: L'océan Indien
  explanation: L'Atlantique baigne Dakar, Abidjan et Libreville. L'océan Indien se trouve de l'autre côté, à l'est.

- id: vegetation-equateur
  prompt: Quelle végétation domine sous le climat équatorial ?
  options:
    - wrong: La steppe à épineux
    - wrong: La savane herbeuse
    - right: La forêt dense
  explanation: >-
    La chaleur et les pluies abondantes font pousser la forêt dense. La savane correspond à un climat avec une longue
    saison sèche.

- id: fin-du-fleuve
  prompt: Comment appelle-t-on l'endroit où un fleuve se jette dans la mer ?
  options:
    - wrong: L'affluent
    - right: L'embouchure
    - wrong: La source
    - wrong: Le confluent
  explanation: >-
    Le fleuve naît à sa source et finit à son embouchure. Un confluent est le point où deux cours d'eau se rejoignent.

- id: relief-plat-eleve
  prompt: Comment appelle-t-on une étendue plate et élevée ?
  options:
    - right: Un plateau
    - wrong: Une colline
    - wrong: Une plaine
    - wrong: Une vallée
  explanation: Le plateau et la plaine sont plats tous les deux, mais le plateau est en hauteur.

- id: decrire-harmattan
  prompt: Quelles phrases décrivent l'harmattan ?
  options:
    - right: Il est sec.
    - right: Il vient du Sahara.
    - wrong: Il apporte la pluie.
    - wrong: Il vient de l'océan.
  explanation: >-
    L'harmattan souffle du désert : il est sec et chargé de poussière. Le vent humide venu de l'océan est la mousson.
