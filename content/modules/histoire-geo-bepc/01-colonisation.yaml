- id: objet-de-berlin
  prompt: Qu'a fait la conférence de Berlin de 1884-1885 ?
  options:
    - wrong: Elle a créé les fédérations de l'AOF et de l'AEF.
    - right: Elle a fixé des règles pour occuper l'Afrique.
    - wrong: Elle a aboli le travail forcé dans les colonies.
    - wrong: Elle a réuni les rois africains et européens.
  explanation: >-
    Les puissances y ont organisé leur concurrence, sans aucun représentant africain. L'AOF et l'AEF ont été créées plus tard, par la France seule.
- id: causes-economiques
  prompt: Quelles causes de la colonisation sont économiques ?
  options:
    - right: Trouver des matières premières
    - wrong: Répandre la religion chrétienne
    - wrong: Accroître le prestige national
    - right: Vendre les produits des usines
  explanation: >-
    Une cause économique concerne la production ou le commerce. Le prestige est une cause politique, et l'évangélisation une cause religieuse.
- id: roi-du-dahomey
  prompt: Quel roi du Dahomey a résisté à la conquête française ?
  options:
    - wrong: Samory Touré
    - wrong: Ménélik II
    - right: Béhanzin
    - wrong: Lat Dior
  explanation: >-
    Béhanzin régnait à Abomey, dans l'actuel Bénin. Samory a combattu plus à l'ouest, Lat Dior au Sénégal et Ménélik II en Éthiopie.
- id: capitale-aef
  prompt: Quelle ville était la capitale de l'Afrique-Équatoriale française ?
  options:
    - right: Brazzaville
    - wrong: Dakar
    - wrong: Pointe-Noire
    - wrong: Yaoundé
  explanation: >-
    L'AEF, créée en 1910, était dirigée depuis Brazzaville. Dakar était la capitale de l'autre fédération, l'AOF.
- id: sens-indigenat
  prompt: Que permettait le régime de l'indigénat dans les colonies françaises ?
  options:
    - wrong: D'élire les gouverneurs des colonies
    - wrong: De rendre les terres aux paysans
    - wrong: De faire des colonisés des citoyens
    - right: De sanctionner les colonisés sans procès
  explanation: >-
    Un administrateur pouvait infliger une amende ou la prison sans passer par un juge. La plupart des colonisés étaient des sujets, privés des droits du citoyen.
