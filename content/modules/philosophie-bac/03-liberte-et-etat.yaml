- id: but-hobbes
  prompt: Selon Hobbes, que cherchent d'abord les hommes en se soumettant à un souverain ?
  options:
    - right: La sécurité
    - wrong: L'égalité
    - wrong: La vertu
    - wrong: La gloire
  explanation: >-
    Sans pouvoir commun, chacun craint une mort violente. Chez Hobbes, l'égalité existe déjà dans l'état de nature et nourrit la méfiance.
- id: definir-autonomie
  prompt: Qu'est-ce que l'autonomie pour Kant ?
  options:
    - wrong: Satisfaire tous ses désirs
    - wrong: Vivre sans demander l'aide de personne
    - wrong: Refuser toute espèce de règle
    - right: Suivre la loi de sa propre raison
  explanation: >-
    Le mot signifie « se donner sa loi ». Il ne désigne pas l'absence de règle : suivre tous ses désirs, c'est encore en dépendre.
- id: loi-injuste
  prompt: Une mesure est conforme aux lois en vigueur, mais contraire à la justice. Comment la qualifier ?
  options:
    - wrong: Légitime mais illégale
    - right: Légale mais illégitime
    - wrong: Légale et légitime
    - wrong: Illégale et illégitime
  explanation: >-
    La légalité se mesure aux textes, la légitimité à la justice. Cette distinction permet de critiquer une loi existante.
- id: traits-desobeissance
  prompt: Quels traits caractérisent la désobéissance civile ?
  options:
    - wrong: Elle vise un profit privé
    - right: Elle est publique
    - right: Elle est non violente
    - wrong: Elle rejette toute loi
  explanation: >-
    Elle conteste ouvertement et pacifiquement une loi précise au nom de la justice. Le fraudeur, lui, se cache et sert son intérêt.
- id: but-separation
  prompt: Pourquoi Montesquieu veut-il répartir les pouvoirs entre plusieurs organes ?
  options:
    - wrong: Pour décider plus vite
    - wrong: Pour supprimer l'État
    - right: Pour prévenir les abus
    - wrong: Pour renforcer le roi
  explanation: >-
    Celui qui détient un pouvoir tend à en abuser ; un autre pouvoir doit donc l'arrêter. L'État est limité, pas supprimé.
