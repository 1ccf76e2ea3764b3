- id: puissance-de-negatif
  prompt: Combien vaut $(-2)^4$ ?
  options:
    - wrong: $-8$
    - wrong: $-16$
    - right: $16$
    - wrong: $8$
  explanation: >-
    Il y a quatre facteurs égaux à −2. Leur nombre est pair, donc le produit est positif : 16. On trouve −8 en multipliant −2 par l'exposant.
- id: produit-de-puissances
  prompt: À quoi est égal $7^3\times7^5$ ?
  options:
    - right: $7^8$
    - wrong: $7^{15}$
    - wrong: $49^8$
    - wrong: $14^8$
  explanation: >-
    Trois facteurs 7, puis cinq autres, font huit facteurs 7. On ajoute les exposants sans toucher au nombre 7.
- id: notation-scientifique
  prompt: Quelle est la notation scientifique de 0,0052 ?
  options:
    - wrong: $52\times10^{-4}$
    - wrong: $5{,}2\times10^{3}$
    - wrong: $5{,}2\times10^{-2}$
    - right: $5{,}2\times10^{-3}$
  explanation: >-
    Le 5 est au rang des millièmes, d'où l'exposant −3. L'écriture $52\times10^{-4}$ a la bonne valeur, mais 52 n'est pas entre 1 et 10.
- id: exposant-negatif
  prompt: Quels nombres sont égaux à $10^{-2}$ ?
  options:
    - wrong: $-100$
    - right: $0{,}01$
    - wrong: $0{,}001$
    - right: $\frac{1}{100}$
  explanation: >-
    $10^{-2}$ est l'inverse de $10^2$ : c'est un centième. Un exposant négatif ne rend pas le nombre négatif.
- id: quotient-de-puissances
  prompt: À quoi est égal $\frac{10^8}{10^2}$ ?
  options:
    - wrong: $10^4$
    - right: $10^6$
    - wrong: $10^{10}$
    - wrong: $10^{16}$
  explanation: >-
    Deux des huit facteurs 10 se simplifient, il en reste six. On soustrait les exposants, on ne les divise pas.
