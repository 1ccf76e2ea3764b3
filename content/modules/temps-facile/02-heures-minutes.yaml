- id: heure-radio
  prompt: Il est 4 heures de l'après-midi. Comment peut-on dire aussi cette heure ?
  options:
    - wrong: 14 heures
    - wrong: 18 heures
    - right: 16 heures
  explanation: >-
    Pour l'après-midi, ajoute 12. 4 plus 12 font 16. Tu trouves 14 ? Tu as ajouté seulement 10.

- id: recreation
  prompt: La récréation dure un quart d'heure. Combien de minutes dure-t-elle ?
  options:
    - right: 15 minutes
    - wrong: 25 minutes
    - wrong: 30 minutes
  explanation: >-
    Une heure a 60 minutes. Partage 60 en 4 parts égales. Chaque part fait 15 minutes. 30 minutes font une demi-heure.

- id: film-en-minutes
  prompt: Un film dure 1 heure et 45 minutes. Combien de minutes cela fait-il ?
  options:
    - wrong: 145 minutes
    - right: 105 minutes
    - wrong: 115 minutes
  explanation: >-
    Une heure fait 60 minutes. 60 plus 45 font 105. Tu trouves 145 ? Tu as compté 100 minutes pour une heure.

- id: egal-une-heure
  prompt: Quelles durées font exactement une heure ?
  options:
    - right: Soixante minutes
    - right: Deux demi-heures
    - wrong: Trois quarts d'heure
  explanation: >-
    Une heure fait 60 minutes. Deux demi-heures font aussi 60 minutes. Trois quarts d'heure font seulement 45 minutes.

- id: et-demie
  prompt: Le car part à 9 heures et demie. À quelle heure part-il ?
  options:
    - right: 9 heures 30
    - wrong: 9 heures 50
    - wrong: 9 heures 15
  explanation: >-
    « Et demie » ajoute une demi-heure. La moitié de 60 minutes est 30 minutes. Le car part à 9 heures 30.
