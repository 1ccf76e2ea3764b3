- id: meme-denominateur
  prompt: Combien vaut $\frac{2}{9}+\frac{5}{9}$ ?
  options:
    - wrong: $\frac{7}{18}$
    - right: $\frac{7}{9}$
    - wrong: $\frac{10}{9}$
    - wrong: $\frac{10}{81}$
  explanation: >-
    Deux neuvièmes et cinq neuvièmes font sept neuvièmes. La taille des parts ne change pas : on n'additionne pas les dénominateurs.
- id: quart-et-huitiemes
  prompt: Combien vaut $\frac{1}{4}+\frac{3}{8}$ ?
  options:
    - wrong: $\frac{4}{12}$
    - wrong: $\frac{4}{8}$
    - right: $\frac{5}{8}$
    - wrong: $\frac{5}{16}$
  explanation: >-
    Un quart vaut deux huitièmes, et 2 + 3 = 5. On trouve $\frac{4}{8}$ si on double le dénominateur sans doubler le numérateur.
- id: fractions-egales
  prompt: Quelles fractions sont égales à $\frac{2}{3}$ ?
  options:
    - right: $\frac{4}{6}$
    - wrong: $\frac{3}{4}$
    - wrong: $\frac{12}{13}$
    - right: $\frac{10}{15}$
  explanation: >-
    On a multiplié les deux termes par 2, ou par 5. Ajouter un même nombre en haut et en bas, comme 1 ou 10, change ici la valeur de la fraction.
- id: trajet-restant
  prompt: Un car parcourt $\frac{1}{2}$ d'un trajet le matin et $\frac{1}{5}$ de ce trajet l'après-midi. Quelle fraction du trajet lui reste-t-il ?
  options:
    - right: $\frac{3}{10}$
    - wrong: $\frac{7}{10}$
    - wrong: $\frac{5}{7}$
    - wrong: $\frac{2}{7}$
  explanation: >-
    Il a parcouru $\frac{5}{10}+\frac{2}{10}=\frac{7}{10}$ du trajet. Il faut encore retirer cela du trajet entier : il reste trois dixièmes.
- id: difference-de-fractions
  prompt: Combien vaut $\frac{5}{6}-\frac{1}{4}$ ?
  options:
    - wrong: $\frac{4}{2}$
    - wrong: $\frac{4}{12}$
    - wrong: $\frac{13}{12}$
    - right: $\frac{7}{12}$
  explanation: >-
    12 est un multiple de 6 et de 4. On obtient $\frac{10}{12}-\frac{3}{12}=\frac{7}{12}$. Les numérateurs doivent changer en même temps que les dénominateurs.
