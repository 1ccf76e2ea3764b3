- id: ecrire-un-intervalle
  prompt: Quel intervalle forment les réels $x$ tels que $-2<x\leq5$ ?
  options:
    - wrong: $[-2\,;5[$
    - right: $]{-2}\,;5]$
    - wrong: $[-2\,;5]$
    - wrong: $]{-2}\,;5[$
  explanation: >-
    L'inégalité stricte exclut −2 : le crochet est ouvert. L'inégalité large inclut 5 : le crochet est fermé.
- id: intersection
  prompt: Quelle est l'intersection des intervalles $[0\,;6]$ et $[4\,;9]$ ?
  options:
    - wrong: $[0\,;9]$
    - wrong: $[0\,;4]$
    - wrong: $[6\,;9]$
    - right: $[4\,;6]$
  explanation: >-
    Un nombre commun aux deux doit valoir au moins 4 et au plus 6. L'intervalle $[0\,;9]$ est leur réunion.
- id: equation-distance
  prompt: Quels nombres sont solutions de l'équation $|x-2|=5$ ?
  options:
    - right: $-3$
    - wrong: $3$
    - right: $7$
    - wrong: $-7$
  explanation: >-
    On cherche les nombres situés à la distance 5 de 2 : ce sont 2 − 5 = −3 et 2 + 5 = 7. Ils sont symétriques par rapport à 2, et non par rapport à zéro.
- id: inequation-distance
  prompt: Quel est l'ensemble des solutions de $|x+1|\leq3$ ?
  options:
    - right: $[-4\,;2]$
    - wrong: $[-2\,;4]$
    - wrong: $[-3\,;3]$
    - wrong: $]{-\infty}\,;2]$
  explanation: >-
    Le centre est −1 et le rayon 3, d'où les bornes −4 et 2. On obtient $[-2\,;4]$ en prenant par erreur +1 pour centre.
- id: sans-les-barres
  prompt: Quelle est la valeur exacte de $|3-\pi|$ ?
  options:
    - wrong: $3-\pi$
    - wrong: $3+\pi$
    - right: $\pi-3$
    - wrong: $0{,}14$
  explanation: >-
    Comme $\pi>3$, le nombre $3-\pi$ est négatif. Sa valeur absolue est son opposé, $\pi-3$, dont 0,14 n'est qu'une valeur approchée.
