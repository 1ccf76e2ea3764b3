import { expect, test } from 'vitest';
import { speakFormula } from '../../server/content/maths/speak';
import { typeset } from '../../server/content/maths/typeset';
import { countCutPixels, countWrongPixels } from './raster';

const tex = String.raw;

test.each([
  tex`$\frac{-b+\sqrt{b^2-4ac}}{2a}$`,
  tex`$\overrightarrow{ABC}+\overline{z+w}=\widehat{AOB}$`,
  tex`$j\in\mathbb{R}\setminus f$`,
  tex`$\vec\jmath+\vec\imath$`,
  tex`$$\begin{cases}a\\b\\c\\d\\e\\f\end{cases}$$`,
  tex`$$\underbrace{a+b+c+d+e}_{n}\xrightarrow{\text{chaleur}}\int_0^1 x\,dx$$`,
  tex`$$\left\|\sqrt{\begin{pmatrix}1\\2\\3\\4\\5\end{pmatrix}}\right\|$$`,
])('%s is drawn on a phone as MathJax draws it, and inside its size', async written => {
  const { formulas, glyphs } = await typeset([written], 'fr');
  const formula = formulas[written];
  expect(await countWrongPixels(written, formula, glyphs)).toBe(0);
  expect(await countCutPixels(formula, glyphs)).toBe(0);

  const lacking = { ...formula, marks: formula.marks.slice(1) };
  expect(await countWrongPixels(written, lacking, glyphs)).toBeGreaterThan(0);
});

test('formulas share glyphs, and spaces take none', async () => {
  const { glyphs } = await typeset([tex`$x^2\text{ }2$`, '$2x$'], 'fr');
  expect(glyphs).toHaveLength(2);
});

test.each([
  [tex`3{,}5+12\,500-0{,}9772`, '3 virgule 5 plus 12500 moins 0 virgule 9772'],
  [tex`12\text{ cm}^2`, '12 centimètres carrés'],
  [tex`1{,}5\text{ km/h}`, '1 virgule 5 kilomètre par heure'],
  [tex`3\,\mathrm{m\cdot s^{-1}}`, '3 mètres par seconde'],
  [tex`25\,^\circ\mathrm{C}`, '25 degrés Celsius'],
  [tex`25^\circ\text{C}`, '25 degrés Celsius'],
  [tex`R=10\,\Omega`, 'R égale 10 ohms'],
  [tex`P=2mg`, 'P égale 2 m g'],
  [tex`\overrightarrow{AB}\cdot\vec u`, 'vecteur A B scalaire vecteur u'],
  [tex`A(2\,;-3)`, 'A de coordonnées 2 et moins 3'],
  [tex`\cos\widehat{B}=\cos60^\circ`, 'cosinus de l’angle B égale cosinus de 60 degrés'],
  [tex`\mathrm{2\,N_2+Cu^{2+}\to H_3O^+}`, '2 N 2 plus C u 2 plus donne H 3 O plus'],
  [tex`\mathrm{Fe(OH)_3}`, 'F e O H 3 fois'],
  [tex`{}^{14}_6\mathrm C`, 'C, nombre de masse 14, nombre de charge 6'],
  [tex`f'(x)=3x^2`, 'f prime de x égale 3 x au carré'],
  [tex`k(x+1)`, 'k fois, ouvrez la parenthèse, x plus 1, fermez la parenthèse'],
  [tex`\sqrt{x}+1`, 'racine carrée de x plus 1'],
  [tex`\sqrt{x+1}`, 'racine carrée de x plus 1, fin de racine'],
  [tex`\frac{x+1}{2}=\frac34`, 'la fraction x plus 1, sur 2, fin de fraction, égale 3 sur 4'],
  [tex`10^{-3}`, '10 puissance moins 3'],
  [tex`x\in]0;+\infty[`, 'x appartient à l’intervalle de 0 exclu à plus l’infini'],
  [tex`(AB)\perp[CD]`, 'la droite A B perpendiculaire au segment C D'],
  [tex`\lim_{x\to0^+}f(x)`, 'limite quand x tend vers 0 plus de f de x'],
  [tex`\int_0^1x\,dx`, 'intégrale de 0 à 1 de x d x'],
])('%s is read in French as "%s"', async (written, spoken) => {
  expect(await speakFormula(`$${written}$`, 'fr')).toBe(spoken);
});

test('a module written in English speaks English', async () => {
  expect(await speakFormula(tex`$\sqrt{x}\leq1.5\text{ m}^2$`, 'en')).toBe(
    'square root of x is less than or equal to 1 point 5 square metres',
  );
});
