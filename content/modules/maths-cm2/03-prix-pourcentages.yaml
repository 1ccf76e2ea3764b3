- id: huit-cahiers
  prompt: 5 cahiers identiques coûtent 1 250 F. Combien coûtent 8 de ces cahiers ?
  options:
    - wrong: 750 F
    - right: 2 000 F
    - wrong: 1 253 F
    - wrong: 10 000 F
  explanation: >-
    Un cahier coûte 1 250 ÷ 5 = 250 F. Huit coûtent 250 × 8 = 2 000 F. On trouve 10 000 F si l'on oublie de diviser.

- id: remise-pagne
  prompt: Un pagne coûte 6 000 F. La vendeuse accorde une remise de 20 %. Combien paies-tu ?
  options:
    - right: 4 800 F
    - wrong: 5 980 F
    - wrong: 1 200 F
    - wrong: 7 200 F
  explanation: >-
    La remise vaut 6 000 × 20 ÷ 100 = 1 200 F. Il faut la retirer : 6 000 − 1 200 = 4 800 F.

- id: benefice-mouton
  prompt: >-
    Ousmane achète un mouton 40 000 F, paie 2 000 F de transport et le revend 49 000 F. Quel est son bénéfice ?
  options:
    - wrong: 42 000 F
    - wrong: 9 000 F
    - wrong: 11 000 F
    - right: 7 000 F
  explanation: >-
    Le prix de revient est 42 000 F. Le bénéfice vaut 49 000 − 42 000 = 7 000 F. On trouve 9 000 F en oubliant les
    frais.

- id: plants-pepiniere
  prompt: Dans une pépinière de 200 plants, 15 % sont des manguiers. Combien y a-t-il de manguiers ?
  options:
    - wrong: 170
    - wrong: 185
    - right: 30
    - wrong: 15
  explanation: 15 % signifie 15 pour chaque centaine. Dans 200 plants, il y a deux centaines, donc 30 manguiers.

- id: vente-a-perte
  prompt: Une table a un prix de revient de 8 500 F. Quels prix de vente donnent une perte ?
  options:
    - right: 7 900 F
    - wrong: 8 500 F
    - wrong: 9 000 F
    - right: 8 000 F
  explanation: Il y a perte quand on vend en dessous du prix de revient. À 8 500 F, il n'y a ni perte ni bénéfice.
