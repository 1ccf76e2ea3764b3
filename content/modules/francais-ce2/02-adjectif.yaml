- id: trouver-adjectif
  prompt: >-
    « Un vieux camion traverse le pont. » Quel mot est un adjectif ?
  options:
    - right: vieux
    - wrong: camion
    - wrong: pont
    - wrong: traverse
  explanation: >-
    « Vieux » dit comment est le camion. Un adjectif peut se placer avant le nom.

- id: chevres-couleur
  prompt: >-
    Complète : « des chèvres ___ ».
  options:
    - wrong: noirs
    - right: noires
    - wrong: noirent
    - wrong: noire
  explanation: >-
    « Chèvres » est féminin pluriel : on ajoute e, puis s. La terminaison -ent sert au pluriel des verbes.

- id: feminin-courageux
  prompt: >-
    Complète : « un garçon courageux, une fille ___ ».
  options:
    - wrong: courageuses
    - wrong: courageux
    - right: courageuse
  explanation: >-
    « Courageux » devient « courageuse » au féminin. Il n'y a qu'une fille : pas de s à la fin.

- id: nom-pour-neufs
  prompt: Quel groupe peut aller devant l'adjectif « neufs » ?
  options:
    - wrong: une trousse
    - wrong: des ardoises
    - right: des cahiers
    - wrong: un cartable
  explanation: >-
    « Neufs » est masculin pluriel, comme « des cahiers ». On dirait « des ardoises neuves ».

- id: groupes-accordes
  prompt: Quels groupes sont bien accordés ?
  options:
    - wrong: des mangues sucré
    - right: les grands arbres
    - right: une chemise bleue
    - wrong: une petit maison
  explanation: >-
    « Bleue » est féminin comme « chemise », et « grands » est pluriel comme « arbres ». Il fallait écrire « petite »
    et « sucrées ».
