import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import { useAccount } from '../../hooks/useAccount';
import { formatCountdown } from '../../i18n/format';
import { timeLeft } from '../../offline/paper';

export default function OpenPapers(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return Object.values(useStore(useAccount().exams.state)).map(paper => (
    <Rows key={paper.id}>
      <Row
        icon="timer"
        tone="danger"
        title={paper.title}
        detail={t('exam.timeLeft', { time: formatCountdown(timeLeft(paper)) })}
        onPress={() => navigation.navigate('Exam', { quizId: paper.quizId })}
      />
    </Rows>
  ));
}
