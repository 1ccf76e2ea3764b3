import { use, type ReactNode } from 'react';
import { Text as Span, StyleSheet, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { scaledType, useTheme } from '../../theme';
import Text from '../Text';
import FormulaView from './FormulaView';
import { LiftedContext } from './lifted';
import { useContentLanguage, useSpoken } from './material';
import { runsOf, wordsOf, type Run } from './runs';

export default function Paragraph({
  node,
  parents,
}: {
  node: ASTNode;
  parents: ASTNode[];
}): ReactNode {
  const { colors, textScale } = useTheme();
  const spoken = useSpoken();
  const language = useContentLanguage();
  const within = (type: string): boolean => parents.some(parent => parent.type.startsWith(type));
  const variant = within('heading') ? 'readingTitle' : within('table') ? 'message' : 'reading';
  const runs = runsOf(node, use(LiftedContext), within('thead') ? styles.bold : {});

  if (!runs.some(run => run.formula || run.text.startsWith('___'))) {
    return (
      <Text
        variant={variant}
        role={within('heading') ? 'heading' : undefined}
        accessibilityLanguage={language}
      >
        {runs.map((run, index) => (
          <Span key={index} style={run.style}>
            {run.text}
          </Span>
        ))}
      </Text>
    );
  }

  // Views nested in native text overlap their neighbouring lines, so the words are laid out one by one.
  const type = scaledType(variant, textScale);
  const draw = (run: Run, key: number): ReactNode =>
    run.formula ? (
      <FormulaView key={key} source={run.text} fontSize={type.fontSize} color={colors.text} />
    ) : (
      <Span
        key={key}
        allowFontScaling={false}
        style={{ ...type, ...run.style, color: colors.text }}
      >
        {run.text}
      </Span>
    );
  return (
    <View
      accessible
      role="img"
      aria-label={spoken(runs.map(run => run.text).join(''))}
      accessibilityLanguage={language}
      style={[
        styles.line,
        styles.wrapping,
        runs[0]?.text.startsWith('$$') && styles.displayed,
        { columnGap: type.fontSize / 4 },
      ]}
    >
      {wordsOf(runs).map((word, index) =>
        word.length === 1 && word[0] ? (
          draw(word[0], index)
        ) : (
          <View key={index} style={styles.line}>
            {word.map(draw)}
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  line: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap' },
  displayed: { justifyContent: 'center' },
});
