import { use, type ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { MaterialContext } from './material';

/** The maths font's letters are smaller than the system font's. */
const MAGNIFICATION = 1.08;
/** How far the middle of a line of text is above its baseline, in hundredths of an em. */
const LINE_MIDDLE = 32;

interface Props {
  source: string;
  fontSize: number;
  color: string;
}

export default function FormulaView({ source, fontSize, color }: Props): ReactNode {
  const maths = use(MaterialContext)?.maths;
  const formula = maths?.formulas[source];
  if (!formula) return null;

  const [width, height, depth] = formula.size;
  // The box is even about the line's middle, so centring it puts the formula on the baseline.
  const half = Math.max(height - LINE_MIDDLE, depth + LINE_MIDDLE) + 4;
  const pixels = (fontSize * MAGNIFICATION) / 100;
  return (
    <Svg
      width={(width + 4) * pixels}
      height={2 * half * pixels}
      viewBox={`-2 ${-half - LINE_MIDDLE} ${width + 4} ${2 * half}`}
      fill={color}
      style={{ maxWidth: '100%', flexShrink: 1 }}
    >
      {formula.marks.map(([glyph = 0, x = 0, y = 0, scaleX = 1, scaleY = scaleX], index) => (
        <Path
          key={index}
          d={maths.glyphs[glyph]}
          transform={`matrix(${scaleX / 10} 0 0 ${-scaleY / 10} ${x} ${-y})`}
        />
      ))}
      {formula.bars?.map(([x, y = 0, barWidth, barHeight = 0], index) => (
        <Rect key={index} x={x} y={-y - barHeight} width={barWidth} height={barHeight} />
      ))}
    </Svg>
  );
}
