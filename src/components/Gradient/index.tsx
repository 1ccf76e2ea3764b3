import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { themedStyles } from '../../theme';

/** Fills its parent, behind the content. Android would draw an SVG into a bitmap as large as the screen. */
export default function Gradient({ name }: { name: 'wash' | 'cream' }): ReactNode {
  return <View aria-hidden style={[StyleSheet.absoluteFill, useStyles()[name]]} />;
}

/** React Native and the browser name the property differently. */
function painted(backgroundImage: string): ViewStyle & { backgroundImage: string } {
  return { backgroundImage, experimental_backgroundImage: backgroundImage };
}

const useStyles = themedStyles(({ colors }) => ({
  wash: painted(
    `linear-gradient(180deg, ${colors.washTop}, ${colors.washMiddle} 30%, ${colors.page})`,
  ),
  cream: painted(`linear-gradient(135deg, ${colors.creamStart}, ${colors.creamEnd})`),
}));
