import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Module } from '../../../contract/api/modules';
import { useLevelName } from '../../hooks/useLevelName';
import { details } from '../../i18n/format';
import { space, useTheme } from '../../theme';
import Card from '../Card';
import Cover from '../Cover';
import Stack from '../Stack';
import Text from '../Text';
import ModulePills from './ModulePills';

const coverStyle = { width: 92 };

export default function ModuleCard({ module }: { module: Module }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const levelName = useLevelName();
  const extent = module.lessonCount
    ? t('learning.lessons', { count: module.lessonCount })
    : t('learning.questions', { count: module.questionCount });
  return (
    <Card look="cream" flush onPress={() => navigation.navigate('Module', { moduleId: module.id })}>
      <Stack row gap="none" align="stretch">
        {!useTheme().stacked && <Cover subject={module.subject} iconSize={32} style={coverStyle} />}
        <Stack grow gap="xs" style={{ padding: space.md }}>
          <Text variant="label">{module.title}</Text>
          <Text variant="caption" color="muted">
            {details(levelName(module), extent)}
          </Text>
          <ModulePills module={module} />
        </Stack>
      </Stack>
    </Card>
  );
}
