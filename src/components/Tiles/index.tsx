import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import Card from '../Card';
import Icon, { type IconName } from '../Icon';
import Text from '../Text';

export interface Tile {
  label: string;
  icon: IconName;
  /** The disc's colour. */
  ground: string;
  onPress(): void;
}

/** Square shortcuts, three to a row. */
export default function Tiles({ tiles }: { tiles: Tile[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon, ground, onPress }) => (
        <View key={label} style={styles.cell}>
          <Card flush style={styles.tile} onPress={onPress}>
            <View style={[styles.disc, { backgroundColor: ground }]}>
              <Icon name={icon} size={24} color="white" />
            </View>
            <Text variant="tag" style={styles.label}>
              {label}
            </Text>
          </Card>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ stacked, textScale }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: {
    flexGrow: 1,
    width: stacked ? '100%' : textScale > 1 ? '50%' : '33.33%',
    padding: space.xs,
  },
  tile: {
    flexGrow: 1,
    flexDirection: stacked ? 'row' : 'column',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: stacked ? space.md : space.xs,
    paddingVertical: space.md,
    borderRadius: radius.md,
  },
  label: { textAlign: stacked ? 'left' : 'center' },
  disc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
}));
