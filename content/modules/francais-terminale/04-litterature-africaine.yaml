- id: fondateurs-negritude
  prompt: Quels écrivains comptent parmi les fondateurs de la négritude ?
  options:
    - wrong: Ahmadou Kourouma
    - right: Aimé Césaire
    - right: Léon-Gontran Damas
    - wrong: Ferdinand Oyono
  explanation: >-
    Césaire et Damas lancent le mouvement avec Senghor dans les années 1930. Oyono et Kourouma sont des romanciers de la génération suivante.
- id: roman-desillusion
  prompt: Quel roman illustre la déception devant les nouveaux pouvoirs africains, à travers le prince Fama ?
  options:
    - right: Les Soleils des indépendances
    - wrong: Les Bouts de bois de Dieu
    - wrong: L'Aventure ambiguë
    - wrong: Une vie de boy
  explanation: >-
    Kourouma y montre un prince déchu sous le parti unique. Les trois autres romans se déroulent à l'époque coloniale.
- id: forme-mariama-ba
  prompt: Chez Mariama Bâ, Ramatoulaye raconte sa vie en écrivant à Aïssatou. Comment qualifie-t-on un tel roman ?
  options:
    - wrong: Épique
    - wrong: Picaresque
    - right: Épistolaire
    - wrong: Historique
  explanation: >-
    Un roman épistolaire prend la forme d'une ou de plusieurs lettres. « Épique » qualifie le récit d'exploits héroïques.
- id: conflit-samba-diallo
  prompt: Quel conflit vit Samba Diallo dans *L'Aventure ambiguë* ?
  options:
    - wrong: Entre grévistes et patrons du rail
    - right: Entre sa foi et l'école occidentale
    - wrong: Entre deux épouses d'un même foyer
    - wrong: Entre son rang et le parti unique
  explanation: >-
    Formé à l'école coranique puis en France, il ne parvient pas à unir ses deux héritages. La grève du rail est le sujet de Sembène.
- id: sens-engagement
  prompt: Qu'appelle-t-on un écrivain engagé ?
  options:
    - wrong: Un auteur lié à un éditeur
    - wrong: Un auteur qui raconte sa propre vie
    - wrong: Un auteur qui ne vise que le beau
    - right: Un auteur qui défend une cause
  explanation: >-
    L'écrivain engagé prend position dans les luttes de son temps. Ne viser que la beauté correspond à la doctrine de l'art pour l'art.
