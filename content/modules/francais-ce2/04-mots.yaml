- id: premier-dictionnaire
  prompt: Lequel de ces mots vient en premier dans le dictionnaire ?
  options:
    - wrong: coton
    - wrong: canne
    - right: cacao
    - wrong: citron
  explanation: >-
    Tous commencent par c. « Cacao » et « canne » continuent par a, qui vient avant i et o. À la troisième lettre, c vient avant n.

- id: synonyme-batir
  prompt: Quel verbe est un synonyme de « bâtir » ?
  options:
    - wrong: déménager
    - wrong: démolir
    - right: construire
    - wrong: habiter
  explanation: Bâtir une maison, c'est la construire. « Démolir » est son contraire.

- id: contraire-prudent
  prompt: Quel est le contraire de « prudent » ?
  options:
    - wrong: prudemment
    - wrong: déprudent
    - wrong: attentif
    - right: imprudent
  explanation: >-
    On ajoute im- au début du mot : imprudent. « Attentif » a un sens proche de « prudent ».

- id: chercher-verbe
  prompt: Tu lis « ils grimpaient ». Quel mot cherches-tu dans le dictionnaire ?
  options:
    - wrong: grimpait
    - right: grimper
    - wrong: grimpons
    - wrong: grimpaient
  explanation: Le dictionnaire donne les verbes à l'infinitif. Dis « il faut grimper » pour le trouver.

- id: famille-terre
  prompt: Quels mots sont de la famille de « terre » ?
  options:
    - wrong: terrible
    - right: enterrer
    - wrong: terminer
    - right: terrain
  explanation: >-
    Un terrain est un morceau de terre, et enterrer, c'est mettre sous terre. « Terrible » leur ressemble, mais parle
    de peur.
