import { expect, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { findFormulas, splitLesson } from '../../contract/rules/markup';
import RichText from '../../src/components/RichText';
import { MaterialContext } from '../../src/components/RichText/material';

const rawMarkup =
  /.{0,20}(\$|\\[a-zA-Z]|[_^]\{|\*\*|\*\S[^*\n]*\*|`|!\[|\]\(|:::|^#+ |\|.*\||[\ue000-\uf8ff]).{0,20}/gm;

function textsOf({ lessons, quizzes }) {
  return [
    ...lessons.flatMap(lesson => splitLesson(lesson.bodyMarkdown)).map(block => block.markdown),
    ...quizzes
      .flatMap(quiz => quiz.questions)
      .flatMap(({ prompt, options, explanation }) => [prompt, ...options, explanation]),
  ];
}

const DRAWING = '\ufffc';

function visible(node) {
  if (typeof node === 'string') return node;
  if (node.type.startsWith('RNSVG')) return DRAWING;
  return (node.children ?? []).map(visible).join(node.type === 'Text' ? '' : '\n');
}

/** Figures are left out, since they are files on the phone. */
function shown(texts, pack) {
  const material = pack && { ...pack, media: [] };
  const { rerender, toJSON } = render(<RichText>{''}</RichText>, {
    wrapper: props => <MaterialContext value={material} {...props} />,
  });
  return texts.map(markdown => {
    rerender(<RichText>{markdown}</RichText>);
    return visible(toJSON());
  });
}

function faultsIn(text, markdown) {
  const prose = markdown.replace(/^!\[.*/gm, '');
  return [
    ...(text.match(rawMarkup) ?? []),
    text.split(DRAWING).length - 1 !== findFormulas(prose).length && `lost formula: ${prose}`,
    prose.trim() && !/[^\s•]/.test(text) && `nothing drawn: ${prose}`,
  ].filter(Boolean);
}

test.each(['(C)', '5--3', '2*3*4', '<b>gras</b>', '"x"...', '5 $ ou 6 $'])(
  '%j is shown as it was written',
  text => expect(shown([text])).toEqual([text]),
);

test('Every lesson, prompt, option and explanation is drawn, with no raw TeX or Markdown', () => {
  const printed = execFileSync(process.execPath, ['--import=tsx', 'test/screens/printPacks.ts'], {
    maxBuffer: Infinity,
  });
  const packs = JSON.parse(printed);
  const faults = packs.flatMap(pack => {
    const texts = [...new Set(textsOf(pack))];
    return shown(texts, pack)
      .flatMap((text, index) => faultsIn(text, texts[index]))
      .map(fault => `${pack.module.id}: ${fault}`);
  });
  expect(packs).not.toEqual([]);
  expect(faults).toEqual([]);
}, 300_000);
