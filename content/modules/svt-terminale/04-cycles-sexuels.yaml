- id: declencheur-ovulation
  prompt: Le pic de quelle hormone déclenche directement l'ovulation ?
  options:
    - wrong: La progestérone
    - right: La LH
    - wrong: L'hCG
    - wrong: La prolactine
  explanation: >-
    Le pic de LH fait se rompre le follicule mûr. La progestérone ne culmine qu'ensuite, quand le corps jaune est formé.
- id: cycle-de-34-jours
  prompt: Un cycle a duré 34 jours. Vers quel jour l'ovulation a-t-elle probablement eu lieu ?
  options:
    - wrong: Le 14e
    - wrong: Le 17e
    - right: Le 20e
    - wrong: Le 28e
  explanation: >-
    La phase lutéale dure environ 14 jours : 34 − 14 = 20. Prendre le milieu du cycle ne convient que pour un cycle de 28 jours.
- id: hormones-hypophyse
  prompt: Quelles hormones sont sécrétées par l'hypophyse ?
  options:
    - right: La FSH
    - wrong: La GnRH
    - wrong: La progestérone
    - right: La LH
  explanation: >-
    L'hypophyse sécrète la FSH et la LH. La GnRH vient de l'hypothalamus et la progestérone du corps jaune.
- id: cause-des-regles
  prompt: Qu'est-ce qui déclenche les règles ?
  options:
    - right: La chute des hormones ovariennes
    - wrong: La hausse du taux de progestérone
    - wrong: La rupture du follicule mûr
    - wrong: La formation du corps jaune
  explanation: >-
    Quand le corps jaune régresse, progestérone et œstrogènes chutent, et la couche superficielle de l'endomètre se détache. Un taux élevé de progestérone la maintient.
- id: ablation-ovaires
  prompt: On retire les ovaires d'une souris adulte. Comment évolue son taux de LH ?
  options:
    - wrong: Il s'annule, faute de follicules
    - wrong: Il reste cyclique, comme avant
    - wrong: Il baisse, faute de stimulation
    - right: Il monte, faute de freinage
  explanation: >-
    Sans hormones ovariennes, le rétrocontrôle négatif disparaît. La LH ne s'annule pas, puisqu'elle vient de l'hypophyse et non de l'ovaire.
