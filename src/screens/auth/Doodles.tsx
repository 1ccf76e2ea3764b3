import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon, { type IconName } from '../../components/Icon';

const doodles: [icon: IconName, left: number, top: number, degrees: number][] = [
  ['radical', 4, 10, -12],
  ['earth', 52, -8, 8],
  ['feather', 44, 58, -6],
  ['atom', 204, -6, 14],
  ['graduationCap', 250, 22, 12],
  ['leaf', 208, 62, -10],
];

/** School things scattered around the logo. */
export default function Doodles({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.field}>
      {doodles.map(([icon, left, top, degrees]) => (
        <View
          key={icon}
          style={[styles.doodle, { left, top, transform: [{ rotate: `${degrees}deg` }] }]}
        >
          <Icon name={icon} size={30} />
        </View>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { width: 284, height: 100, alignItems: 'center' },
  doodle: { position: 'absolute', opacity: 0.2 },
});
