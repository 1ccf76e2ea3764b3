import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outline } from '../../../contract/api/modules';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import { useUser } from '../../hooks/useAccount';
import { details, formatDuration } from '../../i18n/format';
import { allowedMinutes } from '../../offline/paper';

export default function PaperOverview({
  questionIds,
  minutes = 0,
}: Outline['quizzes'][number]): ReactNode {
  const { t } = useTranslation();
  const duration = formatDuration(allowedMinutes(minutes, useUser().a11y) * 60);
  return (
    <Rows>
      <Row
        icon="timer"
        tone="warning"
        title={details(t('learning.questions', { count: questionIds.length }), duration)}
        detail={t('learning.paper.timed')}
      />
      <Row
        icon="layoutGrid"
        tone="info"
        title={t('learning.paper.free')}
        detail={t('learning.paper.freeHint')}
      />
      <Row
        icon="listChecks"
        tone="success"
        title={t('learning.paper.marked')}
        detail={t('learning.paper.markedHint')}
      />
    </Rows>
  );
}
