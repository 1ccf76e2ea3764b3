- id: referendum-1958
  prompt: Quel territoire vote « non » au référendum de 1958 sur la Communauté ?
  options:
    - wrong: Le Sénégal
    - wrong: Le Ghana
    - right: La Guinée
    - wrong: Le Gabon
  explanation: >-
    La Guinée de Sékou Touré choisit l'indépendance immédiate. Le Ghana, ancienne colonie britannique, était déjà indépendant et ne votait pas.
- id: apport-loi-cadre
  prompt: Qu'apporte la loi-cadre de 1956 aux territoires français d'Afrique ?
  options:
    - wrong: Une indépendance totale
    - wrong: Une armée nationale
    - wrong: La fin du travail forcé
    - right: Une autonomie limitée
  explanation: >-
    Elle crée des conseils de gouvernement locaux, mais la France garde la souveraineté. Le travail forcé avait été aboli dès 1946.
- id: luttes-armees
  prompt: Quels pays ont obtenu leur indépendance après une guerre de libération ?
  options:
    - right: L'Algérie
    - wrong: Le Sénégal
    - right: L'Angola
    - wrong: Le Gabon
  explanation: >-
    L'Algérie a combattu la France, et l'Angola le Portugal. Le Sénégal et le Gabon ont négocié leur indépendance en 1960.
- id: cause-interne
  prompt: Laquelle de ces causes de la décolonisation est interne à l'Afrique ?
  options:
    - right: L'action des militants du RDA
    - wrong: La conférence de Bandung
    - wrong: La pression de l'URSS
    - wrong: La Charte de l'ONU
  explanation: >-
    Le RDA a été fondé à Bamako par des Africains. La conférence de Bandung, tenue en Asie, a apporté un soutien venu de l'extérieur.
- id: guerre-du-biafra
  prompt: De quel pays le Biafra a-t-il tenté de se séparer en 1967 ?
  options:
    - wrong: Du Congo
    - right: Du Nigeria
    - wrong: Du Cameroun
    - wrong: Du Rwanda
  explanation: >-
    Le Biafra se situait dans le sud-est du Nigeria, une région pétrolière. Dans l'ancien Congo belge, c'est le Katanga qui a fait sécession, en 1960.
