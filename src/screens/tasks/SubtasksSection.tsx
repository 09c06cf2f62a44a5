import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Role } from '../../../server/src/domain/roles';
import type { Task } from '../../api/types';
import { Caption, RowCard } from '../../components/Card';
import { InlineAddRow } from '../../components/InlineAddRow';
import { MetaLine } from '../../components/MetaLine';
import { getAccessibilityActionProps } from '../../components/SwipeRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { createSubtasks } from '../../store/tasks/taskActions';
import { selectSubtasks } from '../../store/tasks/taskSelectors';
import { SIZES } from '../../theme/tokens';
import { TaskCheckRing } from './TaskCheckRing';
import { useTaskMeta } from './useTaskMeta';
import { useTaskRowActions } from './useTaskRowActions';

export function SubtasksSection({ parent, role }: { parent: Task; role: Role }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const subtasks = useSelector(state => selectSubtasks(state, parent.id));
  const canEdit = role !== 'viewer';
  if (subtasks.length === 0 && !canEdit) {
    return null;
  }
  const progress = t('common.partOfTotal', {
    part: subtasks.filter(subtask => subtask.status === 'done').length,
    total: subtasks.length,
  });

  return (
    <>
      {subtasks.length > 0 && <Caption>{`${t('tasks.subtasks')} · ${progress}`}</Caption>}
      <RowCard>
        {subtasks.map(subtask => (
          <SubtaskRow key={subtask.id} subtask={subtask} role={role} />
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

function SubtaskRow({ subtask, role }: { subtask: Task; role: Role }): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const meta = useTaskMeta(subtask, { isProjectList: true });
  const { swipeActions, openMenu } = useTaskRowActions(subtask, role);
  const isDone = subtask.status === 'done';
  return (
    <View style={styles.row}>
      <TaskCheckRing task={subtask} canEdit={role !== 'viewer'} />
      <Touchable
        {...getAccessibilityActionProps(swipeActions)}
        onPress={() => navigation.navigate('Task', { taskId: subtask.id })}
        onLongPress={openMenu}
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
