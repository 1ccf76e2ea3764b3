- id: mot-en-contexte
  prompt: Que signifie *drought* dans « No rain fell for months, and the drought killed the crops » ?
  options:
    - wrong: Inondation
    - wrong: Épidémie
    - wrong: Tempête
    - right: Sécheresse
  explanation: >-
    L'indice est *no rain fell for months* : il n'a pas plu pendant des mois. Une inondation détruirait aussi les cultures, mais contredit cet indice.
- id: liaison-pluie
  prompt: Complète la phrase « ___ the heavy rain, the match continued. »
  options:
    - wrong: Although
    - right: Despite
    - wrong: However
    - wrong: Therefore
  explanation: >-
    Devant un groupe nominal, on emploie *despite*. *Although* demanderait un sujet et un verbe : *although it was raining*.
- id: ajouter-argument
  prompt: Quels mots de liaison anglais servent à ajouter un argument dans le même sens ?
  options:
    - right: Moreover
    - wrong: However
    - wrong: Although
    - right: Besides
  explanation: >-
    *Moreover* et *besides* signifient « de plus ». *However* et *although* introduisent une opposition.
- id: faux-ami
  prompt: Que signifie « Actually, he is a nurse » ?
  options:
    - wrong: Actuellement, il est infirmier.
    - wrong: Désormais, il est infirmier.
    - right: En fait, il est infirmier.
    - wrong: Par chance, il est infirmier.
  explanation: >-
    *Actually* rectifie une idée : « en fait ». « Actuellement » se dit *currently*.
- id: fin-de-lettre
  prompt: Quelle formule termine une lettre de candidature commencée par « Dear Sir or Madam » ?
  options:
    - right: Yours faithfully
    - wrong: With all my love
    - wrong: See you very soon
    - wrong: Your dear friend
  explanation: >-
    *Yours faithfully* convient à un destinataire dont on ignore le nom. Les autres formules s'adressent à des proches.
