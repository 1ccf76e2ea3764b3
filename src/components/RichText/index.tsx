import { memo, use, useMemo, type ReactNode } from 'react';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { lift, LiftedContext } from './lifted';
import { MaterialContext } from './material';
import { rules } from './rules';

// The typographer would turn (C) into © and 5--3 into 5–3. Links are drawn as plain text.
const parser = MarkdownIt({ typographer: false }).disable(['code', 'lheading']);

/** Markdown with the formulas and figures of the surrounding `MaterialContext`. */
export default memo(function RichText({ children }: { children: string }): ReactNode {
  const maths = use(MaterialContext)?.maths;
  const { text, lifted } = useMemo(() => lift(children, maths), [children, maths]);
  return (
    <LiftedContext value={lifted}>
      <Markdown markdownit={parser} rules={rules}>
        {text}
      </Markdown>
    </LiftedContext>
  );
});
