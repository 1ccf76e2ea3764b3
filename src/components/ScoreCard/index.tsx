import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Card from '../Card';
import ScoreRing from '../ScoreRing';
import Text from '../Text';

interface Props extends PropsWithChildren {
  right: number;
  total: number;
  /** What the ring shows, where it isn't the plain count. */
  mark?: string;
}

export default function ScoreCard({ right, total, mark, children }: Props): ReactNode {
  const { t } = useTranslation();
  const fraction = right / total;
  const count = t('learning.result.count', { count: right, total });
  useAnnouncement(count);
  return (
    <Card look="cream">
      <ScoreRing fraction={fraction} text={mark ?? `${right}/${total}`} />
      <Text variant="heading" role="heading" centered>
        {t(`learning.result.${fraction >= 0.8 ? 'high' : fraction >= 0.5 ? 'fair' : 'low'}`)}
      </Text>
      <Text centered>{count}</Text>
      {children}
    </Card>
  );
}
