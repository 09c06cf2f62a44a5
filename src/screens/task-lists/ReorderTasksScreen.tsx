import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ReorderableScreenList } from '../../components/screen/ReorderableScreenList';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import type { ScreenProps } from '../../navigation/routes';
import { reorderTasks } from '../../store/tasks/taskActions';
import { selectOrderedOpenTasks } from '../../store/tasks/taskSelectors';

export function ReorderTasksScreen({ route, navigation }: ScreenProps<'ReorderTasks'>): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { haptics } = useServices();
  const tasks = useSelector(state => selectOrderedOpenTasks(state, route.params.projectId));
  const moveTask = (fromIndex: number, toIndex: number): void => {
    haptics.playHaptic('selection');
    reorderTasks(store, tasks, fromIndex, toIndex);
  };

  return (
    <Screen
      title={t('projects.reorder')}
      leading="close"
      footer={<Button label={t('common.done')} isWide onPress={navigation.goBack} />}
    >
      <ReorderableScreenList
        items={tasks}
        onReorder={moveTask}
        renderContent={task => (
          <Text numberOfLines={2} style={styles.title}>
            {task.title || t('common.untitled')}
          </Text>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, paddingRight: 12 } });
