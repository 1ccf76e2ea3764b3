- id: entendre-on
  prompt: Dans quel mot entends-tu le son « on » ?
  options:
    - wrong: sable
    - wrong: soupe
    - right: savon
  explanation: À la fin de « savon », tu entends « on ». Dans « soupe », tu entends « ou ».

- id: lettres-de-ou
  prompt: Quel animal pond des œufs ? Choisis le mot bien écrit.
  options:
    - wrong: la pole
    - wrong: la ponle
    - right: la poule
  explanation: Dans « poule », le son « ou » s'écrit avec o et u. Avec o et n, tu lis « on ».

- id: debut-comme-chat
  prompt: Quel mot commence par le même son que « chat » ?
  options:
    - wrong: salade
    - right: chèvre
    - wrong: canard
  explanation: >-
    « Chat » et « chèvre » commencent par c et h. Dans « canard », le c est tout seul.

- id: entendre-an
  prompt: Dans quel mot entends-tu le son « an » ?
  options:
    - right: mangue
    - wrong: montre
    - wrong: mouche
  explanation: Dans « mangue », a et n font « an ». Dans « montre », o et n font « on ».

- id: entendre-ou
  prompt: Dans quels mots entends-tu le son « ou » ?
  options:
    - wrong: lune
    - right: route
    - right: genou
    - wrong: pont
  explanation: Tu entends « ou » dans « route » et « genou ». Dans « lune », le u est tout seul.
