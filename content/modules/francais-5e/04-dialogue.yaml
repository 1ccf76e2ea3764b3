- id: ecrire-une-incise
  prompt: >-
    Complète : « Où vas-tu ? » ___.
  options:
    - wrong: demanda-il
    - wrong: il demanda
    - right: demanda-t-il
    - wrong: demanda-t'il
  explanation: >-
    Dans l'incise, le sujet suit le verbe. Entre les deux voyelles, on ajoute un t entouré de traits d'union, sans apostrophe.
- id: role-du-tiret
  prompt: Dans un dialogue, qu'indique un tiret en début de ligne ?
  options:
    - right: Un autre personnage prend la parole.
    - wrong: Le narrateur reprend son récit.
    - wrong: Le personnage élève la voix.
    - wrong: Le dialogue est terminé.
  explanation: >-
    Le tiret ouvre une nouvelle réplique. La fin du dialogue, elle, est marquée par le guillemet fermant.
- id: parler-bas
  prompt: Quels verbes montrent qu'un personnage parle à voix basse ?
  options:
    - right: murmurer
    - wrong: s'exclamer
    - wrong: vociférer
    - right: chuchoter
  explanation: >-
    On murmure ou on chuchote pour ne pas être entendu de loin. S'exclamer marque une émotion vive, et vociférer signifie crier avec colère.
- id: paroles-directes
  prompt: Quelle phrase rapporte des paroles au discours direct ?
  options:
    - wrong: Fatou avoua qu'elle avait peur.
    - wrong: Fatou parla longtemps de sa peur.
    - wrong: Fatou demanda si j'avais peur.
    - right: « J'ai peur », avoua Fatou.
  explanation: >-
    On lit les mots exacts de Fatou, entre guillemets et à la première personne. Avec « avoua qu'elle… », c'est le narrateur qui les reformule.
- id: verbe-qui-convient
  prompt: >-
    Quel verbe convient le mieux ? « Pitié, laisse-moi partir ! » ___ le lièvre.
  options:
    - wrong: questionna
    - right: supplia
    - wrong: approuva
    - wrong: raconta
  explanation: >-
    Le mot « pitié » montre que le lièvre fait une prière pressante : il supplie. Il ne pose pas de question et ne donne pas son accord.
