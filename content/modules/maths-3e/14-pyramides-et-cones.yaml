- id: volume-pyramide
  prompt: Une pyramide a une base carrée de 6 cm de côté et une hauteur de 10 cm. Quel est son volume ?
  options:
    - wrong: 360 cm³
    - right: 120 cm³
    - wrong: 180 cm³
    - wrong: 20 cm³
  explanation: >-
    La base a une aire de 36 cm², et 36 × 10 ÷ 3 = 120. Sans la division par 3, tu calcules le volume d'un pavé.
- id: volume-cone
  prompt: Un cône a un diamètre de 6 cm et une hauteur de 5 cm. Quel est son volume, en cm³ ?
  options:
    - wrong: $60\pi$
    - wrong: $45\pi$
    - wrong: $10\pi$
    - right: $15\pi$
  explanation: >-
    Le rayon est 3 cm, donc la base vaut $9\pi$. Multiplie par 5 et divise par 3 : $15\pi$. On trouve $60\pi$ en prenant le diamètre pour le rayon.
- id: hauteur-du-cone
  prompt: Un cône de révolution a un rayon de 6 cm et une génératrice de 10 cm. Quelle est sa hauteur ?
  options:
    - right: 8 cm
    - wrong: 4 cm
    - wrong: 16 cm
    - wrong: 10 cm
  explanation: >-
    La génératrice est l'hypoténuse : $h^2 = 100 - 36 = 64$, donc la hauteur mesure 8 cm. On soustrait les carrés, pas les longueurs.
- id: coupe-a-mi-hauteur
  prompt: On coupe un cône à mi-hauteur, parallèlement à sa base. Que se passe-t-il quand on passe du grand cône au petit ?
  options:
    - right: Le rayon est divisé par 2.
    - wrong: Le volume est divisé par 2.
    - wrong: L'aire de base est divisée par 2.
    - right: Le volume est divisé par 8.
  explanation: >-
    Toutes les longueurs sont divisées par 2. Les aires le sont donc par 2 × 2 = 4, et le volume par 2 × 2 × 2 = 8.
- id: aire-laterale-cone
  prompt: Un cône de révolution a un rayon de 5 cm, une hauteur de 12 cm et une génératrice de 13 cm. Quelle est son aire latérale, en cm² ?
  options:
    - wrong: $60\pi$
    - wrong: $90\pi$
    - right: $65\pi$
    - wrong: $100\pi$
  explanation: >-
    L'aire latérale utilise la génératrice : $\pi \times 5 \times 13 = 65\pi$. En ajoutant la base, $25\pi$, tu obtiendrais l'aire totale, $90\pi$.
