import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import ProgressBar from '../ProgressBar';
import Stack from '../Stack';
import Text from '../Text';

export default function StepCounter({ index, total }: { index: number; total: number }): ReactNode {
  const { t } = useTranslation();
  const place = t('learning.quiz.place', { number: index + 1, total });
  const heading = useRef<View>(null);
  // Takes the screen reader from Next back up to the new question. Browsers have no such call.
  useEffect(() => {
    if (heading.current) AccessibilityInfo.sendAccessibilityEvent?.(heading.current, 'focus');
  }, [index]);
  return (
    <Stack gap="sm">
      <View ref={heading} accessible role="heading">
        <Text variant="smallLabel" color="muted">
          {place}
        </Text>
      </View>
      <ProgressBar fraction={(index + 1) / total} label={place} />
    </Stack>
  );
}
