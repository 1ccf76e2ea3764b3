- id: heredite-et-milieu
  prompt: Quel mouvement prend la science pour modèle et étudie l'influence de l'hérédité sur les personnages ?
  options:
    - wrong: le romantisme
    - wrong: le symbolisme
    - wrong: le classicisme
    - right: le naturalisme
  explanation: >-
    Zola et les naturalistes veulent expliquer les conduites par l'hérédité et le milieu. Ils prolongent ainsi l'observation réaliste.
- id: traits-romantiques
  prompt: Quels traits caractérisent le romantisme ?
  options:
    - right: l'expression du moi
    - right: la nature confidente
    - wrong: le refus de toute émotion
    - wrong: le respect des règles classiques
  explanation: >-
    Les romantiques disent leurs sentiments et les retrouvent dans les paysages. Ils rejettent les règles classiques ; ce sont les parnassiens qui se méfient des épanchements.
- id: auteur-de-bovary
  prompt: Qui a écrit *Madame Bovary* ?
  options:
    - wrong: Honoré de Balzac
    - wrong: Émile Zola
    - right: Gustave Flaubert
    - wrong: Guy de Maupassant
  explanation: >-
    Flaubert y peint une femme déçue par une vie qui ne ressemble pas à ses lectures. Balzac, autre grand nom du réalisme, a écrit *Le Père Goriot*.
- id: art-pour-l-art
  prompt: Que signifie la formule « l'art pour l'art », chère aux parnassiens ?
  options:
    - wrong: L'art doit défendre les opprimés.
    - right: L'art n'a pas d'autre but que la beauté.
    - wrong: L'art doit copier la vie quotidienne.
    - wrong: L'art sert à confier ses peines.
  explanation: >-
    Pour les parnassiens, un poème n'a pas à être utile ni à servir une cause. Ils s'opposent à l'engagement et aux confidences des romantiques.
- id: reconnaitre-une-maniere
  prompt: Un roman décrit avec exactitude la boutique d'un épicier, ses dettes et ses repas, sans rien embellir. De quel mouvement se rapproche-t-il ?
  options:
    - right: du réalisme
    - wrong: du symbolisme
    - wrong: du romantisme
    - wrong: du Parnasse
  explanation: >-
    Un personnage ordinaire, des questions d'argent et des détails exacts sont des marques du réalisme. Le symbolisme chercherait à suggérer plutôt qu'à décrire.
