- id: glacon-bissap
  prompt: Un glaçon devient liquide dans un verre de bissap. Comment s'appelle ce changement ?
  options:
    - right: La fusion
    - wrong: La condensation
    - wrong: La solidification
    - wrong: L'évaporation
  explanation: Le passage du solide au liquide est la fusion. La solidification est le changement inverse.

- id: gouttes-bouteille
  prompt: Des gouttes apparaissent sur une bouteille fermée et très froide. D'où viennent-elles ?
  options:
    - wrong: De la paroi qui fond
    - wrong: De l'eau qui traverse la paroi
    - right: De la vapeur contenue dans l'air
  explanation: >-
    Au contact de la bouteille froide, la vapeur de l'air se condense. L'eau de l'intérieur ne traverse pas la paroi.

- id: temperature-gel
  prompt: À quelle température l'eau pure gèle-t-elle ?
  options:
    - wrong: 10 °C
    - wrong: 37 °C
    - right: 0 °C
    - wrong: 100 °C
  explanation: L'eau pure devient de la glace à 0 °C. À 100 °C, au contraire, elle bout.

- id: tuer-microbes
  prompt: Quelle action tue les microbes d'une eau de rivière ?
  options:
    - wrong: La mettre au frais
    - wrong: La passer dans un linge
    - right: La faire bouillir
    - wrong: La laisser reposer
  explanation: >-
    La forte chaleur tue les microbes. Le repos et le linge rendent l'eau plus claire, mais ne suffisent pas.

- id: etat-liquide
  prompt: Dans quels cas l'eau est-elle liquide ?
  options:
    - wrong: La grêle
    - wrong: La vapeur
    - right: La rosée
    - right: La pluie
  explanation: La rosée et la pluie sont faites de gouttes. La grêle est de la glace et la vapeur est un gaz.
