import { memo, use, useMemo, type ReactNode } from 'react';
import Markdown, { AstRenderer, MarkdownIt, renderRules } from 'react-native-markdown-display';
import { lift, LiftedContext } from './lifted';
import { MaterialContext } from './material';
import { rules } from './rules';

// The typographer would turn (C) into © and 5--3 into 5–3. Links are drawn as plain text.
const parser = MarkdownIt({ typographer: false }).disable(['code', 'lheading']);
// Given only rules, the library would build its own unused styles again for every text.
const renderer = new AstRenderer({ ...renderRules, ...rules }, {});

/** Markdown with the formulas and figures of the surrounding `MaterialContext`. */
export default memo(function RichText({ children }: { children: string }): ReactNode {
  const maths = use(MaterialContext)?.maths;
  const { text, lifted } = useMemo(() => lift(children, maths), [children, maths]);
  return (
    <LiftedContext value={lifted}>
      <Markdown markdownit={parser} renderer={renderer}>
        {text}
      </Markdown>
    </LiftedContext>
  );
});
