- id: apres-sept
  prompt: Quel nombre vient juste après 7 ?
  options:
    - wrong: 9
    - wrong: 6
    - right: 8
  explanation: >-
    Compte : 6, 7, 8. Le nombre 8 vient après 7. Le nombre 6 vient avant.

- id: avant-vingt
  prompt: Quel nombre vient juste avant 20 ?
  options:
    - wrong: 18
    - right: 19
    - wrong: 21
  explanation: >-
    Compte : 18, 19, 20. Tu dis 19 juste avant 20.

- id: paquet-et-cinq
  prompt: Tu as 1 dizaine de bâtons et 5 bâtons seuls. Combien as-tu de bâtons ?
  options:
    - right: 15
    - wrong: 51
    - wrong: 6
  explanation: Une dizaine, c'est 10 bâtons, pas un seul. 10 et encore 5, cela fait 15.

- id: ecrire-en-chiffres
  prompt: Comment écrit-on douze en chiffres ?
  options:
    - wrong: 2
    - wrong: 21
    - right: 12
  explanation: Douze, c'est 1 dizaine et 2 unités. Tu écris d'abord 1, puis 2.

- id: plus-que-dix
  prompt: Quels nombres sont plus grands que 10 ?
  options:
    - right: 17
    - wrong: 9
    - right: 14
    - wrong: 6
  explanation: Quand tu comptes, 14 et 17 viennent après 10. Les nombres 6 et 9 viennent avant.
