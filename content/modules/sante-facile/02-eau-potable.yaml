- id: sens-potable
  prompt: Que veut dire « eau potable » ?
  options:
    - wrong: Une eau qui est bien fraîche
    - wrong: Une eau qui n'a aucune odeur
    - right: Une eau à boire sans danger
  explanation: >-
    Une eau potable ne rend pas malade. Une eau fraîche ou sans odeur peut contenir des microbes.

- id: traiter-eau
  prompt: Quel geste tue les microbes de l'eau ?
  options:
    - wrong: La passer dans un tissu
    - right: La faire bouillir
    - wrong: La laisser à l'ombre
  explanation: >-
    La forte chaleur tue les microbes. Le tissu retient le sable. Il ne tue pas les microbes.

- id: garder-eau
  prompt: Comment bien garder l'eau à boire ?
  options:
    - right: Utiliser un bidon propre
    - right: Bien fermer le bidon
    - wrong: Laisser le bidon ouvert
  explanation: >-
    Le bidon doit être propre et fermé. Dans un bidon ouvert, les mouches et la poussière apportent des microbes.

- id: choisir-eau
  prompt: Tu as soif. Quelle eau est la plus sûre ?
  options:
    - right: L'eau d'un forage contrôlé
    - wrong: L'eau d'une rivière qui coule
    - wrong: L'eau d'un puits ouvert
  explanation: >-
    Un spécialiste a vérifié l'eau du forage contrôlé. Une rivière peut porter des microbes, même quand elle coule.

- id: diarrhee-que-faire
  prompt: Paul a la diarrhée. Il prévient sa mère. Que doit-il faire aussi ?
  options:
    - wrong: Arrêter de boire jusqu'au soir
    - right: Boire souvent de l'eau potable
    - wrong: Boire une seule fois dans la journée
  explanation: >-
    Avec la diarrhée, le corps perd de l'eau. Paul doit remplacer cette eau. Arrêter de boire est dangereux.
