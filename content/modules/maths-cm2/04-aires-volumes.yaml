- id: cour-carree
  prompt: Quelle est l'aire d'une cour carrée de 9 m de côté ?
  options:
    - wrong: 27 m²
    - wrong: 18 m²
    - right: 81 m²
    - wrong: 36 m²
  explanation: >-
    L'aire du carré est côté × côté : 9 × 9 = 81 m². Le calcul 9 × 4 donne le périmètre.

- id: parcelle-triangle
  prompt: Une parcelle triangulaire a une base de 20 m et une hauteur de 12 m. Quelle est son aire ?
  options:
    - wrong: 240 m²
    - right: 120 m²
    - wrong: 32 m²
    - wrong: 64 m²
  explanation: On calcule 20 × 12 ÷ 2 = 120 m². Sans la division par 2, on obtient l'aire d'un rectangle.

- id: tour-du-puits
  prompt: L'ouverture d'un puits est un cercle de 2 m de diamètre. Quel est environ son périmètre ?
  options:
    - wrong: 12,56 m
    - wrong: 3,14 m
    - wrong: 5,14 m
    - right: 6,28 m
  explanation: >-
    On multiplie le diamètre par 3,14 : 2 × 3,14 = 6,28 m. Avec le rayon, on ne trouve que la moitié du tour.

- id: bassin-litres
  prompt: >-
    Un bassin en forme de pavé droit mesure 3 m de long, 2 m de large et 1 m de profondeur. Combien de litres peut-il
    contenir ?
  options:
    - right: 6 000 L
    - wrong: 600 L
    - wrong: 6 L
    - wrong: 60 000 L
  explanation: Le volume vaut 3 × 2 × 1 = 6 m³. Chaque mètre cube contient 1 000 L, soit 6 000 L en tout.

- id: unites-aire
  prompt: Quelles unités mesurent une aire ?
  options:
    - right: L'hectare
    - wrong: Le mètre cube
    - wrong: L'hectomètre
    - right: Le mètre carré
  explanation: >-
    L'hectare et le mètre carré mesurent des surfaces. Le mètre cube mesure un volume et l'hectomètre une longueur.
