- id: marche-fourmiliere
  prompt: Quelle figure reconnais-tu dans « Le marché est une fourmilière » ?
  options:
    - wrong: une comparaison
    - right: une métaphore
    - wrong: une personnification
    - wrong: une antithèse
  explanation: >-
    Le marché est assimilé à une fourmilière sans outil de comparaison. Avec « ressemble à » ou « comme », on aurait une comparaison.
- id: silence-assourdissant
  prompt: Quelle figure forme l'expression « un silence assourdissant » ?
  options:
    - wrong: une litote
    - wrong: une anaphore
    - wrong: un euphémisme
    - right: un oxymore
  explanation: >-
    Le nom et son adjectif se contredisent dans un même groupe. Cet oxymore fait sentir un silence aussi pénible qu'un vacarme.
- id: reperer-l-exageration
  prompt: Quelles phrases contiennent une hyperbole ?
  options:
    - right: Ce cartable pèse une tonne.
    - wrong: Ce cartable n'est pas léger.
    - right: Son cri a réveillé tout le pays.
    - wrong: Son cri a réveillé son petit frère.
  explanation: >-
    Une tonne pour un cartable et tout un pays réveillé sont des exagérations. « Pas léger » fait l'inverse : la phrase dit moins pour suggérer plus.
- id: vieux-chef
  prompt: Pour annoncer un décès avec ménagement, on dit « Le vieux chef s'est endormi pour toujours ». Quelle figure emploie-t-on ?
  options:
    - right: un euphémisme
    - wrong: une hyperbole
    - wrong: une personnification
    - wrong: une antithèse
  explanation: >-
    L'image du sommeil évite le mot « mort » et adoucit la nouvelle. Il n'y a pas de personnification, puisque le chef est déjà un être humain.
- id: effet-de-l-image
  prompt: Quelle remarque interprète la figure dans « La terre suppliait le ciel de lui donner à boire », au lieu de seulement la repérer ?
  options:
    - wrong: La phrase contient une personnification.
    - wrong: Le verbe « supplier » a pour sujet la terre.
    - right: La sécheresse est ressentie comme une souffrance.
  explanation: >-
    Interpréter, c'est dire ce que la figure fait comprendre ou ressentir. Nommer le procédé et citer le verbe servent seulement à la repérer.
