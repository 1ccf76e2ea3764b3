- id: calcul-pente
  prompt: La covariance de $x$ et $y$ vaut 12, la variance de $x$ vaut 4 et celle de $y$ vaut 100. Quelle est la pente de la régression de $y$ sur $x$ ?
  options:
    - wrong: 0,12
    - wrong: 0,6
    - right: 3
    - wrong: 6
  explanation: >-
    On divise la covariance par la variance de la variable explicative : 12 ÷ 4 = 3. La valeur 0,6 est le coefficient de corrélation.
- id: calcul-residu
  prompt: La droite estimée est $\hat y = 5 + 2x$. Quel est le résidu d'une observation où $x = 4$ et $y = 10$ ?
  options:
    - right: $-3$
    - wrong: $2$
    - wrong: $3$
    - wrong: $13$
  explanation: >-
    La valeur prédite est 13. Le résidu est l'observé moins le prédit, soit 10 − 13 = −3 : le point est sous la droite.
- id: proprietes-mco
  prompt: Dans une régression simple par les moindres carrés ordinaires, avec constante, qu'est-ce qui est toujours vrai ?
  options:
    - wrong: La pente mesure un effet causal
    - right: La somme des résidus est nulle
    - wrong: La moitié des résidus sont positifs
    - right: La droite passe par le point moyen
  explanation: >-
    Ces deux propriétés découlent du calcul lui-même. Une somme nulle n'impose pas autant de résidus positifs que négatifs, et la causalité demande une hypothèse de plus.
- id: calcul-determination
  prompt: La somme des carrés totale vaut 200 et la somme des carrés des résidus 50. Que vaut le $R^2$ ?
  options:
    - wrong: 0,25
    - wrong: 0,33
    - wrong: 0,50
    - right: 0,75
  explanation: >-
    Le $R^2$ vaut 1 − 50 ÷ 200 = 0,75. Le rapport 0,25 est la part de la variance que le modèle ne reproduit pas.
- id: critere-mco
  prompt: Quelle quantité les moindres carrés ordinaires minimisent-ils, si $e_i$ désigne le résidu ?
  options:
    - wrong: $\sum |e_i|$
    - right: $\sum e_i^2$
    - wrong: $\max e_i^2$
  explanation: >-
    Ils minimisent la somme des carrés, ce qui pénalise fortement les grands écarts. Minimiser les valeurs absolues définit une autre méthode, la régression médiane.
