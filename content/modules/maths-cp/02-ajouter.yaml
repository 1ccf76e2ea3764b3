- id: quatre-plus-trois
  prompt: Combien font 4 + 3 ?
  options:
    - right: 7
    - wrong: 6
    - wrong: 1
  explanation: >-
    Mets 4 dans ta tête. Avance de 3, sans redire 4 : 5, 6, 7.

- id: poules-cour
  prompt: Il y a 8 poules dans la cour. 4 autres poules arrivent. Combien y a-t-il de poules en tout ?
  options:
    - wrong: 4
    - right: 12
    - wrong: 11
  explanation: >-
    Des poules arrivent : tu ajoutes. Après 8, compte 9, 10, 11, 12.

- id: mangues-sana
  prompt: Sana a 5 mangues. Papa lui donne encore 2 mangues. Quel calcul donne le total ?
  options:
    - right: 5 + 2
    - wrong: 5 − 2
    - wrong: 5 + 5
  explanation: Sana reçoit 2 mangues de plus. Tu ajoutes 2 avec le signe plus.

- id: ajouter-zero
  prompt: Combien font 9 + 0 ?
  options:
    - wrong: 0
    - right: 9
    - wrong: 10
  explanation: Zéro, c'est rien du tout. Si tu n'ajoutes rien, tu as toujours 9.

- id: faire-dix
  prompt: Quelles additions font 10 ?
  options:
    - wrong: 7 + 4
    - right: 8 + 2
    - wrong: 6 + 3
    - right: 5 + 5
  explanation: >-
    Vérifie en comptant : 5 + 5 et 8 + 2 font 10. Mais 6 + 3 fait 9, et 7 + 4 fait 11.
