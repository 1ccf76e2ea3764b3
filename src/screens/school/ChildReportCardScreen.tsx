import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { narrow } from '../../hooks/queries/loading';
import { useChild } from '../../hooks/queries/useSchool';
import type { ScreenProps } from '../../navigation/routes';
import ReportCardView from './ReportCardView';
import { findReportCard } from './terms';

export default function ChildReportCardScreen({
  route: { params },
}: ScreenProps<'ChildReportCard'>): ReactNode {
  const { t } = useTranslation();
  const child = useChild(params.childId);
  const card = narrow(child, ({ records }) => findReportCard(records, params));
  return (
    <Screen title={child.data?.name ?? t('school.reportCard')}>
      <Loaded query={card}>{found => <ReportCardView card={found} own={false} />}</Loaded>
    </Screen>
  );
}
