- id: depart-village
  prompt: Comment appelle-t-on le départ des villageois qui vont s'installer en ville ?
  options:
    - wrong: Le recensement
    - wrong: L'exportation
    - right: L'exode rural
    - wrong: La transhumance
  explanation: >-
    « Rural » veut dire « de la campagne » et un exode est un départ en grand nombre. La transhumance est le
    déplacement saisonnier des troupeaux.

- id: metier-secondaire
  prompt: Quel métier appartient au secteur secondaire ?
  options:
    - wrong: Pêcheur
    - wrong: Cultivateur
    - wrong: Chauffeur
    - right: Menuisier
  explanation: >-
    Le menuisier transforme le bois. Le pêcheur et le cultivateur sont dans le primaire, le chauffeur dans le
    tertiaire.

- id: pays-sans-cote
  prompt: Lequel de ces pays est enclavé ?
  options:
    - wrong: Le Cameroun
    - right: Le Tchad
    - wrong: Le Togo
    - wrong: Le Gabon
  explanation: >-
    Le Tchad possède un lac, mais aucune côte sur la mer. Le Togo, le Gabon et le Cameroun bordent l'Atlantique.

- id: densite-canton
  prompt: Imagine un canton de 6 000 habitants sur 200 km². Quelle est sa densité, en habitants par km² ?
  options:
    - wrong: 5 800
    - wrong: 300
    - wrong: 3
    - right: 30
  explanation: >-
    On divise la population par la superficie : 6 000 ÷ 200 = 30. Vérifie avec 30 × 200 = 6 000.

- id: cultures-vivrieres
  prompt: Lesquelles de ces cultures sont vivrières ?
  options:
    - right: Le mil
    - wrong: Le cacao
    - right: Le manioc
    - wrong: Le coton
  explanation: >-
    Le mil et le manioc nourrissent les habitants. Le coton et le cacao sont cultivés pour être vendus : ce sont des
    cultures de rente.
