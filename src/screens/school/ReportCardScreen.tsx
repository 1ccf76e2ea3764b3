import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { narrow } from '../../hooks/queries/loading';
import { useSchoolLink } from '../../hooks/queries/useSchool';
import type { ScreenProps } from '../../navigation/routes';
import ReportCardView from './ReportCardView';
import { findReportCard } from './terms';

export default function ReportCardScreen({
  route: { params },
}: ScreenProps<'ReportCard'>): ReactNode {
  const { t } = useTranslation();
  const card = narrow(useSchoolLink(params.linkId), link => findReportCard(link.records, params));
  return (
    <Screen title={t('school.reportCard')}>
      <Loaded query={card}>{found => <ReportCardView card={found} own />}</Loaded>
    </Screen>
  );
}
