import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { fontFor, scaledType, useTheme, type TextVariant } from '../../theme';
import type { ColorName } from '../../theme/colors';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export default function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: Props): ReactNode {
  const { colors, textScale } = useTheme();
  // The theme scales text itself, so that formulas and layouts grow with it.
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        scaledType(variant, textScale),
        typeof props.children === 'string' && fontFor(props.children, variant),
        { color: colors[color], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
