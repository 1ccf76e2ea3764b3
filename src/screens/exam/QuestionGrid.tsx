import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { details } from '../../i18n/format';
import type { Paper } from '../../offline/paper';
import { radius, themedStyles } from '../../theme';

interface Props {
  paper: Paper;
  onPick(index: number): void;
  onClose(): void;
}

export default function QuestionGrid({
  paper: { quizId, choices, flagged },
  onPick,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { exams } = useAccount();
  const submit = useAction(() => exams.submit(quizId), 'inline');
  const [warned, setWarned] = useState(false);
  const blanks = choices.filter(picked => picked.length === 0).length;
  return (
    <Sheet title={t('exam.grid')} onClose={onClose}>
      <Stack row wrap gap="sm">
        {choices.map(({ length: answered }, index) => (
          <Touchable
            key={index}
            aria-label={details(
              t(answered ? 'exam.answered' : 'exam.blank', { number: index + 1 }),
              flagged.includes(index) && t('exam.flagged'),
            )}
            onPress={() => onPick(index)}
            style={[styles.cell, answered > 0 && styles.answered]}
          >
            <Text variant="smallLabel" color={answered ? 'inverse' : 'text'}>
              {index + 1}
            </Text>
            {flagged.includes(index) && (
              <View style={styles.flag}>
                <Icon name="flag" size={12} color="black" />
              </View>
            )}
          </Touchable>
        ))}
      </Stack>
      <Notice
        tone="danger"
        message={submit.problem ?? (warned ? t('exam.blanks', { count: blanks }) : undefined)}
      />
      <Button
        label={t(warned ? 'exam.submitAnyway' : 'exam.submit')}
        busy={submit.busy}
        onPress={blanks > 0 && !warned ? () => setWarned(true) : submit.run}
      />
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.fieldBorder,
  },
  answered: { borderColor: colors.text, backgroundColor: colors.text },
  flag: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.honey,
  },
}));
