import type { JSX } from 'hono/jsx/jsx-runtime';
import type { ReportReason } from '../../../contract/reports';
import type { ReportRow } from '../../db/schema/reports';
import type { Say } from '../desk';
import { Badge, localTime } from './blocks';

const reasonWords: Record<ReportReason, Parameters<Say>> = {
  harassment: ['Harcèlement', 'Harassment'],
  sexual: ['Contenu sexuel', 'Sexual content'],
  scam: ['Arnaque', 'Scam'],
  wrong: ['Erreur', 'Wrong'],
  harmful: ['Blessant ou dangereux', 'Harmful'],
  typo: ['Faute de langue', 'Typo'],
  unclear: ['Pas clair', 'Unclear'],
  other: ['Autre', 'Other'],
};

export function reportReason({ reason, createdAt }: ReportRow, say: Say): JSX.Element {
  return (
    <p>
      <Badge tone="danger">{say(...reasonWords[reason])}</Badge> {localTime(createdAt)}
    </p>
  );
}
