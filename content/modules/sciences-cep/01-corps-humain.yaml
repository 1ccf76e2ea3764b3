- id: passage-nutriments
  prompt: Où la plupart des nutriments passent-ils dans le sang ?
  options:
    - wrong: Dans l'estomac
    - wrong: Dans le gros intestin
    - right: Dans l'intestin grêle
    - wrong: Dans l'œsophage
  explanation: >-
    Les nutriments traversent la paroi de l'intestin grêle. L'estomac, placé avant, sert surtout à brasser et à
    transformer les aliments.

- id: role-coeur
  prompt: Quel est le rôle du cœur ?
  options:
    - right: Faire circuler le sang
    - wrong: Nettoyer le sang
    - wrong: Aspirer l'air
    - wrong: Fabriquer le sang
  explanation: >-
    Le cœur est une pompe : à chaque battement, il pousse le sang dans les artères. Il ne le fabrique pas.

- id: conduit-air
  prompt: Par quel conduit l'air descend-il vers les poumons ?
  options:
    - wrong: Une artère
    - wrong: L'œsophage
    - wrong: Une veine
    - right: La trachée
  explanation: La trachée conduit l'air. L'œsophage, situé juste derrière elle, conduit les aliments.

- id: debut-digestion
  prompt: Où commence la digestion ?
  options:
    - wrong: Dans l'intestin
    - right: Dans la bouche
    - wrong: Dans le foie
    - wrong: Dans l'estomac
  explanation: >-
    Les dents broient les aliments et la salive commence à les transformer, bien avant leur arrivée dans l'estomac.

- id: aliments-batisseurs
  prompt: Quels aliments sont surtout des aliments bâtisseurs ?
  options:
    - right: Le poisson
    - wrong: Le manioc
    - right: L'œuf
    - wrong: Le sucre
  explanation: >-
    L'œuf et le poisson aident à construire les muscles. Le manioc et le sucre apportent surtout de l'énergie.
