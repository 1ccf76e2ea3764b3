- id: neutrons-uranium
  prompt: Combien de neutrons contient le noyau ${}^{235}_{92}\mathrm U$ ?
  options:
    - right: 143
    - wrong: 92
    - wrong: 235
    - wrong: 327
  explanation: >-
    Le nombre 235 compte tous les nucléons. En retirant les 92 protons, il reste 143 neutrons.
- id: type-desintegration
  prompt: Le noyau ${}^{14}_6\mathrm C$ devient ${}^{14}_7\mathrm N$. Quelle particule chargée émet-il ?
  options:
    - wrong: Un positon
    - wrong: Un proton
    - wrong: Un noyau d'hélium
    - right: Un électron
  explanation: >-
    La charge se conserve : 6 = 7 + (−1). La particule est donc un électron. Un positon ferait diminuer Z.
- id: reste-iode
  prompt: L'iode 131 a une demi-vie de 8 jours. Sur 80 mg, combien en reste-t-il après 24 jours ?
  options:
    - wrong: 27 mg
    - right: 10 mg
    - wrong: 20 mg
    - wrong: 0 mg
  explanation: >-
    Trois demi-vies s'écoulent : 80, puis 40, 20 et 10 mg. On divise trois fois par 2, et non une fois par 3.
- id: isotopes
  prompt: Qu'ont en commun deux isotopes d'un élément ?
  options:
    - wrong: Le nombre de neutrons
    - right: Le nombre de protons
    - right: Le symbole chimique
    - wrong: Le nombre de nucléons
  explanation: >-
    Le nombre de protons définit l'élément, donc son symbole. Les isotopes diffèrent par leurs neutrons, et par suite par leurs nucléons.
- id: calcul-activite
  prompt: Une source subit 600 désintégrations en une minute. Quelle est son activité ?
  options:
    - wrong: 600 Bq
    - wrong: 300 Bq
    - right: 10 Bq
    - wrong: 36 000 Bq
  explanation: >-
    Le becquerel compte les désintégrations par seconde, pas par minute : 600 ÷ 60 = 10 Bq.
