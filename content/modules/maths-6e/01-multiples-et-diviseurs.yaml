- id: divisible-par-trois
  prompt: Lequel de ces nombres est divisible par 3 ?
  options:
    - wrong: 313
    - wrong: 236
    - wrong: 409
    - right: 522
  explanation: >-
    5 + 2 + 2 = 9, qui est un multiple de 3. Les autres finissent par 3, 6 ou 9, mais les sommes de leurs chiffres valent 7, 11 et 13.
- id: diviseurs-de-615
  prompt: Par quels nombres 615 est-il divisible ?
  options:
    - wrong: 2
    - right: 3
    - right: 5
    - wrong: 9
  explanation: >-
    615 finit par 5 : il est divisible par 5, pas par 2. La somme de ses chiffres, 12, est un multiple de 3, mais pas de 9.
- id: vocabulaire-multiple
  prompt: On sait que 56 = 7 × 8. Quelle phrase est vraie ?
  options:
    - right: 56 est un multiple de 7.
    - wrong: 56 est un diviseur de 8.
    - wrong: 7 est un multiple de 56.
    - wrong: 8 est divisible par 56.
  explanation: >-
    56 est dans la table de 7 : c'est un multiple de 7. Ce sont 7 et 8 qui sont des diviseurs de 56, et non l'inverse.
- id: compter-les-diviseurs
  prompt: Combien l'entier naturel 18 a-t-il de diviseurs ?
  options:
    - wrong: 3
    - wrong: 4
    - right: 6
    - wrong: 5
  explanation: >-
    18 = 1 × 18 = 2 × 9 = 3 × 6. Ses diviseurs sont 1, 2, 3, 6, 9 et 18. On n'en trouve que quatre si on oublie 1 et 18.
- id: chiffre-efface
  prompt: Un nombre de trois chiffres commence par 47. Quel doit être son dernier chiffre pour qu'il soit divisible par 9 ?
  options:
    - wrong: 9
    - right: 7
    - wrong: 1
    - wrong: 0
  explanation: >-
    4 + 7 = 11. Il manque 7 pour atteindre 18, un multiple de 9. En effet, 477 = 9 × 53. Avec 1, le nombre serait divisible par 3, mais pas par 9.
