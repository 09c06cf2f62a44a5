import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Task } from '../../api/types';
import { Caption, RowCard } from '../../components/Card';
import { InlineAddRow } from '../../components/InlineAddRow';
import { MetaLine } from '../../components/MetaLine';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { createSubtasks } from '../../store/tasks/taskActions';
import { selectSubtasks } from '../../store/tasks/taskSelectors';
import { SIZES } from '../../theme/tokens';
import { TaskCheckRing } from './TaskCheckRing';
import { useTaskMeta } from './useTaskMeta';

export function SubtasksSection({
  parent,
  canEdit,
}: {
  parent: Task;
  canEdit: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const subtasks = useSelector(state => selectSubtasks(state, parent.id));
  if (subtasks.length === 0 && !canEdit) {
    return null;
  }
  const progress = t('common.partOfTotal', {
    part: subtasks.filter(subtask => subtask.status === 'done').length,
    total: subtasks.length,
  });

  return (
    <>
      <Caption>
        {subtasks.length > 0 ? `${t('tasks.subtasks')} · ${progress}` : t('tasks.subtasks')}
      </Caption>
      <RowCard>
        {subtasks.map(subtask => (
          <SubtaskRow key={subtask.id} subtask={subtask} canEdit={canEdit} />
        ))}
        {canEdit && (
          <InlineAddRow
            label={t('tasks.addSubtask')}
            onAdd={title => createSubtasks(store, parent, [title])}
          />
        )}
      </RowCard>
    </>
  );
}

function SubtaskRow({ subtask, canEdit }: { subtask: Task; canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const meta = useTaskMeta(subtask, { isProjectList: true });
  const isDone = subtask.status === 'done';
  return (
    <View style={styles.row}>
      <TaskCheckRing task={subtask} canEdit={canEdit} />
      <Touchable
        onPress={() => navigation.navigate('Task', { taskId: subtask.id })}
        style={styles.content}
      >
        <Text color={isDone ? 'mutedText' : 'text'} style={isDone && styles.doneTitle}>
          {subtask.title || t('common.untitled')}
        </Text>
        <MetaLine parts={meta} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { flex: 1, minHeight: SIZES.formRow, justifyContent: 'center', paddingVertical: 10 },
  doneTitle: { textDecorationLine: 'line-through' },
});
