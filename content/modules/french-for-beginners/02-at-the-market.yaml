- id: hearing-a-price
  prompt: A seller asks for *deux mille cinq cents francs*. How much is that?
  options:
    - wrong: 250 francs
    - wrong: 2,105 francs
    - wrong: 5,200 francs
    - right: 2,500 francs
  explanation: >-
    *Deux mille* is 2,000 and *cinq cents* is 500. Order matters: *cent cinq* would be 105.
- id: the-tomato
  prompt: In French, "a tomato" is *une tomate*. How do you say "the tomato"?
  options:
    - right: la tomate
    - wrong: le tomate
    - wrong: l'tomate
    - wrong: les tomate
  explanation: >-
    *Une* shows that the noun is feminine, so "the" is *la*. *Le* goes with nouns that take *un*.
- id: matching-articles
  prompt: Which of these are correct French?
  options:
    - wrong: la orange
    - right: l'ananas
    - right: des sacs
    - wrong: les mangue
  explanation: >-
    *Le* and *la* shorten before a vowel, as in *l'ananas* and *l'orange*. Plurals need their written s, as in *des sacs* and *les mangues*.
- id: asking-the-price
  prompt: You want to know what a bag costs. What do you say in French?
  options:
    - wrong: C'est comment ?
    - right: C'est combien ?
    - wrong: C'est trop cher ?
    - wrong: C'est un sac ?
  explanation: >-
    *Combien* means "how much". *Comment* looks similar but means "how", so it asks what the bag is like.
- id: hearing-the-plural
  prompt: When spoken aloud, what makes *les bananes* sound different from *la banane*?
  options:
    - wrong: Only the end of the noun
    - wrong: Both the article and the noun
    - right: Only the article in front
  explanation: >-
    The plural s of *bananes* is written but silent. You hear the plural because *la* changes to *les*.
