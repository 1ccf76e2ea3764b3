import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';
import { formatProblems } from '../../server/content/problems';
import { readCurriculum } from '../../server/content/read';

/** `TEXTE` is on line 7. */
function lesson(name) {
  return `# L'étape ${name}

::: aim
Compter.
:::

TEXTE

![Un carré.](figures/carre.svg)

::: example Au marché
On calcule $\\sqrt{49}$.
:::

::: mistake
Oublier.
:::

::: summary
- Retenir.
:::
`;
}

/** Seven lines a question: id, prompt, `options:`, three options, explanation. */
export function questions(name, count, { rightAt = n => n % 3, right = '', extra = '' } = {}) {
  return Array.from({ length: count }, (_, n) => {
    const options = ['aa', 'bb', 'cc'].map((text, position) =>
      position === rightAt(n) ? `    - right: ${text}${right}` : `    - wrong: ${text}`,
    );
    return `- id: ${name}-${n}
  prompt: Question ${name} ${n} ?
  options:
${options.join('\n')}
  explanation: Parce que.
${extra}`;
  }).join('');
}

export const lessonNames = ['01-un', '02-deux', '03-trois', '04-quatre'];
const common = 'summary: Compter.\nlanguage: fr\ngrade: 9 # 3e\nexam: BEPC\n';

export const files = {
  'maths/module.yaml': `title: Maths\nkind: grade\nsubject: maths\n${common}`,
  'maths/figures/carre.svg':
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200">\n<rect width="9" height="9"/>\n<text>A</text>\n</svg>\n',
  ...Object.fromEntries(
    lessonNames.flatMap(name => [
      [`maths/${name}.md`, lesson(name.slice(3))],
      [`maths/${name}.yaml`, questions(name.slice(3), 5)],
    ]),
  ),
  'blanc/module.yaml': `title: BEPC blanc\nkind: exam\nsubject: mixed\ncreditCost: 4\n${common}`,
  'blanc/paper.yaml': `minutes: 60\ninstructions: Lis bien.\nquestions:\n${questions('blanc', 30, { extra: '  lesson: maths/un\n' })}`,
};

/** A sound curriculum of one module and one mock exam, in a folder that lasts for one test. */
export function sampleCurriculum() {
  const folder = mkdtempSync(join(tmpdir(), 'lonsira-content-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const pathOf = name => join(folder, 'modules', name);
  const sample = {
    folder,
    write(name, data) {
      mkdirSync(dirname(pathOf(name)), { recursive: true });
      writeFileSync(pathOf(name), data);
    },
    replace(name, from, to) {
      sample.write(
        name,
        readFileSync(pathOf(name), 'utf8').replace(from, () => to),
      );
    },
    remove: name => rmSync(pathOf(name), { recursive: true }),
    async problems() {
      const { problems } = await readCurriculum(folder);
      return formatProblems(problems).replaceAll(`${pathOf('')}/`, '');
    },
    async module(id = 'maths') {
      const { modules, problems } = await readCurriculum(folder);
      if (problems.length) throw new Error(formatProblems(problems));
      return modules.find(module => module.id === id);
    },
  };
  for (const [name, text] of Object.entries(files)) sample.write(name, text);
  return sample;
}
