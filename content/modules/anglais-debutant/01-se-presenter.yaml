- id: dire-son-age
  prompt: Comment dit-on « J'ai dix ans » en anglais ?
  options:
    - wrong: I have ten years.
    - right: I am ten years old.
    - wrong: I have ten years old.
    - wrong: I is ten years old.
  explanation: >-
    L'âge se dit avec le verbe *be*, qui devient *am* après *I*. Employer *have*, c'est copier le français.
- id: deux-amis
  prompt: >-
    Complète : *Awa and Sékou ___ from Guinea.*
  options:
    - wrong: is
    - wrong: am
    - wrong: be
    - right: are
  explanation: >-
    Awa et Sékou sont deux : on peut les remplacer par *they*, suivi de *are*. *Is* conviendrait pour Awa seule.
- id: arriver-le-soir
  prompt: Tu arrives chez des amis à 20 heures. Que peux-tu dire pour les saluer en entrant ?
  options:
    - right: Good evening
    - wrong: Good night
    - right: Hello
    - wrong: Good afternoon
  explanation: >-
    *Good evening* veut dire « bonsoir » et *hello* convient à toute heure. *Good night* sert à prendre congé, pas à saluer en arrivant.
- id: repondre-a-where
  prompt: >-
    Quelle phrase répond à la question *Where are you from?*
  options:
    - wrong: I am fine, thank you.
    - wrong: I am twenty.
    - right: I am from Benin.
    - wrong: My name is Bio.
  explanation: >-
    *Where* signifie « où » et *from* indique l'origine : on te demande d'où tu viens. *I am fine* répond à *How are you?*
- id: question-avec-be
  prompt: Comment dit-on « Est-elle fatiguée ? » en anglais ?
  options:
    - right: Is she tired?
    - wrong: Is he tired?
    - wrong: Are she tired?
    - wrong: Is tired she?
  explanation: >-
    Le verbe *is* vient en premier, puis le sujet *she*, puis l'adjectif. *He* désigne un homme ou un garçon.
