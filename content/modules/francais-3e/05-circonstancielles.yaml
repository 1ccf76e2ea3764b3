- id: fleuve-en-crue
  prompt: >-
    « Le fleuve a tellement monté que le bac ne circule plus. » Qu'exprime la subordonnée ?
  options:
    - wrong: La cause
    - wrong: La comparaison
    - right: La conséquence
    - wrong: La condition
  explanation: >-
    L'arrêt du bac est le résultat de la crue : « tellement… que » introduit une conséquence. La cause se trouve dans la principale.
- id: mode-apres-pour-que
  prompt: >-
    Complète : « Je te prête mon vélo pour que tu ___ à l'heure. »
  options:
    - right: sois
    - wrong: es
    - wrong: seras
    - wrong: serais
  explanation: >-
    « Pour que » exprime un but et demande le subjonctif, « que tu sois », même lorsque l'action se situe dans l'avenir.
- id: hypothese-terrain
  prompt: >-
    Complète : « Si nous ___ un terrain, nous cultiverions du manioc. »
  options:
    - wrong: aurions
    - wrong: aurons
    - wrong: ayons
    - right: avions
  explanation: >-
    Avec une principale au conditionnel présent, le « si » de condition est suivi de l'imparfait. Le conditionnel reste dans la principale.
- id: conjonctions-et-mode
  prompt: Quelles conjonctions sont suivies du subjonctif ?
  options:
    - right: bien que
    - wrong: parce que
    - right: avant que
    - wrong: si bien que
  explanation: >-
    On dit « bien qu'il pleuve » et « avant qu'il pleuve ». Malgré la ressemblance, « si bien que » exprime une conséquence et prend l'indicatif, comme « parce que ».
- id: meme-sens-que-car
  prompt: Quelle phrase a le même sens que « Ali rentre, car la nuit tombe » ?
  options:
    - wrong: Ali rentre bien que la nuit tombe.
    - right: Ali rentre parce que la nuit tombe.
    - wrong: Ali rentre avant que la nuit tombe.
    - wrong: Ali rentre, si bien que la nuit tombe.
  explanation: >-
    « Car » et « parce que » introduisent la cause. Avec « si bien que », la nuit tomberait à cause du retour d'Ali.
