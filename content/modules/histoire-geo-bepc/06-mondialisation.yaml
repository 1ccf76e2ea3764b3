- id: exportations-africaines
  prompt: Que vend surtout l'Afrique au reste du monde ?
  options:
    - wrong: Des machines industrielles
    - wrong: Des services bancaires
    - wrong: Des produits électroniques
    - right: Des matières premières
  explanation: >-
    Pétrole, minerais et produits agricoles bruts dominent ses exportations. Les machines et l'électronique figurent surtout parmi ses importations.
- id: solde-commercial
  prompt: Un pays imaginaire exporte pour 700 milliards de francs et importe pour 550 milliards. Que présente sa balance commerciale ?
  options:
    - wrong: Un déficit de 150 milliards
    - right: Un excédent de 150 milliards
    - wrong: Un excédent de 1 250 milliards
    - wrong: Un déficit de 550 milliards
  explanation: >-
    Exportations moins importations : 700 − 550 = 150. Le pays vend plus qu'il n'achète, donc sa balance est excédentaire.
- id: renforcer-sa-place
  prompt: Quelles mesures rendent un pays moins dépendant du cours d'une matière première ?
  options:
    - right: Diversifier ses productions
    - right: Développer ses industries
    - wrong: Miser sur une seule culture
    - wrong: Exporter tout à l'état brut
  explanation: >-
    Avec des produits variés et transformés, la chute d'un seul cours fait moins de dégâts. Se spécialiser dans un produit brut augmente au contraire le risque.
- id: depart-des-diplomes
  prompt: Comment appelle-t-on le départ durable de médecins et d'ingénieurs vers l'étranger ?
  options:
    - right: La fuite des cerveaux
    - wrong: L'exode rural
    - wrong: La fuite des capitaux
    - wrong: L'intégration régionale
  explanation: >-
    Le pays perd des personnes qu'il a formées : c'est la fuite des cerveaux. L'exode rural est le départ des campagnes vers les villes.
- id: definir-multinationale
  prompt: Qu'est-ce qu'une firme multinationale ?
  options:
    - wrong: Une association de plusieurs États voisins
    - wrong: Une entreprise qui vend plusieurs produits
    - right: Une entreprise implantée dans plusieurs pays
    - wrong: Une banque dirigée par les Nations unies
  explanation: >-
    Elle possède des filiales hors de son pays d'origine. Une association d'États voisins, comme la CEMAC, est une organisation régionale.
