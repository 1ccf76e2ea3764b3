- id: jour-du-match
  prompt: Aujourd'hui, c'est jeudi. Le match a lieu dans 2 jours. Quel est le jour du match ?
  options:
    - wrong: Vendredi
    - right: Samedi
    - wrong: Dimanche
  explanation: >-
    Dans 1 jour, ce sera vendredi. Dans 2 jours, ce sera samedi. Ne compte pas le jeudi.

- id: trois-semaines
  prompt: Les vacances durent 3 semaines entières. Combien de jours cela fait-il ?
  options:
    - wrong: 10 jours
    - wrong: 15 jours
    - right: 21 jours
  explanation: >-
    Une semaine entière a 7 jours. 3 fois 7 font 21. Il ne faut pas ajouter 3 et 7.

- id: mois-de-trente
  prompt: Quels mois ont exactement 30 jours ?
  options:
    - right: Avril
    - wrong: Juillet
    - right: Novembre
  explanation: >-
    Avril, juin, septembre et novembre ont 30 jours. Juillet a 31 jours.

- id: date-visite
  prompt: Nous sommes le 12 mai. Ta tante arrive dans une semaine. À quelle date arrive-t-elle ?
  options:
    - right: Le 19 mai
    - wrong: Le 18 mai
    - wrong: Le 13 mai
  explanation: >-
    Une semaine fait 7 jours. 12 plus 7 font 19. Tu trouves 18 ? Tu as compté aujourd'hui.

- id: lendemain
  prompt: Aujourd'hui, c'est le 30 juin. Quelle sera la date de demain ?
  options:
    - wrong: Le trente et un juin
    - right: Le premier juillet
    - wrong: Le premier août
  explanation: >-
    Juin a seulement 30 jours. Demain, on change de mois. Le mois après juin est juillet.
