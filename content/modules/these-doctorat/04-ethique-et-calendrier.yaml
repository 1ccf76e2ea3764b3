- id: accord-directeur
  prompt: Le directeur d'une usine autorise vos entretiens avec les ouvriers. Que faut-il encore obtenir avant d'interroger l'un d'eux ?
  options:
    - wrong: L'accord de la majorité de l'atelier
    - wrong: Une consigne écrite de son supérieur
    - right: Son accord personnel, libre et informé
    - wrong: Son engagement à répondre jusqu'au bout
  explanation: >-
    Une autorisation d'accès ne vaut pas consentement. L'ouvrier décide pour lui-même, sans pression de sa hiérarchie, et peut s'arrêter à tout moment.
- id: noms-codes
  prompt: Vous remplacez les noms par des numéros et gardez la table de correspondance sous clé. Comment qualifier ces données ?
  options:
    - wrong: Elles sont anonymisées
    - right: Elles sont pseudonymisées
    - wrong: Elles sont agrégées
    - wrong: Elles sont librement diffusables
  explanation: >-
    La table permet encore d'identifier les personnes. Des données ne sont anonymes que si cette identification n'est plus raisonnablement possible.
- id: reconnaitre-jalons
  prompt: Quels énoncés sont de véritables jalons de thèse ?
  options:
    - wrong: Approfondir les lectures cette année
    - right: Déposer le protocole le 15 janvier
    - right: Remettre le chapitre 2 le 30 juin
    - wrong: Avancer l'analyse dès que possible
  explanation: >-
    Un jalon associe un résultat constatable et une date. « Approfondir » ou « avancer » ne permettent pas de dire si l'étape est franchie.
- id: moment-comite
  prompt: Votre enquête auprès de patients exige l'avis d'un comité d'éthique. Quand devez-vous l'avoir obtenu, au plus tard ?
  options:
    - right: Avant de recruter les premiers participants
    - wrong: Avant d'analyser les données réunies
    - wrong: Avant de soumettre le premier article
    - wrong: Avant de déposer le manuscrit final
  explanation: >-
    L'avis sert à protéger les personnes avant qu'elles soient exposées. Demandé après la collecte, il ne peut plus prévenir aucun tort.
- id: sauvegarde-terrain
  prompt: Vos entretiens sont sur un ordinateur chiffré. Quelle sauvegarde vous protège de leur perte si l'on vole le sac qui le contient ?
  options:
    - wrong: Un second dossier sur le même disque
    - wrong: Une clé USB chiffrée rangée dans ce sac
    - wrong: Un mot de passe plus long sur la session
    - right: Une copie chiffrée restée au laboratoire
  explanation: >-
    Seule une copie conservée ailleurs survit au vol du sac. Le chiffrement protège la confidentialité, mais ne permet pas de récupérer des fichiers perdus.
