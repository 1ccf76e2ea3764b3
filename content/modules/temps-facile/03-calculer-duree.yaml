- id: duree-marche
  prompt: Une vendeuse arrive au marché à 7 heures. Elle repart à 12 heures. Combien de temps reste-t-elle ?
  options:
    - wrong: 12 heures
    - wrong: 6 heures
    - right: 5 heures
  explanation: >-
    12 moins 7 font 5. Elle reste 5 heures. 12 heures est le moment de son départ.

- id: duree-dictee
  prompt: Une dictée commence à 9 heures 10. Elle finit à 9 heures 35. Combien de temps dure-t-elle ?
  options:
    - right: 25 minutes
    - wrong: 35 minutes
    - wrong: 45 minutes
  explanation: >-
    Seules les minutes changent. 35 moins 10 font 25. Il ne faut pas ajouter 10 et 35.

- id: avant-heure-pile
  prompt: Il est 14 heures 45. Combien de minutes reste-t-il avant 15 heures ?
  options:
    - wrong: 55 minutes
    - right: 15 minutes
    - wrong: 45 minutes
  explanation: >-
    Une heure a 60 minutes. De 45 à 60, il y a 15. Tu trouves 55 ? Tu as compté jusqu'à 100.

- id: reconnaitre-duree
  prompt: Quelles phrases donnent une durée ?
  options:
    - wrong: Le cours commence à 8 heures.
    - right: Ali dort pendant 8 heures.
    - right: Le trajet prend 20 minutes.
  explanation: >-
    Une durée dit combien de temps. C'est le cas pour le sommeil et le trajet. « À 8 heures » dit à quel moment.

- id: duree-emission
  prompt: Une émission commence à 16 heures 50. Elle finit à 17 heures 30. Combien de temps dure-t-elle ?
  options:
    - wrong: 80 minutes
    - wrong: 20 minutes
    - right: 40 minutes
  explanation: >-
    Va d'abord jusqu'à 17 heures. Cela fait 10 minutes. Ajoute les 30 minutes qui suivent. L'émission dure 40 minutes.
