- id: ville-conference
  prompt: Dans quelle ville les Européens ont-ils fixé les règles du partage de l'Afrique, en 1884 et 1885 ?
  options:
    - wrong: Paris
    - wrong: Londres
    - right: Berlin
    - wrong: Brazzaville
  explanation: >-
    Cette conférence s'est tenue à Berlin, sans aucun Africain. Celle de Brazzaville a eu lieu bien plus tard, en
    1944.

- id: roi-dahomey
  prompt: Quel roi du Dahomey a combattu la conquête française ?
  options:
    - right: Béhanzin
    - wrong: Sonni Ali Ber
    - wrong: Samory Touré
    - wrong: Lat Dior
  explanation: >-
    Béhanzin régnait sur le Dahomey, dans le Bénin actuel. Lat Dior a résisté au Cayor, dans le Sénégal actuel.

- id: annee-dix-sept
  prompt: En quelle année dix-sept pays africains sont-ils devenus indépendants ?
  options:
    - wrong: 1958
    - wrong: 1963
    - wrong: 1946
    - right: 1960
  explanation: 1960 est la grande année des indépendances. La Guinée avait obtenu la sienne dès 1958.

- id: evenement-1848
  prompt: Que décide la France en 1848 ?
  options:
    - right: D'abolir l'esclavage
    - wrong: De quitter ses colonies
    - wrong: De partager l'Afrique
  explanation: >-
    En 1848, la France abolit l'esclavage dans ses colonies. Elle ne les quitte pas : les indépendances viendront plus
    d'un siècle après.

- id: continents-triangle
  prompt: Quels continents le commerce triangulaire reliait-il ?
  options:
    - right: L'Europe
    - right: L'Amérique
    - right: L'Afrique
    - wrong: L'Océanie
  explanation: >-
    Les navires partaient d'Europe, embarquaient des captifs en Afrique et les vendaient en Amérique. Ils traversaient
    l'Atlantique, loin de l'Océanie.
