- id: sujet-potiere
  prompt: >-
    « Le matin, la potière prépare l'argile. » Quel est le sujet ?
  options:
    - wrong: le matin
    - wrong: l'argile
    - wrong: prépare
    - right: la potière
  explanation: Qui est-ce qui prépare l'argile ? La potière. Le sujet n'est pas toujours au début de la phrase.

- id: zebus-riviere
  prompt: >-
    Complète : « Les zébus ___ la rivière. »
  options:
    - wrong: traverse
    - wrong: traversons
    - right: traversent
    - wrong: traverses
  explanation: >-
    « Les zébus » se remplace par « ils » : le verbe finit par -ent. Le s marque le pluriel des noms, pas celui des
    verbes.

- id: vous-en-avance
  prompt: >-
    Complète avec le verbe être : « Vous ___ en avance. »
  options:
    - wrong: sont
    - right: êtes
    - wrong: sommes
    - wrong: avez
  explanation: On dit « vous êtes ». « Vous avez » est le verbe avoir.

- id: pronom-awa-paul
  prompt: Quel pronom remplace « Awa et Paul » ?
  options:
    - right: ils
    - wrong: elles
    - wrong: il
    - wrong: nous
  explanation: >-
    Il y a deux personnes, une fille et un garçon : on emploie « ils ». « Elles » remplace seulement des noms
    féminins.

- id: sujets-ont
  prompt: Quels sujets peuvent compléter « ___ ont soif » ?
  options:
    - right: Les chameaux
    - wrong: Nous
    - right: Ali et Sita
    - wrong: Le père des jumeaux
  explanation: >-
    « Ont » va avec ils ou elles. « Le père des jumeaux » est une seule personne : il a soif.
