- id: traite-lagos
  prompt: Quelle organisation naît du traité de Lagos, en 1975 ?
  options:
    - wrong: L'UEMOA
    - wrong: La CEMAC
    - wrong: L'Union africaine
    - right: La CEDEAO
  explanation: >-
    Le traité de Lagos fonde la CEDEAO. L'UEMOA, elle aussi ouest-africaine, date de 1994.
- id: pays-enclaves
  prompt: Lesquels de ces pays sont enclavés ?
  options:
    - right: Le Tchad
    - right: Le Mali
    - wrong: Le Togo
    - wrong: Le Cameroun
  explanation: >-
    Le Tchad et le Mali n'ont pas de côte. Le littoral du Togo est court, mais il possède le port de Lomé.
- id: union-douaniere
  prompt: Qu'est-ce qu'une union douanière ajoute à une zone de libre-échange ?
  options:
    - right: Un tarif extérieur commun
    - wrong: Une monnaie commune
    - wrong: Un gouvernement commun
    - wrong: Un marché du travail commun
  explanation: >-
    Ses membres taxent de la même façon les produits venus d'ailleurs. Partager une monnaie relève de l'union monétaire.
- id: balance-commerciale
  prompt: Un pays imaginaire exporte pour 900 milliards de francs et importe pour 1 200 milliards. Quel est son solde commercial ?
  options:
    - wrong: Un excédent de 300 milliards
    - wrong: Un déficit de 2 100 milliards
    - right: Un déficit de 300 milliards
    - wrong: Un excédent de 2 100 milliards
  explanation: >-
    On retranche les importations des exportations : 900 − 1 200 = −300. Le pays achète plus qu'il ne vend.
- id: frein-echanges
  prompt: Qu'est-ce qui freine le commerce entre pays africains voisins ?
  options:
    - wrong: La complémentarité des climats
    - right: Le coût élevé des transports
    - wrong: La suppression des visas
    - wrong: La croissance des villes
  explanation: >-
    Routes dégradées et attentes aux frontières font monter les prix. Des climats complémentaires donnent au contraire des produits à échanger.
