- id: envoi-casques-bleus
  prompt: Quel organe de l'ONU a la responsabilité principale du maintien de la paix ?
  options:
    - wrong: L'Assemblée générale
    - right: Le Conseil de sécurité
    - wrong: La Cour internationale de justice
    - wrong: Le Conseil économique et social
  explanation: >-
    Le Conseil de sécurité vote les sanctions et les opérations de paix. L'Assemblée générale débat et adopte surtout des recommandations.
- id: membres-permanents
  prompt: Quels États ont un droit de veto au Conseil de sécurité de l'ONU ?
  options:
    - right: La Chine
    - wrong: L'Allemagne
    - wrong: Le Japon
    - right: La Russie
    - right: La France
  explanation: >-
    Les cinq membres permanents sont issus des vainqueurs de 1945 : Chine, Russie, France, États-Unis et Royaume-Uni. L'Allemagne et le Japon étaient les vaincus.
- id: siege-union-africaine
  prompt: Où se trouve le siège de l'Union africaine ?
  options:
    - wrong: À Durban
    - wrong: À Abuja
    - wrong: À Ouagadougou
    - right: À Addis-Abeba
  explanation: >-
    Elle siège dans la capitale de l'Éthiopie, comme l'OUA avant elle. Durban est la ville où elle a été lancée en 2002.
- id: organisme-agriculture
  prompt: Quel organisme des Nations unies s'occupe de l'agriculture et de l'alimentation ?
  options:
    - wrong: L'OMS
    - wrong: Le HCR
    - right: La FAO
    - wrong: L'UNESCO
  explanation: >-
    La FAO lutte contre la faim. L'OMS s'occupe de la santé, le HCR des réfugiés et l'UNESCO de l'éducation et de la culture.
- id: naissance-oua
  prompt: En quelle année l'Organisation de l'unité africaine a-t-elle été fondée ?
  options:
    - right: En 1963
    - wrong: En 1945
    - wrong: En 1960
    - wrong: En 2002
  explanation: >-
    L'OUA naît le 25 mai 1963, peu après la grande vague des indépendances. En 2002, elle laisse la place à l'Union africaine.
