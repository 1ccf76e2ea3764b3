- id: jardin-seme
  prompt: Un jardin est partagé en 8 parts égales. On sème du gombo sur 3 parts. Quelle fraction du jardin est semée de gombo ?
  options:
    - right: $\frac{3}{8}$
    - wrong: $\frac{8}{3}$
    - wrong: $\frac{3}{5}$
    - wrong: $\frac{5}{8}$
  explanation: >-
    En bas, on écrit le nombre total de parts : 8. En haut, on écrit les parts semées : 3. Le nombre 5 compte les autres parts.
- id: lire-une-fraction
  prompt: Comment lit-on la fraction $\frac{2}{3}$ ?
  options:
    - wrong: trois demis
    - wrong: deux quarts
    - right: deux tiers
  explanation: >-
    Le 3 du bas donne le nom des parts : des tiers. On en prend deux. Trois demis s'écrit $\frac{3}{2}$.
- id: plus-que-un
  prompt: Quelles fractions sont plus grandes que 1 ?
  options:
    - right: $\frac{3}{2}$
    - wrong: $\frac{9}{10}$
    - right: $\frac{6}{5}$
    - wrong: $\frac{6}{6}$
    - right: $\frac{7}{4}$
  explanation: >-
    Il faut un numérateur plus grand que le dénominateur : 3 dépasse 2, 6 dépasse 5 et 7 dépasse 4. Six sixièmes font exactement 1.
- id: billes-perdues
  prompt: Ali a 24 billes. Il en perd les $\frac{3}{4}$. Combien de billes perd-il ?
  options:
    - wrong: 6
    - right: 18
    - wrong: 8
    - wrong: 21
  explanation: >-
    Un quart de 24, c'est 24 ÷ 4 = 6. Il ne faut pas s'arrêter là : trois quarts font 3 × 6 = 18 billes.
- id: plus-grosse-part
  prompt: Quelle fraction d'une même galette donne la plus grosse part ?
  options:
    - wrong: $\frac{1}{10}$
    - wrong: $\frac{1}{6}$
    - wrong: $\frac{1}{4}$
    - right: $\frac{1}{3}$
  explanation: >-
    Moins on fait de parts, plus elles sont grosses. Une galette coupée en 3 donne de plus gros morceaux qu'une galette coupée en 10.
