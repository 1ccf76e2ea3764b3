- id: produit-complexes
  prompt: Que vaut $(2+i)(3-i)$ ?
  options:
    - wrong: $5+i$
    - right: $7+i$
    - wrong: $6-i$
    - wrong: $7-i$
  explanation: >-
    On obtient $6-2i+3i-i^2$. Comme $-i^2=1$, le résultat est $7+i$. Oublier ce changement de signe donne $5+i$.
- id: calcul-module
  prompt: Quel est le module de $5-12i$ ?
  options:
    - wrong: $7$
    - wrong: $17$
    - wrong: $169$
    - right: $13$
  explanation: >-
    Le module vaut $\sqrt{25+144}=13$. Le nombre 169 est son carré : il restait à prendre la racine.
- id: calcul-argument
  prompt: Quel nombre est un argument de $-1+i$ ?
  options:
    - right: $\frac{3\pi}{4}$
    - wrong: $\frac{\pi}{4}$
    - wrong: $-\frac{\pi}{4}$
    - wrong: $\frac{5\pi}{4}$
  explanation: >-
    Le cosinus vaut $-\frac{\sqrt2}{2}$ et le sinus $\frac{\sqrt2}{2}$ : le point est en haut à gauche. L'angle $-\frac\pi4$ correspond à $1-i$.
- id: equation-complexe
  prompt: Quels nombres sont solutions de $z^2-4z+13=0$ ?
  options:
    - right: $2+3i$
    - wrong: $-2+3i$
    - wrong: $4+6i$
    - right: $2-3i$
  explanation: >-
    Le discriminant vaut 16 − 52 = −36, d'où $z=\frac{4\pm6i}{2}$. Pense à diviser les deux termes par 2.
- id: produit-exponentiel
  prompt: Que vaut $2e^{i\pi/6}\times3e^{i\pi/3}$ ?
  options:
    - wrong: $5e^{i\pi/2}$
    - wrong: $6e^{i\pi/18}$
    - right: $6e^{i\pi/2}$
    - wrong: $6e^{i\pi/9}$
  explanation: >-
    Les modules se multiplient : 2 × 3 = 6. Les arguments, eux, s'ajoutent : $\frac\pi6+\frac\pi3=\frac\pi2$.
