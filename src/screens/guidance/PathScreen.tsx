import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import type { PathStep } from '../../../contract/api/guidance';
import { Failure } from '../../../contract/errors';
import { limits } from '../../../contract/limits';
import { appendSteps, moveStep, removeStep } from '../../../contract/rules/path';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CheckRow from '../../components/CheckRow';
import ConfirmSheet from '../../components/ConfirmSheet';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import PromptSheet from '../../components/PromptSheet';
import Screen from '../../components/Screen';
import Sortable from '../../components/Sortable';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useTracks } from '../../hooks/queries/useGuidance';
import { showFailure } from '../../hooks/useAction';
import { usePath } from '../../hooks/usePath';
import type { ScreenProps } from '../../navigation/routes';
import { space, useTheme } from '../../theme';
import StepProgress from './StepProgress';

export default function PathScreen({ navigation }: ScreenProps<'Path'>): ReactNode {
  const { t } = useTranslation();
  const { stacked } = useTheme();
  const [path, edit] = usePath();
  const tracks = useTracks().data?.items;
  const [adding, setAdding] = useState(false);
  const [arranging, setArranging] = useState(false);
  const [removing, setRemoving] = useState<PathStep>();
  const move = (from: number, to: number): Promise<void> =>
    edit(moveStep(path, from, to)).catch(showFailure);

  async function add(title: string): Promise<void> {
    if (title.length > limits.stepLength)
      throw new Failure('step_too_long', { limit: limits.stepLength });
    await edit(appendSteps(path, [{ id: newId(), trackId: null, title }]));
  }

  return (
    <Screen
      title={t('guidance.path.title')}
      actions={
        path.length > 0 && (
          <IconButton
            icon={arranging ? 'check' : 'pencil'}
            label={t(arranging ? 'guidance.path.arranged' : 'guidance.path.arrange')}
            onPress={() => setArranging(!arranging)}
          />
        )
      }
      footer={
        <Button
          look="outline"
          icon="plus"
          label={t('guidance.path.add')}
          onPress={() => setAdding(true)}
        />
      }
    >
      {path.length === 0 ? (
        <EmptyState
          icon="route"
          title={t('guidance.path.none')}
          hint={t('guidance.path.noneHint')}
          action={{
            label: t('guidance.quiz.allTracks'),
            onPress: () => navigation.navigate('Tracks'),
          }}
        />
      ) : (
        <StepProgress done={path.filter(step => step.done).length} total={path.length} />
      )}
      <Sortable items={path} onMove={move}>
        {({ id, title, trackId, done = false }, index, handle) => (
          <Card
            flush
            style={{
              paddingVertical: space.sm,
              paddingLeft: space.md,
              paddingRight: stacked ? space.md : 0,
            }}
          >
            <Stack row gap="none">
              <Stack grow gap="xs">
                {trackId && trackId !== path[index - 1]?.trackId && (
                  <Text variant="tag" color="muted">
                    {tracks?.find(track => track.id === trackId)?.title}
                  </Text>
                )}
                <CheckRow
                  label={title}
                  checked={done}
                  onChange={checked => edit([{ id, fields: { done: checked } }]).catch(showFailure)}
                />
              </Stack>
              {!stacked && handle}
            </Stack>
            {arranging && (
              <Stack row gap="none" justify="flex-end">
                <IconButton
                  icon="arrowUp"
                  label={t('guidance.path.up', { title })}
                  disabled={index === 0}
                  onPress={() => move(index, index - 1)}
                />
                <IconButton
                  icon="arrowDown"
                  label={t('guidance.path.down', { title })}
                  disabled={index === path.length - 1}
                  onPress={() => move(index, index + 1)}
                />
                <IconButton
                  icon="trash2"
                  label={t('common.removeNamed', { name: title })}
                  onPress={() => setRemoving(path[index])}
                />
              </Stack>
            )}
          </Card>
        )}
      </Sortable>
      {adding && (
        <PromptSheet
          title={t('guidance.path.add')}
          label={t('guidance.path.step')}
          onSubmit={add}
          onClose={() => setAdding(false)}
        />
      )}
      {removing && (
        <ConfirmSheet
          destructive
          title={t('guidance.path.remove')}
          message={removing.title}
          confirmLabel={t('common.delete')}
          onConfirm={() => edit(removeStep(removing))}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Screen>
  );
}
