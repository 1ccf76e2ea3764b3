- id: coton-du-mali
  prompt: >-
    Complète au passif : *Cotton ___ in Mali.*
  options:
    - wrong: is grow
    - right: is grown
    - wrong: are grown
    - wrong: is grew
  explanation: >-
    Il faut *is*, car *cotton* est singulier, puis le participe passé *grown*. *Grew* est le prétérit : il ne suit jamais *be*.
- id: chemises-vendues
  prompt: Quel est le passif de *Fanta sold the shirts* ?
  options:
    - wrong: The shirts are sold by Fanta.
    - wrong: The shirts was sold by Fanta.
    - right: The shirts were sold by Fanta.
    - wrong: The shirts were selling by Fanta.
  explanation: >-
    La phrase active est au prétérit et le nouveau sujet est pluriel : *were sold*. Avec *are*, tu passerais au présent.
- id: auteur-de-action
  prompt: >-
    Complète pour dire que ta mère a cousu la robe : *This dress was made ___ my mother.*
  options:
    - wrong: for
    - wrong: of
    - wrong: from
    - right: by
  explanation: >-
    *By* introduit l'auteur de l'action. *Made for* indiquerait à qui la robe est destinée, et *made of* sa matière.
- id: reperer-le-passif
  prompt: Quelles phrases sont à la voix passive ?
  options:
    - right: The cloth was woven in Kumasi.
    - wrong: The women are wearing scarves.
    - right: A workshop will be built here.
    - wrong: The tailor has finished my shirt.
  explanation: >-
    Cherche *be* suivi d'un participe passé : *was woven*, *will be built*. Dans *are wearing*, la terminaison -ing signale un présent continu actif.
- id: dire-un-metier
  prompt: Comment dit-on « Ma sœur est ingénieure » ?
  options:
    - right: My sister is an engineer.
    - wrong: My sister is engineer.
    - wrong: My sister is a engineer.
    - wrong: My sister has an engineer.
  explanation: >-
    L'anglais met un article devant le métier. *Engineer* commence par un son de voyelle, donc *a* devient *an*.
