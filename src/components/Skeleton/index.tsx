import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';
import Card from '../Card';
import Stack from '../Stack';

/** Still, since an animation would slow the cheap phone that is busy loading. */
export default function Skeleton({ rows = 3 }: { rows?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-busy aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <Stack row>
            <View style={[styles.block, styles.disc]} />
            <Stack grow gap="sm">
              <View style={[styles.block, { width: '75%' }]} />
              <View style={[styles.block, { width: '45%' }]} />
            </Stack>
          </Stack>
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  block: { height: 14, borderRadius: radius.round, backgroundColor: colors.neutralSoft },
  disc: { width: 48, height: 48 },
}));
