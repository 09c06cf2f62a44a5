import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Task } from '../../api/types';
import { Button } from '../../components/Button';
import { MetaLine } from '../../components/MetaLine';
import { ReorderableScreenList } from '../../components/screen/ReorderableScreenList';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import type { ScreenProps } from '../../navigation/routes';
import { reorderTasks } from '../../store/tasks/taskActions';
import { useTaskMeta } from '../tasks/useTaskMeta';
import { selectReorderableTasks } from './useReorderActions';

export function ReorderTasksScreen({ route, navigation }: ScreenProps<'ReorderTasks'>): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { haptics } = useServices();
  const tasks = useSelector(state => selectReorderableTasks(state, route.params));

  return (
    <Screen
      title={t('parentTaskId' in route.params ? 'tasks.reorderSubtasks' : 'projects.reorder')}
      leading="close"
      footer={<Button label={t('common.done')} isWide onPress={navigation.goBack} />}
    >
      <ReorderableScreenList
        items={tasks}
        onDragStart={() => haptics.playHaptic('impact')}
        onReorder={(fromIndex, toIndex) => reorderTasks(store, tasks, fromIndex, toIndex)}
        renderContent={(task, startDrag) => <TaskLabels task={task} onLongPress={startDrag} />}
      />
    </Screen>
  );
}

function TaskLabels({ task, onLongPress }: { task: Task; onLongPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const meta = useTaskMeta(task, { isProjectList: true });
  return (
    <Touchable role="none" onLongPress={onLongPress} style={styles.labels}>
      <Text color={task.status === 'done' ? 'mutedText' : 'text'} numberOfLines={2}>
        {task.title || t('common.untitled')}
      </Text>
      <MetaLine parts={meta} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  labels: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 1,
    paddingVertical: 10,
    paddingRight: 10,
  },
});
