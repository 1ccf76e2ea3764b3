- id: demain-mais
  prompt: >-
    Complète au futur : « Demain, nous ___ le maïs. »
  options:
    - wrong: récoltions
    - wrong: récoltons
    - wrong: récolteront
    - right: récolterons
  explanation: On ajoute -ons à l'infinitif « récolter ». « Récolteront », avec un t, va avec ils ou elles.

- id: futur-aller
  prompt: Mets « je vais » au futur.
  options:
    - right: j'irai
    - wrong: j'allerai
    - wrong: j'allais
    - wrong: j'aurai
  explanation: >-
    Aller change de début au futur : j'irai. « J'allerai » n'existe pas et « j'aurai » est le verbe avoir.

- id: tu-devoir
  prompt: >-
    Complète au futur : « Tu ___ ton devoir ce soir. »
  options:
    - wrong: finissais
    - right: finiras
    - wrong: finirai
    - wrong: finira
  explanation: Avec « tu », on ajoute -as à l'infinitif « finir ». N'oublie pas le s.

- id: infinitif-sera
  prompt: >-
    « Plus tard, Léa sera pilote. » Quel est l'infinitif du verbe ?
  options:
    - wrong: savoir
    - wrong: serrer
    - wrong: avoir
    - right: être
  explanation: Au présent, on dirait « Léa est pilote ». « Sera » est donc le futur du verbe être.

- id: phrases-au-futur
  prompt: Quelles phrases sont au futur ?
  options:
    - wrong: Nous préparons le thé.
    - wrong: Il a plu.
    - right: Vous aurez un vélo.
    - right: Le car partira tôt.
  explanation: >-
    « Partira » et « aurez » sont au futur. « Préparons » est au présent : au futur, on dirait « préparerons ».
