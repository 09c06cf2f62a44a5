import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ControlRow } from '../../components/ControlRow';
import { getMetaLabel, MetaLine } from '../../components/MetaLine';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWorkspace } from '../../context/WorkspaceProvider';
import type { Suggestion } from '../../domain/planning/nextSteps';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { updateTask } from '../../store/tasks/taskActions';
import { SIZES } from '../../theme/tokens';
import { useTaskCompletion } from '../tasks/useTaskCompletion';
import { useSuggestionReasons } from './useSuggestionReasons';

interface SuggestionRowProps {
  suggestion: Suggestion;
  isPrimary?: boolean;
}

export function SuggestionRow({ suggestion, isPrimary }: SuggestionRowProps): ReactNode {
  const { task } = suggestion;
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const reasons = useSuggestionReasons(suggestion);
  const { toggleTask } = useTaskCompletion(task);
  const title = task.title || t('common.untitled');
  const isStarted = task.status === 'in_progress';
  const actionLabel = t(isStarted ? 'nextSteps.finish' : 'tasks.start');

  const openTask = (): void => navigation.navigate('Task', { taskId: task.id });
  const startTask = (): void => {
    updateTask(store, task.id, { status: 'in_progress' });
    openTask();
  };

  return (
    <ControlRow
      control={
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${title}`}
          size="small"
          variant={isPrimary ? 'primary' : 'secondary'}
          onPress={isStarted ? toggleTask : startTask}
        />
      }
    >
      <Touchable
        aria-label={t('nextSteps.suggestion', { title })}
        accessibilityHint={getMetaLabel(reasons)}
        onPress={openTask}
        style={styles.labels}
      >
        <Text variant={isPrimary ? 'button' : 'control'} numberOfLines={2}>
          {title}
        </Text>
        <MetaLine parts={reasons} />
      </Touchable>
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  labels: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    gap: 1,
    paddingVertical: 2,
  },
});
