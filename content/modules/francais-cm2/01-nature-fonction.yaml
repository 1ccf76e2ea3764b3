- id: nature-lentement
  prompt: >-
    « La pirogue avance lentement. » Quelle est la nature de « lentement » ?
  options:
    - wrong: Un adjectif
    - wrong: Un nom commun
    - right: Un adverbe
    - wrong: Un verbe
  explanation: >-
    « Lentement » est invariable et précise le verbe « avance » : c'est un adverbe. L'adjectif de la même famille est
    « lent ».

- id: fonction-chevres
  prompt: >-
    « Sous le manguier dorment deux chèvres. » Quelle est la fonction de « deux chèvres » ?
  options:
    - wrong: COD du verbe
    - wrong: CC de lieu
    - wrong: Attribut du sujet
    - right: Sujet du verbe
  explanation: >-
    Qui est-ce qui dort ? Deux chèvres. C'est le sujet, même s'il est placé après le verbe, là où l'on trouve souvent
    le COD.

- id: fonction-oncle
  prompt: >-
    « Fatou téléphone à son oncle. » Quelle est la fonction de « à son oncle » ?
  options:
    - right: COI
    - wrong: COD
    - wrong: CC de lieu
    - wrong: Sujet
  explanation: >-
    Fatou téléphone à qui ? À son oncle. La préposition « à » relie ce complément d'objet au verbe : il est indirect.

- id: fonction-infirmiere
  prompt: >-
    « Ma cousine est infirmière. » Quelle est la fonction de « infirmière » ?
  options:
    - wrong: Complément du nom
    - right: Attribut du sujet
    - wrong: Sujet du verbe
    - wrong: Complément d'objet
  explanation: >-
    Après le verbe être, « infirmière » dit ce qu'est la cousine : c'est un attribut du sujet. Être n'a jamais de COD.

- id: groupes-issa
  prompt: >-
    « Hier, Issa a semé le mil dans son champ. » Quels groupes sont des compléments circonstanciels ?
  options:
    - right: hier
    - wrong: Issa
    - wrong: le mil
    - right: dans son champ
  explanation: >-
    « Hier » indique le temps et « dans son champ » le lieu. « Issa » est le sujet et « le mil » est le COD.
