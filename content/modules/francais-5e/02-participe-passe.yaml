- id: filles-revenir
  prompt: >-
    Complète : « Les vendeuses sont ___ du marché. »
  options:
    - wrong: revenu
    - wrong: revenus
    - wrong: revenue
    - right: revenues
  explanation: >-
    Avec l'auxiliaire être, on accorde avec le sujet. « Les vendeuses » est féminin pluriel : on ajoute un e et un s.
- id: joueuses-gagner
  prompt: >-
    Complète : « Les joueuses ont ___ la coupe. »
  options:
    - right: gagné
    - wrong: gagnée
    - wrong: gagnées
    - wrong: gagner
  explanation: >-
    Avec avoir, on n'accorde pas avec le sujet. Le COD « la coupe » est placé après le verbe : le participe reste invariable.
- id: robe-coudre
  prompt: >-
    Complète : « J'aime la robe que les tailleurs ont ___. »
  options:
    - wrong: cousu
    - right: cousue
    - wrong: cousus
    - wrong: cousues
  explanation: >-
    Le COD « que », mis pour « la robe », est placé avant le verbe. On accorde au féminin singulier, sans tenir compte du sujet « les tailleurs ».
- id: accords-corrects
  prompt: Dans quelles phrases le participe passé est-il bien écrit ?
  options:
    - wrong: Mes sœurs ont chantées.
    - right: La pluie est tombée.
    - wrong: Les maçons sont parti.
    - right: Ces livres, je les ai lus.
  explanation: >-
    « Tombée » s'accorde avec le sujet, et « lus » avec le COD placé avant. Il fallait écrire « ont chanté », sans accord, et « sont partis ».
- id: cousines-telephoner
  prompt: >-
    Complète : « Mes cousines, je leur ai ___ hier. »
  options:
    - wrong: téléphonées
    - wrong: téléphonés
    - right: téléphoné
  explanation: >-
    On téléphone à quelqu'un : « leur » est un COI. Comme il n'y a pas de COD placé avant, le participe ne s'accorde pas.
