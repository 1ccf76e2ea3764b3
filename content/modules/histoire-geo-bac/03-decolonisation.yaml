- id: referendum-1958
  prompt: Quel territoire vote non à la Communauté française en 1958 ?
  options:
    - wrong: Le Sénégal
    - wrong: Le Dahomey
    - right: La Guinée
    - wrong: Le Niger
  explanation: >-
    À l'appel de Sékou Touré, la Guinée choisit l'indépendance immédiate. Les trois autres votent oui et deviennent indépendants en 1960.
- id: luttes-armees
  prompt: Quels pays ont obtenu leur indépendance après une longue guerre ?
  options:
    - right: L'Algérie
    - wrong: Le Ghana
    - right: L'Angola
    - wrong: Le Gabon
  explanation: >-
    L'Algérie a combattu la France et l'Angola le Portugal. Le Ghana et le Gabon ont suivi une voie négociée.
- id: apport-loi-cadre
  prompt: Qu'accorde la loi-cadre Defferre de 1956 aux territoires africains ?
  options:
    - wrong: Une indépendance complète
    - right: Une part d'autonomie
    - wrong: Un siège à l'ONU
    - wrong: Une armée nationale
  explanation: >-
    Elle confie des affaires locales à des élus africains. La défense et la diplomatie restent françaises : ce n'est pas l'indépendance.
- id: cause-interne
  prompt: Laquelle de ces causes de la décolonisation est interne aux colonies ?
  options:
    - wrong: La pression des deux Grands
    - wrong: L'affaiblissement de l'Europe
    - wrong: Les débats tenus à l'ONU
    - right: L'essor des partis africains
  explanation: >-
    Une cause interne naît dans les sociétés colonisées. Les trois autres relèvent du contexte international.
- id: conference-1955
  prompt: Quelle conférence afro-asiatique condamne le colonialisme en 1955 ?
  options:
    - right: Bandung
    - wrong: Brazzaville
    - wrong: Berlin
    - wrong: Yalta
  explanation: >-
    Elle se tient à Bandung, en Indonésie. Celle de Brazzaville, organisée par la France libre en 1944, écartait l'indépendance.
