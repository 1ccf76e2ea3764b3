import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, themedStyles, useTheme } from '../../theme';

export function Table({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const table = <View style={styles.table}>{children}</View>;
  if (textScale === 1) return table;
  // Large text would break words in narrow cells, so the table widens and scrolls instead.
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      contentContainerStyle={{ width: 320 * textScale }}
    >
      {table}
    </ScrollView>
  );
}

export function TablePart({
  part,
  children,
}: PropsWithChildren<{ part: 'head' | 'row' | 'cell' }>): ReactNode {
  return <View style={useStyles()[part]}>{children}</View>;
}

const useStyles = themedStyles(({ colors }) => ({
  table: {
    width: '100%',
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  head: { marginTop: -1, backgroundColor: colors.creamStart },
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flex: 1, justifyContent: 'center', padding: space.sm },
}));
