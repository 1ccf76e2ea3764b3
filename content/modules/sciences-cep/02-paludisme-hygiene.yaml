- id: insecte-paludisme
  prompt: Quel insecte transmet le paludisme ?
  options:
    - wrong: La mouche domestique
    - right: L'anophèle femelle
    - wrong: La mouche tsé-tsé
    - wrong: L'anophèle mâle
  explanation: >-
    Seule la femelle de l'anophèle pique pour prendre du sang. La mouche tsé-tsé transmet la maladie du sommeil.

- id: fievre-soeur
  prompt: Ta petite sœur a de la fièvre et des frissons. Que doit faire ta famille ?
  options:
    - wrong: Attendre quelques jours à la maison
    - right: L'emmener vite au centre de santé
    - wrong: Acheter des comprimés dans la rue
  explanation: >-
    Au centre de santé, un test permet de choisir le bon traitement. Attendre est dangereux : le paludisme peut
    s'aggraver très vite.

- id: transmission-cholera
  prompt: Comment peut-on attraper le choléra ?
  options:
    - wrong: En respirant de la poussière
    - wrong: En restant au soleil
    - wrong: En étant piqué par un moustique
    - right: En buvant une eau souillée
  explanation: >-
    Le microbe du choléra entre par la bouche, avec l'eau ou les aliments souillés. Les moustiques ne le transmettent
    pas.

- id: vider-bassines
  prompt: Pourquoi supprimer les flaques aide-t-il à lutter contre le paludisme ?
  options:
    - right: Les moustiques y pondent.
    - wrong: Le parasite entre par les pieds.
    - wrong: Leur odeur donne la fièvre.
  explanation: >-
    Les larves de moustiques grandissent dans l'eau stagnante. La maladie vient de la piqûre, pas du contact avec
    cette eau.

- id: gestes-diarrhee
  prompt: Quels gestes protègent des diarrhées ?
  options:
    - right: Se laver les mains au savon
    - right: Couvrir les plats
    - wrong: Boire l'eau claire du marigot
    - wrong: Se rincer tous dans la même cuvette
  explanation: >-
    Le savon enlève les microbes et le couvercle arrête les mouches. L'eau du marigot ou d'une cuvette commune peut
    contenir beaucoup de microbes.
