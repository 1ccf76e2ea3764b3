- id: ville-charte
  prompt: Dans quelle ville la Charte de l'ONU a-t-elle été signée ?
  options:
    - wrong: New York
    - right: San Francisco
    - wrong: Genève
    - wrong: La Haye
  explanation: >-
    Elle est signée à San Francisco le 26 juin 1945. New York devient ensuite le siège ; Genève était celui de la Société des Nations.
- id: membres-permanents
  prompt: Quels États sont membres permanents du Conseil de sécurité ?
  options:
    - right: La Chine
    - wrong: L'Allemagne
    - wrong: L'Afrique du Sud
    - right: Le Royaume-Uni
  explanation: >-
    Les cinq sièges sont allés à des vainqueurs de 1945 : États-Unis, URSS, Chine, Royaume-Uni et France. Le poids économique actuel n'y donne pas droit.
- id: litige-frontiere
  prompt: Quel organe de l'ONU rend un jugement sur un litige de frontière entre deux États ?
  options:
    - wrong: Le Conseil économique et social
    - wrong: L'Assemblée générale des États membres
    - right: La Cour internationale de justice
    - wrong: Le Conseil de sécurité
  explanation: >-
    La Cour de La Haye est l'organe judiciaire : elle a jugé l'affaire de Bakassi. Le Conseil de sécurité est un organe politique.
- id: institution-education
  prompt: Quelle institution s'occupe de l'éducation, de la science et de la culture ?
  options:
    - right: L'UNESCO
    - wrong: L'UNICEF
    - wrong: La FAO
    - wrong: L'OMS
  explanation: >-
    Ces trois domaines sont ceux de l'UNESCO. L'UNICEF, au nom voisin, est le fonds consacré à l'enfance.
- id: limite-action
  prompt: Quelle difficulté limite réellement l'action de l'ONU pour la paix ?
  options:
    - wrong: Tous ses membres ont un veto
    - wrong: Sa Charte interdit les sanctions
    - wrong: Les petits États en sont exclus
    - right: Elle n'a pas d'armée propre
  explanation: >-
    Les casques bleus sont fournis par les États. Le veto est une autre limite, mais seuls les cinq membres permanents le détiennent.
