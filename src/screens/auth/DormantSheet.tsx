import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useOperator } from '../../hooks/queries/useOperator';
import { useAction } from '../../hooks/useAction';

interface Props {
  onStartFresh(): Promise<void>;
  onClose(): void;
}

export default function DormantSheet({ onStartFresh, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const operator = useOperator().data;
  const startFresh = useAction(onStartFresh, 'inline');
  return (
    <Sheet title={t('account.dormant.title')} onClose={onClose}>
      <Text>{t('account.dormant.why')}</Text>
      {operator && <Text selectable>{t('account.dormant.support', operator)}</Text>}
      <Notice tone="danger" message={startFresh.problem} />
      <Button label={t('account.dormant.useEmail')} onPress={onClose} />
      <Button
        look="outline"
        label={t('account.dormant.startFresh')}
        busy={startFresh.busy}
        onPress={startFresh.run}
      />
    </Sheet>
  );
}
