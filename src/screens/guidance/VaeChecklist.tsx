import type { ReactNode } from 'react';
import type { OpportunityDetail } from '../../../contract/api/guidance';
import Card from '../../components/Card';
import CheckRow from '../../components/CheckRow';
import OwnDocuments from '../../components/OwnDocuments';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useAccount, useRecords } from '../../hooks/useAccount';
import { showFailure } from '../../hooks/useAction';
import { checkVaeItem } from '../../services/guidance';
import StepProgress from './StepProgress';

export default function VaeChecklist({
  checklist,
}: Required<Pick<OpportunityDetail, 'checklist'>>): ReactNode {
  const account = useAccount();
  const checks = useRecords('vaeChecks');
  return (
    <Stack>
      <StepProgress
        done={checklist.filter(({ id }) => checks[id]?.done).length}
        total={checklist.length}
      />
      {checklist.map(({ id, title, detail, evidence }) => (
        <Card key={id}>
          <CheckRow
            label={title}
            checked={checks[id]?.done ?? false}
            onChange={done => void checkVaeItem(account, id, done).catch(showFailure)}
          />
          <Text variant="message">{detail}</Text>
          {evidence && <OwnDocuments vaeItemId={id} />}
        </Card>
      ))}
    </Stack>
  );
}
