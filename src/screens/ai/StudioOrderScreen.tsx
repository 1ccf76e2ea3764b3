import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudioOrder } from '../../../contract/api/ai';
import { hasCode } from '../../../contract/errors';
import { limits } from '../../../contract/limits';
import { studioCosts } from '../../../contract/studio';
import Button from '../../components/Button';
import CostSheet from '../../components/CostSheet';
import EmptyState from '../../components/EmptyState';
import LeaveGuard from '../../components/LeaveGuard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { showFailure, useAction } from '../../hooks/useAction';
import { useOnline } from '../../hooks/usePhone';
import { details } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { orderSet } from '../../services/ai';
import { DrillFields, TopicFields } from './OrderFields';
import SupportButton from './SupportButton';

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
  const [cost, setCost] = useState(studioCosts[kind]);
  const [confirming, setConfirming] = useState(false);
  const [needsHelp, setNeedsHelp] = useState(false);

  const generate = useAction(async (expectedCost: number) => {
    try {
      const { id } = await orderSet(account, order, expectedCost);
      if (navigation.isFocused()) navigation.replace('StudioSet', { id });
    } catch (error) {
      account.sync.soon();
      if (!navigation.isFocused()) return showFailure(error);
      setNeedsHelp(hasCode(error, 'topic_needs_help'));
      if (hasCode(error, 'price_changed')) {
        setCost(Number(error.details?.cost));
        setConfirming(true);
      }
      throw error;
    }
  }, 'inline');

  const title = t(`ai.studio.kinds.${kind}`);
  const topic = order.kind === 'drill' ? undefined : (order.topic ?? '').trim();
  const incomplete = topic !== undefined && (!topic || topic.length > limits.topicLength);
  const label = online
    ? details(t('ai.studio.generate'), t('common.credits', { count: cost }))
    : t('errors.offline');
  return (
    <Screen
      title={title}
      footer={
        <Button
          icon="sparkles"
          label={generate.busy ? t('ai.studio.wait') : label}
          disabled={!online || incomplete}
          busy={generate.busy}
          onPress={() => setConfirming(true)}
        />
      }
    >
      <Notice tone={needsHelp ? 'info' : 'danger'} message={generate.problem}>
        {needsHelp && <SupportButton />}
      </Notice>
      {generate.busy ? (
        <EmptyState
          icon="sparkles"
          title={t('ai.studio.writing')}
          hint={t('ai.studio.writingHint')}
        />
      ) : order.kind === 'drill' ? (
        <DrillFields order={order} onChange={setOrder} />
      ) : (
        <TopicFields order={order} onChange={setOrder} />
      )}
      <LeaveGuard unsaved={!!topic && !generate.busy} />
      {confirming && (
        <CostSheet
          item={details(title, topic)}
          cost={cost}
          onConfirm={async seen => generate.run(seen)}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
