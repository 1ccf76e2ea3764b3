- id: couple-as-ss
  prompt: Un homme AS et une femme drépanocytaire SS attendent un enfant. Quelle est la probabilité qu'il soit SS ?
  options:
    - wrong: 1/4
    - right: 1/2
    - wrong: 3/4
    - wrong: 1/3
  explanation: >-
    La mère transmet toujours S, le père une fois sur deux. Le risque de 1/4 concerne deux parents AS.
- id: chromosomes-gamete
  prompt: Combien de chromosomes contient un spermatozoïde humain normal ?
  options:
    - wrong: 46
    - wrong: 44
    - right: 23
    - wrong: 22
  explanation: >-
    La méiose laisse un chromosome de chaque paire : 22 autosomes et un chromosome sexuel. La fécondation rétablit le nombre de 46.
- id: mode-transmission
  prompt: Deux parents sains ont une fille atteinte d'une maladie due à un seul gène. Sans mutation nouvelle, quel est le mode de transmission ?
  options:
    - right: Autosomal récessif
    - wrong: Autosomal dominant
    - wrong: Récessif lié à X
    - wrong: Dominant lié à X
  explanation: >-
    Les parents portent l'allèle sans être malades : il est récessif. S'il était sur X, le père, qui a donné son unique X à sa fille, serait malade.
- id: mere-conductrice
  prompt: Une femme conductrice de l'hémophilie, maladie récessive liée à X, a des enfants avec un homme sain. Quelles affirmations sont exactes ?
  options:
    - wrong: Tous les garçons seront hémophiles
    - right: Un garçon a un risque sur deux d'être atteint
    - right: Une fille peut être conductrice
    - wrong: Un garçon reçoit son chromosome X de son père
  explanation: >-
    La mère transmet son X muté une fois sur deux. Le garçon qui le reçoit est atteint, car son père lui donne Y ; la fille qui le reçoit est conductrice.
- id: quatrieme-enfant
  prompt: Deux parents AS ont trois enfants non drépanocytaires. Quel est le risque que le quatrième soit SS ?
  options:
    - wrong: 100 %
    - wrong: 75 %
    - wrong: 50 %
    - right: 25 %
  explanation: >-
    Chaque parent transmet S une fois sur deux : 1/2 × 1/2 = 1/4. Les naissances précédentes ne rendent la maladie ni plus ni moins probable.
