import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import Card from '../Card';

/** A card of rows with a rule between them. */
export default function Rows({ children }: PropsWithChildren): ReactNode {
  const rule = { borderTopWidth: 1, borderTopColor: useTheme().colors.border };
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && rule}>
            {row}
          </View>
        ))}
    </Card>
  );
}
