- id: relatif-besoin
  prompt: >-
    Complète : « Voici le dictionnaire ___ j'ai besoin. »
  options:
    - wrong: que
    - right: dont
    - wrong: auquel
    - wrong: où
  explanation: >-
    On a besoin **de** quelque chose, donc il faut « dont ». « Que » conviendrait avec un verbe direct : le dictionnaire que je cherche.
- id: ecrire-aux-cousins
  prompt: Dans « Binta écrit à ses cousins », remplace « à ses cousins » par un pronom.
  options:
    - wrong: Binta les écrit.
    - wrong: Binta leurs écrit.
    - right: Binta leur écrit.
    - wrong: Binta lui écrit.
  explanation: >-
    « À ses cousins » est un COI pluriel, remplacé par « leur ». Ce pronom personnel est déjà un pluriel et ne prend pas de s.
- id: retour-du-marche
  prompt: Quelle phrase reprend correctement « Nous revenons du marché » ?
  options:
    - right: Nous en revenons.
    - wrong: Nous y revenons.
    - wrong: Nous le revenons.
    - wrong: Nous lui revenons.
  explanation: >-
    « En » remplace le lieu d'où l'on vient. « Nous y revenons » signifierait que nous retournons au marché.
- id: relatives-correctes
  prompt: Quelles phrases sont correctes ?
  options:
    - wrong: C'est le film que je t'ai parlé.
    - right: C'est la ville où je suis né.
    - right: C'est le pagne que j'ai choisi.
    - wrong: C'est le vélo dont j'en rêve.
  explanation: >-
    « Où » reprend un lieu et « que » un COD. On parle de quelque chose : « le film dont je t'ai parlé ». Dans « dont j'en rêve », le mot « en » est de trop.
- id: fonction-du-relatif
  prompt: Dans « Le poisson que prépare ma mère sent bon », quelle est la fonction de « que » ?
  options:
    - wrong: Sujet de « prépare »
    - wrong: Sujet de « sent »
    - wrong: COI de « prépare »
    - right: COD de « prépare »
  explanation: >-
    Ma mère prépare quoi ? Le poisson, repris par « que ». Le sujet de « prépare » est « ma mère », même s'il est placé après le verbe.
