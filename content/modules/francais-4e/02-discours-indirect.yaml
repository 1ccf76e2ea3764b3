- id: rapporter-une-promesse
  prompt: >-
    Sena promit : « Je viendrai. » Complète en respectant la concordance des temps : Sena promit qu'elle ___.
  options:
    - wrong: viendrai
    - right: viendrait
    - wrong: était venue
    - wrong: venait
  explanation: >-
    Après un verbe introducteur au passé, le futur simple devient un conditionnel présent. « Était venue » rapporterait un passé composé.
- id: rapporter-une-question
  prompt: >-
    Maman me demande : « Qu'est-ce que tu lis ? » Quelle est la bonne transformation au discours indirect ?
  options:
    - wrong: Maman me demande qu'est-ce que je lis.
    - wrong: Maman me demande ce que tu lis.
    - wrong: Maman me demande si je lis.
    - right: Maman me demande ce que je lis.
  explanation: >-
    « Qu'est-ce que » devient « ce que ». Comme la question m'est adressée, « tu » devient « je ».
- id: repere-de-temps
  prompt: Dans un récit au passé, que devient « hier » au discours indirect ?
  options:
    - right: la veille
    - wrong: le lendemain
    - wrong: ce jour-là
    - wrong: avant-hier
  explanation: >-
    « La veille » désigne le jour qui précède celui où le personnage a parlé. « Le lendemain » remplace « demain ».
- id: reconnaitre-indirect
  prompt: Quelles phrases sont au discours indirect ?
  options:
    - right: Le chauffeur dit qu'il est prêt.
    - wrong: « Montez vite ! » crie le chauffeur.
    - right: Il demande si le car est plein.
    - wrong: Le car, dit-il, est déjà plein.
  explanation: >-
    Les paroles rapportées indirectement sont introduites par « que » ou « si ». L'incise « dit-il » accompagne des paroles directes, même sans guillemets.
- id: retrouver-les-paroles
  prompt: >-
    « Abdou expliqua qu'il avait perdu sa clé. » Quelles paroles Abdou a-t-il pu prononcer ?
  options:
    - wrong: « Je perdrai ma clé. »
    - wrong: « Je perds ma clé. »
    - right: « J'ai perdu ma clé. »
    - wrong: « Je perdrais ma clé. »
  explanation: >-
    Le plus-que-parfait « avait perdu » rapporte un passé composé. Le présent aurait donné « qu'il perdait », et le futur « qu'il perdrait ».
