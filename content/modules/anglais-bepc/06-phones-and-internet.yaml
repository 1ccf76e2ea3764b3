- id: condition-realisable
  prompt: >-
    Complète : *If the battery ___ flat tomorrow, I will use your phone.*
  options:
    - wrong: will be
    - wrong: would be
    - right: is
    - wrong: are
  explanation: >-
    Après le *if* de condition, on emploie le présent, même pour parler de demain. *Will* reste dans l'autre proposition.
- id: condition-imaginaire
  prompt: >-
    Complète : *If I had more money, I ___ a computer.*
  options:
    - right: would buy
    - wrong: will buy
    - wrong: would bought
    - wrong: am buying
  explanation: >-
    *If I had* présente une situation imaginaire. La suite se construit avec *would* et la base verbale. *Will* irait avec *if I have*.
- id: parler-de-avenir
  prompt: Quelles phrases parlent correctement de l'avenir ?
  options:
    - right: She is going to send an email.
    - right: She will send an email.
    - wrong: She will to send an email.
    - wrong: She is going to sending an email.
  explanation: >-
    *Will* et *be going to* sont suivis directement de la base verbale *send*. N'ajoute ni *to* après *will*, ni -ing au verbe.
- id: mot-secret
  prompt: >-
    Complète : *Keep your ___ secret, or someone may open your account.*
  options:
    - wrong: keyboard
    - wrong: screen
    - wrong: charger
    - right: password
  explanation: >-
    Le mot de passe, *password*, protège ton compte. *Keyboard* contient le mot *key*, mais désigne le clavier.
- id: sens-de-unless
  prompt: Quelle phrase a le même sens que *I won't call unless I have news* ?
  options:
    - wrong: I will call even without news.
    - right: I will call only if I have some news.
    - wrong: I won't call if I have any news.
    - wrong: I won't call because I have news.
  explanation: >-
    *Unless* signifie « sauf si » : je n'appellerai pas, sauf si j'ai des nouvelles. Le remplacer simplement par *if* renverse le sens.
