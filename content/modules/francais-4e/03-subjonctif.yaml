- id: il-faut-aller
  prompt: >-
    Complète : « Il faut que tu ___ au dispensaire. »
  options:
    - right: ailles
    - wrong: vas
    - wrong: aille
    - wrong: allais
  explanation: >-
    « Il faut que » exige le subjonctif. Le verbe aller y prend le radical aill-, suivi de -es avec « tu ».
- id: qui-exige-le-subjonctif
  prompt: Quels débuts de phrase doivent être suivis du subjonctif ?
  options:
    - right: Je veux que…
    - wrong: Je constate que…
    - right: Je doute que…
    - wrong: Je sais que…
    - right: Je regrette que…
  explanation: >-
    La volonté, le doute et le sentiment entraînent le subjonctif : je veux, je doute, je regrette qu'il parte. Savoir et constater présentent un fait, à l'indicatif.
- id: avoir-au-subjonctif
  prompt: >-
    Complète : « Je crains qu'il n'y ___ plus de place dans le car. »
  options:
    - wrong: est
    - wrong: aie
    - right: ait
    - wrong: a
  explanation: >-
    « Craindre que » demande le subjonctif. Avoir fait « que j'aie », mais « qu'il ait », avec un t.
- id: choisir-la-conjonction
  prompt: >-
    Complète : « Elle vient en classe ___ sa maison soit très éloignée. »
  options:
    - wrong: parce que
    - right: bien que
    - wrong: alors que
    - wrong: même si
  explanation: >-
    « Soit » est un subjonctif, et seul « bien que » se construit ici avec ce mode. « Même si » a un sens proche, mais demande l'indicatif.
- id: voir-au-subjonctif
  prompt: >-
    Complète : « Approche pour que je te ___ mieux. »
  options:
    - wrong: vois
    - wrong: voit
    - wrong: voies
    - right: voie
  explanation: >-
    « Pour que » exige le subjonctif. Le sujet est « je », et non « te » : la terminaison est -e. « Vois » est l'indicatif.
