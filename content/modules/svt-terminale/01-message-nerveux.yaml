- id: depolarisation
  prompt: Quel mouvement d'ions produit la dépolarisation d'une fibre nerveuse ?
  options:
    - wrong: Une sortie de potassium
    - right: Une entrée de sodium
    - wrong: Une sortie de sodium
    - wrong: Une entrée de potassium
  explanation: >-
    Les ions sodium, positifs, entrent et rendent l'intérieur positif. La sortie de potassium vient ensuite et repolarise la fibre.
- id: codage-fibre
  prompt: On appuie de plus en plus fort sur un récepteur de la peau, au-dessus du seuil. Comment évoluent les potentiels d'action de sa fibre ?
  options:
    - wrong: Leur amplitude augmente
    - wrong: Leur vitesse augmente
    - wrong: Leur durée augmente
    - right: Leur fréquence augmente
  explanation: >-
    Sur une fibre, les potentiels d'action ont tous la même amplitude : c'est la loi du tout ou rien. L'intensité se lit dans leur nombre par seconde.
- id: vitesse-conduction
  prompt: Un message nerveux parcourt 10 cm en 2 ms. Quelle est sa vitesse ?
  options:
    - right: 50 m/s
    - wrong: 5 m/s
    - wrong: 20 m/s
    - wrong: 0,05 m/s
  explanation: >-
    Convertis d'abord : 0,10 m ÷ 0,002 s = 50 m/s. Le résultat 5 vient d'une division faite sans convertir les unités.
- id: synapse-chimique
  prompt: Que se passe-t-il dans une synapse chimique en activité ?
  options:
    - right: Du calcium entre dans la terminaison
    - wrong: Le potentiel d'action saute la fente
    - right: Des vésicules libèrent leur contenu
    - wrong: Le message circule dans les deux sens
  explanation: >-
    L'entrée de calcium déclenche la libération du neurotransmetteur. C'est lui, et non le potentiel d'action, qui traverse la fente vers les récepteurs.
- id: reponse-du-nerf
  prompt: Pourquoi la réponse d'un nerf grandit-elle avec l'intensité de la stimulation ?
  options:
    - wrong: Chaque fibre donne un signal plus ample
    - wrong: Sa gaine de myéline s'épaissit
    - right: Davantage de fibres sont excitées
    - wrong: Son potentiel de repos disparaît
  explanation: >-
    Les fibres d'un nerf n'ont pas toutes le même seuil. Une stimulation plus forte en recrute davantage, sans changer l'amplitude du signal de chacune.
