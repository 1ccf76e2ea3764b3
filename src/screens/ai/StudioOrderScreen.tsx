import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudioOrder } from '../../../contract/api/ai';
import { limits } from '../../../contract/limits';
import { studioCosts } from '../../../contract/studio';
import Button from '../../components/Button';
import CostSheet from '../../components/CostSheet';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useOnline } from '../../hooks/usePhone';
import { details } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { orderSet } from '../../services/ai';
import { DrillFields, TopicFields } from './OrderFields';

export default function StudioOrderScreen({
  route,
  navigation,
}: ScreenProps<'StudioOrder'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const online = useOnline();
  const { kind } = route.params;
  const [order, setOrder] = useState<StudioOrder>(
    kind === 'drill' ? { kind, language: 'en', level: 'beginner' } : { kind },
  );
  const [confirming, setConfirming] = useState(false);
  const generate = useAction(async (expectedCost: number) => {
    const { id } = await orderSet(account, order, expectedCost).finally(() => account.sync.soon());
    if (navigation.isFocused()) navigation.replace('StudioSet', { id });
  }, 'inline');

  const title = t(`ai.studio.kinds.${kind}`);
  const topicLength = order.kind === 'drill' ? 1 : (order.topic?.trim().length ?? 0);
  const label = online
    ? details(t('ai.studio.generate'), t('common.credits', { count: studioCosts[kind] }))
    : t('errors.offline');
  return (
    <Screen
      title={title}
      footer={
        <Button
          icon="sparkles"
          label={label}
          disabled={!online || topicLength === 0 || topicLength > limits.topicLength}
          busy={generate.busy}
          onPress={() => setConfirming(true)}
        />
      }
    >
      {order.kind === 'drill' ? (
        <DrillFields order={order} onChange={setOrder} />
      ) : (
        <TopicFields order={order} onChange={setOrder} />
      )}
      <Notice message={generate.busy ? t('ai.studio.writing') : undefined} />
      <Notice tone="danger" message={generate.problem} />
      {confirming && (
        <CostSheet
          item={title}
          cost={studioCosts[kind]}
          onConfirm={async cost => generate.run(cost)}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
