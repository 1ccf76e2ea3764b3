- id: giving-age
  prompt: How do you say "I am twenty" in French?
  options:
    - wrong: Je suis vingt ans.
    - wrong: Je suis vingt.
    - right: J'ai vingt ans.
    - wrong: Je ai vingt ans.
  explanation: >-
    Age takes *avoir* (to have), and *je* loses its e before *ai*. Using *je suis* copies the English pattern.
- id: which-you
  prompt: Who would you address as *vous* in French?
  options:
    - right: An official you have just met
    - wrong: Your six-year-old brother
    - right: Two close friends together
    - wrong: Your best friend from primary school
  explanation: >-
    *Vous* is both the polite form and the plural, so even close friends are *vous* when you speak to them together. One friend or child is *tu*.
- id: we-are-from
  prompt: >-
    Complete the French for "We are from Lagos": *Nous ___ de Lagos.*
  options:
    - wrong: êtes
    - right: sommes
    - wrong: avons
    - wrong: sont
  explanation: >-
    With *nous*, the verb *être* becomes *sommes*. *Nous avons* means "we have".
- id: evening-greeting
  prompt: You walk into a hotel in Douala at 8 p.m. How do you greet the woman at the desk?
  options:
    - right: Bonsoir, madame.
    - wrong: Au revoir, madame.
    - wrong: Bonsoir, monsieur.
    - wrong: Merci, madame.
  explanation: >-
    *Bonsoir* is the evening greeting, and *madame* addresses a woman. Keep *au revoir* for when you leave.
- id: understanding-a-question
  prompt: Someone asks you *Comment vous appelez-vous ?* Which reply fits?
  options:
    - wrong: Ça va très bien, merci.
    - wrong: Je suis de Freetown.
    - wrong: J'ai vingt ans.
    - right: Je m'appelle Grace.
  explanation: >-
    The question literally asks "How do you call yourself?", so it wants your name. It starts with "how", but it is not about how you feel.
