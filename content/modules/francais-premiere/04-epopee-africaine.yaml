- id: empire-de-soundjata
  prompt: De quel empire l'épopée de Soundjata raconte-t-elle la fondation ?
  options:
    - right: l'empire du Mali
    - wrong: l'empire du Ghana
    - wrong: l'empire songhaï
    - wrong: l'empire du Kanem
  explanation: >-
    Après sa victoire de Kirina, au XIIIe siècle, Soundjata fonde l'empire du Mali. Celui du Ghana est plus ancien, et l'apogée du Songhaï plus tardif.
- id: marques-d-oralite
  prompt: Dans une épopée mise par écrit, quels éléments rappellent qu'elle était dite en public ?
  options:
    - wrong: le découpage en chapitres
    - right: les appels à l'auditoire
    - wrong: les notes de bas de page
    - right: le retour d'un refrain
    - right: les chants de louange
  explanation: >-
    Les appels, les refrains et les chants entretiennent le contact avec ceux qui écoutent. Chapitres et notes sont ajoutés lors du passage au livre.
- id: recit-des-origines
  prompt: Un récit sacré explique comment le ciel s'est séparé de la terre. À quel genre appartient-il ?
  options:
    - wrong: à l'épopée
    - wrong: à la fable
    - right: au mythe
    - wrong: au proverbe
  explanation: >-
    Le mythe raconte l'origine du monde ou d'une coutume. L'épopée contient aussi du merveilleux, mais elle est centrée sur les exploits d'un héros.
- id: version-de-1960
  prompt: Qui a publié en 1960 *Soundjata ou l'épopée mandingue* ?
  options:
    - wrong: Amadou Hampâté Bâ
    - wrong: Léopold Sédar Senghor
    - wrong: Bernard Binlin Dadié
    - right: Djibril Tamsir Niane
  explanation: >-
    Cet historien guinéen a écrit son livre d'après le récit d'un griot. Hampâté Bâ a lui aussi recueilli des traditions orales, surtout peules.
- id: histoire-et-epopee
  prompt: Quel rapport l'épopée de Soundjata entretient-elle avec l'histoire ?
  options:
    - wrong: Elle rapporte les faits sans les modifier.
    - right: Elle amplifie des événements réels.
    - wrong: Elle invente un héros qui n'a pas existé.
  explanation: >-
    Elle part d'un souverain qui a existé, puis le grandit par les prophéties et les prodiges. L'historien doit donc la confronter à d'autres sources.
