- id: van-un-an
  prompt: Un projet coûte 5 millions aujourd'hui et rapporte un flux unique de 6,6 millions dans un an. Quelle est sa VAN à 10 % ?
  options:
    - wrong: 0,94 million
    - right: 1 million
    - wrong: 1,6 million
    - wrong: 6 millions
  explanation: >-
    Le flux actualisé vaut 6,6 ÷ 1,1 = 6 millions, dont on retire les 5 investis. Enlever 10 % au flux, au lieu de le diviser par 1,1, donne à tort 0,94.
- id: actualiser-deux-ans
  prompt: Au taux de 20 %, que valent aujourd'hui 720 000 F CFA reçus dans deux ans ?
  options:
    - right: 500 000 F CFA
    - wrong: 600 000 F CFA
    - wrong: 432 000 F CFA
    - wrong: 460 800 F CFA
  explanation: >-
    On divise par $1{,}2^2 = 1{,}44$, ce qui donne 500 000. On obtient 600 000 en n'actualisant que sur une année.
- id: flux-pertinents
  prompt: Une entreprise hésite à acheter une décortiqueuse. Quels montants entrent dans le calcul de la VAN ?
  options:
    - right: Le prix d'achat de la machine
    - wrong: L'étude de marché déjà payée
    - right: Les ventes supplémentaires
    - wrong: Le loyer inchangé du siège
  explanation: >-
    Seuls comptent les flux que la décision modifie. L'étude et le loyer du siège sont payés que l'on achète la machine ou non.
- id: tri-et-taux
  prompt: Un projet, fait d'une dépense initiale puis de flux positifs, a un TRI de 9 %. Que dire de sa VAN au taux de 12 % ?
  options:
    - wrong: Elle est positive
    - wrong: Elle est nulle
    - right: Elle est négative
    - wrong: Son signe est inconnu
  explanation: >-
    La VAN d'un tel projet décroît avec le taux et s'annule à 9 %. À 12 %, elle est négative : un TRI positif ne suffit pas, il doit dépasser le taux exigé.
- id: projets-exclusifs
  prompt: Deux projets exclusifs ont même durée et même risque. Le moulin a une VAN de 2 millions et un TRI de 30 % ; l'huilerie, 9 millions et 18 %. Le financement est disponible. Lequel crée le plus de valeur ?
  options:
    - wrong: Le moulin, car son TRI est le plus élevé
    - wrong: Aucun, car les critères s'opposent
    - right: L'huilerie, car sa VAN est la plus élevée
  explanation: >-
    La VAN mesure la valeur créée en francs. Un taux élevé appliqué à une petite mise peut enrichir moins qu'un taux plus faible sur un grand projet.
