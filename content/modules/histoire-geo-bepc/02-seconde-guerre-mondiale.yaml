- id: debut-du-conflit
  prompt: Quel événement déclenche la Seconde Guerre mondiale en Europe ?
  options:
    - right: L'invasion allemande de la Pologne
    - wrong: L'attentat de Sarajevo
    - wrong: L'attaque de Pearl Harbor
    - wrong: La bataille de Stalingrad
  explanation: >-
    L'Allemagne envahit la Pologne le 1er septembre 1939. L'attentat de Sarajevo, en 1914, a déclenché la Première Guerre mondiale.
- id: pays-de-axe
  prompt: Quels pays appartenaient à l'Axe en 1942 ?
  options:
    - wrong: L'URSS
    - right: Le Japon
    - right: L'Italie
    - wrong: Le Royaume-Uni
  explanation: >-
    Le Japon et l'Italie combattaient aux côtés de l'Allemagne. L'URSS, envahie en 1941, était dans le camp des Alliés avec le Royaume-Uni.
- id: huit-mai
  prompt: Que se passe-t-il le 8 mai 1945 ?
  options:
    - wrong: Le Japon capitule.
    - wrong: Les Alliés libèrent Paris.
    - wrong: Hiroshima est bombardée.
    - right: L'Allemagne capitule.
  explanation: >-
    Cette date marque la fin de la guerre en Europe. En Asie, les combats continuent : le Japon ne signe sa capitulation que le 2 septembre.
- id: ralliement-du-tchad
  prompt: Quel gouverneur rallie le Tchad à la France libre en 1940 ?
  options:
    - wrong: Philippe Pétain
    - right: Félix Éboué
    - wrong: Blaise Diagne
    - wrong: Louis Faidherbe
  explanation: >-
    Félix Éboué choisit de Gaulle dès août 1940. Pétain dirigeait au contraire le régime de Vichy, qui collaborait avec l'Allemagne.
- id: camp-de-thiaroye
  prompt: Que réclamaient les tirailleurs tués à Thiaroye en décembre 1944 ?
  options:
    - wrong: L'indépendance du Sénégal
    - wrong: Leur retour sur le front
    - right: Le paiement de leur solde
    - wrong: La suppression de l'AOF
  explanation: >-
    Revenus de captivité, ils demandaient l'argent que l'armée leur devait. Leur massacre a ensuite nourri la contestation de l'ordre colonial.
