import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { formatNumber } from '../../i18n/format';
import { typography, useTheme } from '../../theme';
import Card from '../Card';
import Row from '../Row';
import Rows from '../Rows';

export interface ChartPoint {
  label: string;
  value: number;
}

const WIDTH = 300;
const TOP = 22;
const BOTTOM = 122;
export const MOST_POINTS = 6;

/** The latest marks out of `scale`, with a dashed line at the pass mark. */
export default function TrendChart({
  points,
  scale,
}: {
  points: ChartPoint[];
  scale: number;
}): ReactNode {
  const { colors, stacked } = useTheme();
  const shown = points.slice(-MOST_POINTS).map((point, index, all) => ({
    ...point,
    x: (WIDTH * (index + 0.5)) / all.length,
    y: BOTTOM - (point.value / scale) * (BOTTOM - TOP),
  }));
  const lettering = {
    fontFamily: typography.tag.fontFamily,
    fontSize: 12,
    textAnchor: 'middle',
  } as const;
  const passLine = (TOP + BOTTOM) / 2;
  // The drawing has no room for large text.
  if (stacked)
    return (
      <Rows>
        {shown.map(({ x, label, value }) => (
          <Row key={x} title={`${formatNumber(value)}/${scale}`} detail={label} />
        ))}
      </Rows>
    );
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={shown
          .map(({ label, value }) => `${label}, ${formatNumber(value)}/${scale}`)
          .join(' ; ')}
        style={{ aspectRatio: WIDTH / 144 }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} 144`}>
          <Line
            x2={WIDTH}
            y1={passLine}
            y2={passLine}
            stroke={colors.border}
            strokeDasharray={[4, 4]}
          />
          <Line x2={WIDTH} y1={BOTTOM} y2={BOTTOM} stroke={colors.border} />
          <Polyline
            points={shown.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.info}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {shown.map(({ x, y, label, value }) => (
            <G key={x}>
              <Circle
                cx={x}
                cy={y}
                r={5}
                fill={colors.honey}
                stroke={colors.info}
                strokeWidth={2}
              />
              <SvgText {...lettering} x={x} y={y - 11} fill={colors.text}>
                {formatNumber(value)}
              </SvgText>
              <SvgText {...lettering} x={x} y={BOTTOM + 18} fill={colors.muted}>
                {label}
              </SvgText>
            </G>
          ))}
        </Svg>
      </View>
    </Card>
  );
}
