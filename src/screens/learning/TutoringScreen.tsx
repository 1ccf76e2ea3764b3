import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Slot } from '../../../contract/api/tutoring';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmButton from '../../components/ConfirmButton';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useSlots } from '../../hooks/queries/useChat';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { details, formatDay, formatDuration, formatTime } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme';

function SlotCard({ id, tutorName, startsAt, minutes, booked }: Slot): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const when = details(formatDay(startsAt), formatTime(startsAt), formatDuration(minutes * 60));

  const book = useAction(async () => {
    const { threadId } = await account.api
      .call('POST /slots/:id/booking', { params: { id } })
      .finally(() => account.refresh('GET /modules/:id/slots', 'GET /threads'));
    navigation.navigate('Thread', { threadId });
  });
  const cancel = (): Promise<unknown> =>
    account.api
      .call('DELETE /slots/:id/booking', { params: { id } })
      .finally(() => account.refresh('GET /modules/:id/slots'));

  return (
    <Card look={booked ? 'cream' : 'white'}>
      <Stack row>
        {!useTheme().stacked && <Avatar name={tutorName} size={48} />}
        <Stack grow gap="xs">
          <Text variant="label">{tutorName}</Text>
          <Text variant="caption">{when}</Text>
          {booked && <Pill tone="success" icon="check" label={t('chat.tutoring.booked')} />}
        </Stack>
      </Stack>
      <Button
        small
        look={booked ? 'strong' : 'outline'}
        label={t(booked ? 'chat.tutoring.write' : 'chat.tutoring.book')}
        busy={book.busy}
        onPress={book.run}
      />
      {booked && (
        <ConfirmButton
          look="plain"
          label={t('chat.tutoring.cancel')}
          sheet={{ title: tutorName, message: when, onConfirm: cancel }}
        />
      )}
    </Card>
  );
}

export default function TutoringScreen({ route }: ScreenProps<'Tutoring'>): ReactNode {
  const { t } = useTranslation();
  const slots = useSlots(route.params.moduleId);
  return (
    <Screen title={t('chat.tutoring.title')} onRefresh={slots.refetch}>
      <Loaded query={slots}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="calendarClock"
              title={t('chat.tutoring.none')}
              hint={t('chat.tutoring.noneHint')}
            />
          ) : (
            <Section title={t('chat.tutoring.slots')} hint={t('chat.tutoring.how')}>
              {items.map(slot => (
                <SlotCard key={slot.id} {...slot} />
              ))}
            </Section>
          )
        }
      </Loaded>
    </Screen>
  );
}
