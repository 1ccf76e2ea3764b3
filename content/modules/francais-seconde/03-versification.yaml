- id: mesurer-un-vers
  prompt: Selon les règles classiques, combien de syllabes compte le vers « La lune veille sur la plaine » ?
  options:
    - wrong: 6
    - wrong: 7
    - right: 8
    - wrong: 9
  explanation: >-
    La-lu-ne-vei-lle-sur-la-plaine : c'est un octosyllabe. Les e de « lune » et de « veille » comptent devant une consonne ; celui de « plaine », en fin de vers, ne compte pas.
- id: disposition-des-rimes
  prompt: Les vers d'un quatrain se terminent, dans l'ordre, par « matin », « savane », « caravane » et « lointain ». Comment sont les rimes ?
  options:
    - wrong: croisées
    - right: embrassées
    - wrong: plates
  explanation: >-
    La rime de « matin » et « lointain » entoure l'autre, selon le schéma ABBA. Des rimes croisées alterneraient : ABAB.
- id: e-qui-compte
  prompt: Dans le vers « La brise douce et tiède caresse la rive », quels mots ont un e final qui compte pour une syllabe ?
  options:
    - right: brise
    - wrong: douce
    - right: caresse
    - wrong: rive
  explanation: >-
    « Brise » et « caresse » sont suivis d'une consonne. Le e de « douce » s'efface devant « et », et celui de « rive » est en fin de vers.
- id: son-repete
  prompt: Dans « Le vent vif vient vers la ville », comment s'appelle la répétition du son v ?
  options:
    - right: une allitération
    - wrong: une assonance
    - wrong: un enjambement
    - wrong: une rime suffisante
  explanation: >-
    Le son répété est une consonne : c'est une allitération, qui évoque ici le souffle du vent. L'assonance répète un son voyelle.
- id: forme-du-sonnet
  prompt: De quoi se compose un sonnet français classique ?
  options:
    - wrong: de trois quatrains et un tercet
    - wrong: d'un quatrain et trois tercets
    - wrong: de quatre quatrains de même mesure
    - right: de deux quatrains et deux tercets
  explanation: >-
    Le sonnet compte quatorze vers : deux strophes de quatre vers, suivies de deux strophes de trois vers.
