import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Failure } from '../../../contract/errors';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useScrollProps } from '../../components/Screen/useScrollProps';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useAccount, useOutbox } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { failureText } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import type { QueuedWork } from '../../offline/replica';

function WorkCard({ item }: { item: QueuedWork }): ReactNode {
  const { t } = useTranslation();
  const { replica, sync } = useAccount();
  const retry = useAction(() => replica.retry(item).then(() => sync.run()));
  const discard = useAction(() => replica.discard([item.id]));
  return (
    <Card>
      <Stack gap="none">
        <Text variant="label">{t(`me.unsent.kinds.${item.work.kind}`)}</Text>
        <Text variant="caption" color="muted">
          {formatDateTime(item.at)}
        </Text>
      </Stack>
      {item.refusal && (
        <Notice tone="warning" message={failureText(new Failure(item.refusal))}>
          <Stack row wrap gap="sm">
            <Button
              small
              look="outline"
              label={t('common.retry')}
              busy={retry.busy}
              onPress={retry.run}
            />
            <Button look="plain" label={t('me.unsent.discard')} onPress={discard.run} />
          </Stack>
        </Notice>
      )}
    </Card>
  );
}

export default function UnsentWorkScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const outbox = useOutbox();
  const send = useAction(() => sync.run());
  return (
    <Screen
      fixed
      title={t('me.unsent.title')}
      footer={
        outbox.some(item => !item.refusal) && (
          <Button label={t('me.unsent.sendNow')} busy={send.busy} onPress={send.run} />
        )
      }
    >
      <FlatList
        {...useScrollProps('sm')}
        data={outbox}
        renderItem={({ item }) => <WorkCard item={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="circleCheck"
            tone="success"
            title={t('me.unsent.none')}
            hint={t('me.unsent.noneHint')}
          />
        }
      />
    </Screen>
  );
}
