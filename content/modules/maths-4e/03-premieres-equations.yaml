- id: developper
  prompt: Quelle est la forme développée de $-2(x-5)$ ?
  options:
    - wrong: $-2x-10$
    - wrong: $-2x-5$
    - wrong: $2x+10$
    - right: $-2x+10$
  explanation: >-
    Le facteur −2 multiplie les deux termes. Le produit de −2 par −5 est positif : il vaut +10.
- id: resoudre-simple
  prompt: Quelle est la solution de l'équation $4x-8=20$ ?
  options:
    - wrong: $3$
    - right: $7$
    - wrong: $24$
    - wrong: $13$
  explanation: >-
    On ajoute 8 aux deux membres : $4x=28$, puis $x=7$. On trouve 3 en retranchant 8 à 20 au lieu de l'ajouter.
- id: tester-une-valeur
  prompt: De quelles équations le nombre 3 est-il solution ?
  options:
    - right: $2x+1=7$
    - right: $5x=x+12$
    - wrong: $4x=7$
    - wrong: $x+3=0$
    - right: $10-x=7$
  explanation: >-
    On remplace $x$ par 3 : 6 + 1 = 7, puis 15 = 3 + 12, et enfin 10 − 3 = 7. En revanche, $4x$ vaut 4 × 3 = 12, et $x+3$ vaut 6.
- id: traduire-la-course
  prompt: Un livreur demande 500 F au départ, puis 150 F par kilomètre. Une course de $x$ kilomètres coûte 1 700 F. Quelle équation traduit cette situation ?
  options:
    - right: $150x+500=1\,700$
    - wrong: $500x+150=1\,700$
    - wrong: $650x=1\,700$
    - wrong: $150(x+500)=1\,700$
  explanation: >-
    Seuls les 150 F sont payés à chaque kilomètre, d'où $150x$. Les 500 F ne s'ajoutent qu'une fois. La course fait 8 km.
- id: reduire
  prompt: Quelle est la forme réduite de $7x+4-2x+1$ ?
  options:
    - wrong: $10x$
    - wrong: $9x+5$
    - right: $5x+5$
    - wrong: $5x+3$
  explanation: >-
    On regroupe $7x-2x=5x$ d'une part, 4 + 1 = 5 d'autre part. On ne peut pas fondre $5x$ et 5 en un seul terme.
