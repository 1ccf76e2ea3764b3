import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, useTheme } from '../../theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Side by side. With `ifRoom`, only until large text needs the whole width. */
  row?: boolean | 'ifRoom';
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export default function Stack({
  gap = 'md',
  row,
  wrap,
  grow,
  align,
  justify,
  style,
  ...props
}: Props): ReactNode {
  const { stacked } = useTheme();
  const across = row === 'ifRoom' ? !stacked : row;
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : space[gap],
    flexDirection: across ? 'row' : 'column',
    flexWrap: wrap ? 'wrap' : undefined,
    alignItems: align ?? (across ? 'center' : undefined),
    justifyContent: justify,
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...props} />;
}
