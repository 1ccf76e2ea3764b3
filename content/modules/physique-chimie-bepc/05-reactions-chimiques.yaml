- id: volumes-electrolyse
  prompt: Une électrolyse de l'eau produit 12 mL de dioxygène. Quel volume de dihydrogène produit-elle ?
  options:
    - wrong: 6 mL
    - wrong: 12 mL
    - right: 24 mL
    - wrong: 36 mL
  explanation: >-
    Il se forme deux fois plus de dihydrogène que de dioxygène : 2 × 12 = 24 mL. Le volume total des deux gaz est 36 mL.
- id: formules-alcanes
  prompt: Quelles formules sont celles d'alcanes ?
  options:
    - right: $\mathrm{C_2H_6}$
    - wrong: $\mathrm{C_2H_4}$
    - wrong: $\mathrm{C_2H_6O}$
    - right: $\mathrm{C_4H_{10}}$
  explanation: >-
    Un alcane ne contient que du carbone et de l'hydrogène. Double le nombre de carbones et ajoute 2 : il faut 6 hydrogènes pour 2 carbones, et 10 pour 4.
- id: equilibrer-propane
  prompt: En brûlant, une molécule $\mathrm{C_3H_8}$ donne $\mathrm{3\,CO_2}$ et $\mathrm{4\,H_2O}$. Combien de molécules $\mathrm{O_2}$ consomme-t-elle ?
  options:
    - wrong: 10
    - right: 5
    - wrong: 7
    - wrong: 3
  explanation: >-
    Les produits contiennent 6 + 4 = 10 atomes d'oxygène. Chaque molécule de dioxygène en apporte deux : il en faut 5.
- id: test-eau-de-chaux
  prompt: Quel gaz trouble l'eau de chaux ?
  options:
    - right: Le dioxyde de carbone
    - wrong: Le monoxyde de carbone
    - wrong: Le dihydrogène
    - wrong: Le dioxygène
  explanation: >-
    Le dioxyde de carbone forme un dépôt blanc avec l'eau de chaux. Le monoxyde de carbone, malgré son nom voisin, ne la trouble pas.
- id: trouver-le-reducteur
  prompt: L'aluminium réagit avec l'oxyde de fer pour donner du fer et de l'oxyde d'aluminium. Quel est le réducteur de cette réaction ?
  options:
    - wrong: L'oxyde de fer
    - wrong: Le fer
    - wrong: L'oxyde d'aluminium
    - right: L'aluminium
  explanation: >-
    Le réducteur est le réactif qui prend l'oxygène : l'aluminium. L'oxyde de fer perd son oxygène ; il est réduit, et c'est donc l'oxydant.
