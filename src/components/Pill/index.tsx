import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { inkOf, type Tone } from '../../theme/colors';
import Icon, { type IconName } from '../Icon';
import Stack from '../Stack';
import Text from '../Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Pill({ label, tone = 'neutral', icon }: Props): ReactNode {
  return (
    <Stack
      row
      gap="xs"
      style={[styles.pill, { backgroundColor: useTheme().colors[`${tone}Soft`] }]}
    >
      {icon && <Icon name={icon} size={13} color={inkOf(tone)} />}
      <Text variant="tag" color={inkOf(tone)}>
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
});
