- id: oxydation-propanol
  prompt: Que donne l'oxydation ménagée du propan-2-ol ?
  options:
    - wrong: Un aldéhyde
    - wrong: Un acide
    - wrong: Un ester
    - right: Une cétone
  explanation: >-
    Le carbone qui porte OH est lié à deux carbones : l'alcool est secondaire et donne la propanone. Un aldéhyde viendrait du propan-1-ol.
- id: nom-ester
  prompt: Quel ester obtient-on avec l'acide méthanoïque et l'éthanol ?
  options:
    - wrong: L'éthanoate de méthyle
    - right: Le méthanoate d'éthyle
    - wrong: L'éthanoate d'éthyle
  explanation: >-
    L'acide fournit le nom en « -oate », l'alcool le nom en « -yle ». L'éthanoate de méthyle viendrait de l'acide éthanoïque et du méthanol.
- id: caracteres-esterification
  prompt: Quels sont les caractères de la réaction entre un acide carboxylique et un alcool ?
  options:
    - right: Elle est lente
    - right: Elle est limitée
    - wrong: Elle est totale
    - wrong: Elle est instantanée
  explanation: >-
    L'estérification avance lentement vers un équilibre, car l'eau formée hydrolyse l'ester. C'est la saponification qui est totale.
- id: ameliorer-rendement
  prompt: Comment augmenter le rendement d'une estérification partie d'un mélange équimolaire ?
  options:
    - right: Éliminer l'eau qui se forme
    - wrong: Ajouter un catalyseur
    - wrong: Ajouter de l'eau distillée
    - wrong: Agiter plus fortement
  explanation: >-
    Sans eau, l'hydrolyse ne peut plus détruire l'ester. Un catalyseur accélère les deux réactions sans déplacer l'équilibre.
- id: produits-saponification
  prompt: On chauffe de l'huile de palme avec de la soude. Quel produit accompagne le savon ?
  options:
    - wrong: L'éthanol
    - wrong: Le glucose
    - right: Le glycérol
    - wrong: L'éthanal
  explanation: >-
    Les corps gras sont des triesters du glycérol. La saponification libère cet alcool, et non l'éthanol.
