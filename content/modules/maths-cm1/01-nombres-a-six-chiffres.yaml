- id: ecrire-en-chiffres
  prompt: Comment écrit-on « deux cent six mille cinquante » en chiffres ?
  options:
    - wrong: 20 650
    - wrong: 260 050
    - right: 206 050
    - wrong: 206 500
  explanation: >-
    On écrit 206 dans la classe des mille. Il faut ensuite trois chiffres : cinquante s'écrit 050. Sans ce zéro devant, on obtient 20 650.
- id: rang-du-chiffre
  prompt: Dans 583 417, quel est le chiffre des dizaines de mille ?
  options:
    - right: 8
    - wrong: 1
    - wrong: 5
    - wrong: 3
  explanation: >-
    La classe des mille est 583. Son chiffre des dizaines est 8. Le 1 est le chiffre des dizaines simples.
- id: comparer-des-prix
  prompt: Quels prix sont plus grands que 150 000 francs ?
  options:
    - wrong: 99 900 francs
    - right: 150 500 francs
    - wrong: 105 900 francs
    - right: 201 000 francs
  explanation: >-
    150 500 a 500 de plus que 150 000, et 201 000 a deux centaines de mille. 99 900 commence par de grands chiffres, mais il n'en a que cinq.
- id: nombre-suivant
  prompt: Quel nombre entier vient juste après 79 999 ?
  options:
    - wrong: 79 998
    - right: 80 000
    - wrong: 89 999
    - wrong: 800 000
  explanation: >-
    On ajoute 1. Comme 999 + 1 = 1 000, on obtient un millier de plus : on passe de 79 mille à 80 mille.
- id: compter-les-billets
  prompt: Fanta a 12 billets de 10 000 francs et 3 billets de 1 000 francs. Quelle somme a-t-elle ?
  options:
    - wrong: 15 000 francs
    - wrong: 120 300 francs
    - wrong: 150 000 francs
    - right: 123 000 francs
  explanation: >-
    12 × 10 000 = 120 000 et 3 × 1 000 = 3 000. En tout, elle a 123 000 francs. On ne calcule pas 12 + 3, car les billets n'ont pas la même valeur.
