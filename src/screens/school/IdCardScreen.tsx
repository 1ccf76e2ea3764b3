import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { SchoolLink, StudentCard } from '../../../contract/api/school';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Loaded from '../../components/Loaded';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { narrow } from '../../hooks/queries/loading';
import { useSchoolLink } from '../../hooks/queries/useSchool';
import { usePhone } from '../../hooks/usePhone';
import { details, formatDate } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { radius, space, themedStyles, useTheme } from '../../theme';
import Portrait from './Portrait';

function IdCard({ link, card }: { link: SchoolLink; card: StudentCard }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const expired = dayjs(usePhone().clock.now()).isAfter(card.validUntil, 'day');
  return (
    <Card look="cream" flush>
      <Stack row style={styles.band}>
        {!useTheme().stacked && <Icon name="school" size={32} color="gold" />}
        <Stack grow gap="none">
          <Text variant="heading" role="heading" color="white">
            {link.schoolName}
          </Text>
          <Text variant="tag" color="gold" style={styles.capitals}>
            {t('school.card.title')}
          </Text>
        </Stack>
      </Stack>
      <Stack gap="lg" style={styles.face}>
        <Stack row="ifRoom" gap="lg">
          <Portrait {...card} size={96} keep />
          <Stack gap="xs" style={styles.identity}>
            <Text variant="readingTitle">{card.name}</Text>
            <Text variant="caption">{details(t('common.grade'), card.className)}</Text>
          </Stack>
        </Stack>
        <Stack gap="xs" align="center">
          <View accessible role="img" aria-label={t('school.card.qr')} style={styles.qr}>
            <QRCode value={link.studentNumber} size={196} quietZone={24} />
          </View>
          <Text variant="tag" color="muted" style={styles.capitals}>
            {t('school.studentNumber')}
          </Text>
          <Text variant="heading" selectable>
            {link.studentNumber}
          </Text>
        </Stack>
        <Stack row justify="center">
          <Pill
            tone={expired ? 'danger' : 'success'}
            label={t(expired ? 'school.card.expired' : 'school.card.valid', {
              date: formatDate(card.validUntil),
            })}
          />
        </Stack>
      </Stack>
    </Card>
  );
}

export default function IdCardScreen({ route }: ScreenProps<'IdCard'>): ReactNode {
  const { t } = useTranslation();
  const query = narrow(
    useSchoolLink(route.params.linkId),
    link => link.records?.card && { link, card: link.records.card },
  );
  return (
    <Screen title={t('school.card.title')}>
      <Loaded query={query}>{found => <IdCard {...found} />}</Loaded>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  band: {
    padding: space.lg,
    borderBottomWidth: 5,
    borderBottomColor: colors.honey,
    backgroundColor: colors.navy,
  },
  capitals: { textTransform: 'uppercase', letterSpacing: 1 },
  face: { padding: space.lg },
  identity: { flexShrink: 1 },
  qr: { marginBottom: space.sm, borderRadius: radius.md, overflow: 'hidden' },
}));
