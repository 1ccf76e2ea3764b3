- id: but-truman
  prompt: Quel est le but de la doctrine Truman ?
  options:
    - right: Contenir le communisme
    - wrong: Envahir l'Union soviétique
    - wrong: Décoloniser l'Afrique
    - wrong: Isoler les États-Unis
  explanation: >-
    L'endiguement veut empêcher le communisme de gagner de nouveaux pays. Il ne prévoit pas d'attaquer l'URSS.
- id: traits-bloc-est
  prompt: Quels éléments caractérisent le bloc de l'Est ?
  options:
    - wrong: Le plan Marshall
    - right: Le pacte de Varsovie
    - right: L'économie planifiée
    - wrong: L'Alliance atlantique
  explanation: >-
    L'Est planifie son économie et s'allie dans le pacte de Varsovie. Le plan Marshall et l'Alliance atlantique soudent le camp américain.
- id: crise-1962
  prompt: Quelle crise mène le monde au bord de la guerre nucléaire en octobre 1962 ?
  options:
    - wrong: Celle de Berlin
    - wrong: Celle de Suez
    - wrong: Celle de Corée
    - right: Celle de Cuba
  explanation: >-
    Des missiles soviétiques sont découverts à Cuba en 1962. La construction du mur de Berlin date de l'année précédente.
- id: absence-guerre-directe
  prompt: Pourquoi les deux Grands évitent-ils une guerre directe pendant la guerre froide ?
  options:
    - wrong: L'ONU les a obligés à désarmer
    - right: Chacun peut détruire l'autre
    - wrong: Ils partagent la même idéologie
    - wrong: Leurs alliés sont tous neutres
  explanation: >-
    Une attaque entraînerait une riposte nucléaire : c'est la dissuasion. Loin de désarmer, ils accumulent longtemps les armes.
- id: dernier-evenement
  prompt: Lequel de ces événements est le plus récent ?
  options:
    - wrong: La chute du mur de Berlin
    - wrong: L'arrivée de Gorbatchev au pouvoir
    - right: La disparition de l'URSS
    - wrong: La signature des accords SALT
  explanation: >-
    L'URSS disparaît en décembre 1991, deux ans après la chute du mur. Les deux événements sont liés, mais distincts.
