import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportReasons, type ReportKind, type ReportReason } from '../../../contract/reports';
import { showToast } from '../../store/toast';
import ConfirmSheet from '../ConfirmSheet';
import OptionCard from '../OptionCard';
import Stack from '../Stack';

interface Props<Kind extends ReportKind> extends PropsWithChildren {
  kind: Kind;
  onReport(reason: ReportReason<Kind>): Promise<unknown>;
  onClose(): void;
}

export default function ReportSheet<Kind extends ReportKind>({
  kind,
  onReport,
  onClose,
  children,
}: Props<Kind>): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<ReportReason<Kind>>();
  const reasons: readonly ReportReason[] = reportReasons[kind];
  const title = t(`chat.report.titles.${kind as ReportKind}`);

  async function report(): Promise<void> {
    if (chosen) await onReport(chosen);
    showToast(t('chat.report.thanks'));
  }

  return (
    <ConfirmSheet
      title={title}
      confirmLabel={t('chat.report.send')}
      disabled={!chosen}
      onConfirm={report}
      onClose={onClose}
    >
      <Stack gap="sm" role="radiogroup" aria-label={title}>
        {reasons.map(reason => (
          <OptionCard
            key={reason}
            label={t(`chat.report.reasons.${reason}`)}
            selected={reason === chosen}
            onPress={() => setChosen(reason)}
          />
        ))}
      </Stack>
      {children}
    </ConfirmSheet>
  );
}
