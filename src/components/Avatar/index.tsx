import type { ReactNode } from 'react';
import { radius, useTheme } from '../../theme';
import Stack from '../Stack';
import Text from '../Text';

const tones = ['info', 'success', 'warning', 'danger'] as const;

export default function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const [initial = '?'] = name;
  const tone = tones[(name.length + initial.charCodeAt(0)) % tones.length] ?? 'info';
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        backgroundColor: useTheme().colors[`${tone}Soft`],
      }}
    >
      <Text
        variant="heading"
        color={tone}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </Stack>
  );
}
