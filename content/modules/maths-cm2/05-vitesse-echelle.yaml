- id: moto-distance
  prompt: Une moto roule à 40 km/h pendant 2 h 30 min. Quelle distance parcourt-elle ?
  options:
    - right: 100 km
    - wrong: 110 km
    - wrong: 92 km
    - wrong: 80 km
  explanation: >-
    Elle fait 80 km en deux heures et 20 km en une demi-heure, soit 100 km. On trouve 92 en écrivant à tort 2,30 h.

- id: taxi-vitesse
  prompt: Un taxi-brousse parcourt 280 km en 4 heures. Quelle est sa vitesse moyenne ?
  options:
    - wrong: 140 km/h
    - right: 70 km/h
    - wrong: 1 120 km/h
    - wrong: 60 km/h
  explanation: >-
    On cherche la distance parcourue en une heure : 280 ÷ 4 = 70 km. Il faut diviser, et non multiplier.

- id: duree-traversee
  prompt: Une pirogue part à 9 h 45 et arrive à 11 h 10. Combien de temps dure le voyage ?
  options:
    - wrong: 2 h 35 min
    - wrong: 2 h 05 min
    - right: 1 h 25 min
    - wrong: 1 h 35 min
  explanation: >-
    Il y a 15 minutes jusqu'à 10 h, puis 1 h 10 min. Cela fait 1 h 25 min. Une heure vaut 60 minutes, pas 100.

- id: plan-ecole
  prompt: Sur un plan à l'échelle $\frac{1}{500}$, un mur mesure 4 cm. Quelle est sa longueur réelle ?
  options:
    - wrong: 2 m
    - wrong: 200 m
    - wrong: 125 m
    - right: 20 m
  explanation: On calcule 4 × 500 = 2 000 cm. Comme 100 cm font 1 m, le mur mesure 20 m.

- id: durees-egales
  prompt: Quelles durées sont égales à 90 minutes ?
  options:
    - wrong: 1,3 h
    - right: 1 h 30 min
    - right: 1,5 h
    - wrong: 1 h 50 min
  explanation: 90 minutes font une heure et une demi-heure. Cela s'écrit 1 h 30 min ou 1,5 h, car un demi vaut 0,5.
