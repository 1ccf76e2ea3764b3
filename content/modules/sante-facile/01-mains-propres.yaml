- id: definir-microbe
  prompt: Qu'est-ce qu'un microbe ?
  options:
    - wrong: Un petit grain de poussière
    - right: Un être vivant très petit
    - wrong: Un petit insecte qui pique
  explanation: >-
    Un microbe est vivant. Il est bien plus petit qu'un insecte. La poussière peut porter des microbes.

- id: laver-avec-quoi
  prompt: Qu'est-ce qui enlève le mieux les microbes des mains ?
  options:
    - right: De l'eau et du savon
    - wrong: De l'eau toute seule
    - wrong: Un tissu propre et sec
  explanation: >-
    Le savon décolle les microbes. Puis l'eau les emporte. L'eau seule en laisse beaucoup.

- id: moments-lavage
  prompt: Quand faut-il se laver les mains ?
  options:
    - wrong: Seulement le matin
    - right: Avant de manger
    - right: Après les toilettes
  explanation: >-
    Les microbes reviennent toute la journée. Le matin ne suffit pas. Lave-toi les mains avant de manger et après les toilettes.

- id: rincer-a-trois
  prompt: Trois enfants doivent se rincer les mains. Quelle est la bonne façon ?
  options:
    - wrong: Tremper les mains dans le même seau
    - wrong: Reprendre l'eau de la vaisselle
    - right: Verser de l'eau propre pour chacun
  explanation: >-
    L'eau versée emporte les microbes. Dans un même seau, les microbes passent d'un enfant à l'autre.

- id: apres-la-chevre
  prompt: Idriss a caressé une chèvre. Il veut manger un beignet. Que doit-il faire d'abord ?
  options:
    - right: Se laver les mains au savon
    - wrong: S'essuyer les mains sur son habit
    - wrong: Souffler fort sur ses mains
  explanation: >-
    Un animal porte des microbes. S'essuyer ne suffit pas. Idriss doit utiliser de l'eau et du savon.
