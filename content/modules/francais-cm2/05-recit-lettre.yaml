- id: debut-recit
  prompt: Quelle phrase convient le mieux pour commencer un récit ?
  options:
    - wrong: Ensuite, il traversa la rivière.
    - wrong: Depuis ce jour, il ferme bien l'enclos.
    - right: Un matin de mars, Sékou partit pour Kankan.
    - wrong: Enfin, il retrouva sa chèvre perdue.
  explanation: >-
    L'introduction présente le moment, le personnage et le lieu. « Ensuite », « enfin » et « depuis ce jour »
    supposent que l'histoire a déjà commencé.

- id: appel-directrice
  prompt: Tu écris à la directrice de ton école. Quelle formule d'appel choisis-tu ?
  options:
    - wrong: Ma très chère Directrice,
    - wrong: Salut Madame,
    - wrong: Respectueusement,
    - right: Madame la Directrice,
  explanation: >-
    On appelle une responsable par son titre, sans familiarité. « Respectueusement » est poli, mais se place à la fin
    de la lettre.

- id: lettre-rose
  prompt: Rose écrit à son grand-père pour lui parler de son amie Inès. Qui est le destinataire ?
  options:
    - right: Le grand-père
    - wrong: Son amie Inès
    - wrong: Rose elle-même
  explanation: >-
    Le destinataire reçoit la lettre : c'est le grand-père. Rose, qui l'envoie, est l'expéditrice.

- id: verbe-precis
  prompt: >-
    « Les ouvriers font un trou. » Quel verbe précis remplace « font » ?
  options:
    - right: creusent
    - wrong: bâtissent
    - wrong: fabriquent
    - wrong: dressent
  explanation: On creuse un trou en retirant de la terre. On bâtit une maison et on fabrique un objet.

- id: mots-ordre
  prompt: Quels mots servent à marquer l'ordre des actions dans un récit ?
  options:
    - right: d'abord
    - wrong: beaucoup
    - right: enfin
    - right: ensuite
    - wrong: dehors
  explanation: >-
    D'abord, ensuite et enfin rangent les actions dans le temps. « Beaucoup » indique une quantité et « dehors » un
    lieu.
