- id: pluie-demain
  prompt: Complète la phrase « If it ___ tomorrow, we will stay at home. »
  options:
    - right: rains
    - wrong: will rain
    - wrong: would rain
    - wrong: had rained
  explanation: >-
    Dans une condition réalisable, *if* est suivi du présent, même pour demain. *Will* n'apparaît que dans la conséquence.
- id: examen-manque
  prompt: Complète la phrase « If she had revised, she ___ last year's exam. »
  options:
    - wrong: will have passed
    - wrong: would have pass
    - right: would have passed
    - wrong: would had passed
  explanation: >-
    On imagine un autre passé : *would have* et le participe passé. Après *would*, *have* ne se conjugue pas.
- id: sens-unless
  prompt: Que signifie « Unless you leave now » ?
  options:
    - wrong: If you leave right now
    - wrong: Because you are leaving now
    - wrong: Although you leave now
    - right: If you don't leave now
  explanation: >-
    *Unless* équivaut à *if… not*. La négation est dans le mot lui-même, même si le verbe est affirmatif.
- id: sens-wish
  prompt: Que nous apprend la phrase « I wish I had bought that phone » sur celui qui parle ?
  options:
    - wrong: Il a acheté le téléphone
    - right: Il n'a pas fait cet achat
    - right: Il exprime un regret
    - wrong: Il annonce un futur achat
  explanation: >-
    *Wish* suivi du past perfect regrette un passé. La réalité est le contraire de ce qui est souhaité : l'achat n'a pas eu lieu.
- id: conseil-medecin
  prompt: Complète le conseil « If I ___ you, I would see a doctor. »
  options:
    - wrong: am
    - right: were
    - wrong: would be
    - wrong: will be
  explanation: >-
    Je ne peux pas être toi : la situation est imaginaire, d'où *were*. *Would* reste dans la conséquence.
