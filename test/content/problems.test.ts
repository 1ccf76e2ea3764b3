import fc from 'fast-check';
import { expect, test } from 'vitest';
import { files, lessonNames, questions, sampleCurriculum } from './fixture';

const inLesson = (text, message, line = 7) => ['TEXTE', text, line, message];

const slips = {
  'maths/01-un.md': [
    ["# L'étape un", 'Bonjour', 1, 'A lesson starts with'],
    ['::: mistake\nOublier.\n:::', '', 3, 'The lesson has no "::: mistake"'],
    ['Compter.\n:::', 'Compter.', 3, 'This box is not closed'],
    ['Compter.', '', 3, 'This box is empty'],
    ['Au marché', 'Avec $x$', 11, 'A title is plain text'],
    inLesson('::: note\nA\n:::', 'Unknown box "note"'),
    inLesson('::: aim\nA\n:::', 'Boxes come in the order'),
    inLesson(':::', 'This ":::" closes no box'),
    inLesson('Un\n**mot', 'Unclosed', 8),
    inLesson('| a | b |\n| 1 | 2 |', 'Broken table'),
    inLesson('| a | b |\n|---|---|\n| 1 | 2 | 3 |', 'Broken table', 9),
    inLesson('Un <b>mot</b>', 'HTML'),
    inLesson('[ici](https://example.org)', 'Lessons are read offline'),
    inLesson('![Un chat.](https://example.org/chat.png)', 'An image is a file in'),
    inLesson('![Un rond.](figures/rond.svg)', 'The figure figures/rond.svg is missing'),
    inLesson('![Un rond.](figures/../module.yaml)', 'The figure figures/../module.yaml is missing'),
    inLesson('![Un rond.]( <./figures/rond.svg> )', 'The figure figures/rond.svg is missing'),
    inLesson('![](figures/carre.svg)', 'The figure needs a description'),
    inLesson('Il paie 5 $.', 'Stray "$"'),
    inLesson('De 5 $ à 10 $.', 'Stray "$"'),
    inLesson('Soit \\frac{1}{2}', 'TeX outside'),
    inLesson('Soit $$x$$', 'A "$$" formula stands alone'),
    inLesson('$$\nx\n$$\n\n$\\frac{1$', 'Bad TeX', 11),
    inLesson('$\\ce{H2O}$', 'Bad TeX (Undefined control sequence \\ce)'),
    inLesson('$\\boxed{1}$', 'Bad TeX'),
    inLesson('$$\\begin{array}{c|c}1&2\\end{array}$$', 'Bad TeX'),
    inLesson('$$x\\tag{1}$$', 'Bad TeX'),
    inLesson('$25 % + x$', 'Bad TeX'),
    inLesson('$字$', 'Bad TeX (a character is missing'),
    inLesson(`$${'x+'.repeat(11)}1$`, 'Too wide for a phone'),
    inLesson(`$$${'x+'.repeat(16)}1$$`, 'Too wide for a phone'),
  ],
  'maths/01-un.yaml': [
    ['Parce que.', 'Voici : cela', 7, 'Bad YAML'],
    ['bb', '*bb*', 5, 'Bad YAML'],
    ['bb', '!bb', 5, 'Bad YAML'],
    ['bb', 'Le signe # seul', 5, 'The text is cut at "#"'],
    ['bb', '"$2\\times3$"', 5, 'Double quotes break TeX'],
    ['bb', '"- 3"', 5, 'This option would show as a list'],
    ['Parce que.', '>-\n    Un **mot', 8, 'Unclosed'],
    ['explanation', 'explication', 1, 'explanation: Missing'],
    ['right', 'wrong', 1, 'The question has no right option'],
    ['wrong: bb\n    - wrong', 'right: bb\n    - right', 1, 'The question has no wrong option'],
    ['bb', 'aa', 5, 'This option repeats the one at maths/01-un.yaml:4'],
    ['un-1', 'un-0', 8, 'This id repeats the one at maths/01-un.yaml:1'],
    [
      'Question un 0',
      'question  blanc 1',
      1,
      'This question repeats the one at blanc/paper.yaml:12',
    ],
    [/- id: un-4[^]*/, '', 1, 'A lesson needs 5 questions or more, and this has 4'],
  ],
  'maths/module.yaml': [
    ['grade: 9', 'grade: 13', 6, 'grade: Too big'],
    ['grade: 9', '', 2, 'kind: This kind of module needs "grade"'],
    ['exam:', 'examen:', 7, 'Unrecognized key: "examen"'],
  ],
  'maths/figures/carre.svg': [
    ['<rect', '<image', 2, "Figures can't use <image>"],
    ['<rect', '<rect class="a"', 2, `Figures can't use the attribute "class"`],
    ['>A<', '>A &lt; B<', 3, 'Phones would show "&lt;" as typed'],
    ['</text>', '</txt>', 3, 'Bad SVG'],
    [' viewBox="0 0 320 200"', '', 1, 'A figure needs a viewBox'],
  ],
  'blanc/paper.yaml': [
    ['maths/un', 'maths/cinq', 11, 'There is no lesson maths/cinq'],
    [/- id: blanc-29[^]*/, '', 1, 'A mock exam needs 30 questions or more, and this has 29'],
  ],
};

test.each(Object.entries(slips).flatMap(([file, rows]) => rows.map(row => [file, ...row])))(
  'in %s, changing %j to %j is reported on line %i',
  async (file, from, to, line, message) => {
    const sample = sampleCurriculum();
    sample.replace(file, from, to);
    expect(await sample.problems()).toContain(`${file}:${line}: ${message}`);
  },
);

test('a formula too wide for a line may still be displayed', async () => {
  const sample = sampleCurriculum();
  sample.replace('maths/01-un.md', 'TEXTE', `$$${'x+'.repeat(11)}1$$`);
  expect(await sample.problems()).toBe('');
});

test('a prompt may come back with other options', async () => {
  const sample = sampleCurriculum();
  sample.replace('maths/01-un.yaml', 'Question un 0', 'Question un 1');
  sample.replace('maths/01-un.yaml', 'bb', 'dd');
  expect(await sample.problems()).toBe('');
});

test('missing, misnamed, unused and misencoded files are all reported at once', async () => {
  const sample = sampleCurriculum();
  sample.remove('maths/04-quatre.md');
  sample.remove('maths/03-trois.yaml');
  sample.write('maths/figures/rond.svg', files['maths/figures/carre.svg']);
  sample.write('maths/01-un.md', Buffer.from(files['maths/01-un.md'], 'latin1'));
  expect((await sample.problems()).split('\n')).toEqual([
    'maths/01-un.md:1: Unreadable character: save the file as UTF-8 text',
    'maths/03-trois.yaml:1: This file is missing',
    expect.stringContaining('maths/04-quatre.yaml:1: Unexpected file'),
    'maths/figures/rond.svg:1: This figure is unused',
    'maths/module.yaml:1: A module needs 4 lessons or more, and this has 3',
  ]);
});

test.each([
  [{ rightAt: n => (n ? 1 : 0) }, 'Option 2 is right in 16 of 20 questions'],
  [{ right: ' et plus' }, 'The longest option is right in 20 of 20 questions'],
])('a module that gives its answers away is reported', async (habit, message) => {
  const sample = sampleCurriculum();
  for (const name of lessonNames) sample.write(`maths/${name}.yaml`, questions(name, 5, habit));
  expect(await sample.problems()).toContain(`maths/module.yaml:1: ${message}`);
});

test('any slip of the keyboard gives located problems or none, never a crash', async () => {
  const sample = sampleCurriculum();
  const slip = fc.string({ unit: fc.constantFrom(...'$*&!:#-[]{}<>|"\\\n a\0'), maxLength: 4 });
  const name = fc.constantFrom(...Object.keys(files));
  await fc.assert(
    fc.asyncProperty(name, fc.nat(300), slip, async (file, at, typed) => {
      sample.write(file, files[file].slice(0, at) + typed + files[file].slice(at + 1));
      expect(await sample.problems()).toMatch(/^(\S+:[1-9]\d*: .+(\n|$))*$/);
      sample.write(file, files[file]);
    }),
    { seed: 1, numRuns: 100 },
  );
}, 60_000);
