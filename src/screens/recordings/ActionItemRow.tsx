import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import type { ActionItem } from '../../domain/recordings';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectRole } from '../../store/access';
import { addActionItemAsTask } from '../../store/recordings/recordingActions';
import { selectTask } from '../../store/tasks/taskSelectors';
import { SIZES } from '../../theme/tokens';
import { TaskCheckRing } from '../tasks/TaskCheckRing';

interface ActionItemRowProps {
  item: ActionItem;
  projectId: string | null;
}

/** A suggestion until it is added, and then the task itself. */
export function ActionItemRow({ item, projectId }: ActionItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const task = useSelector(state => selectTask(state, item.id));
  const role = useSelector(state => task && selectRole(state, task));

  if (!task) {
    return (
      <View style={styles.row}>
        <Icon name="arrow-right-thin" size={SIZES.ring} color="mutedText" />
        <Text style={styles.title}>{item.title}</Text>
        <Chip
          label={t('recordings.addTask')}
          accessibilityLabel={`${t('recordings.addTask')}: ${item.title}`}
          onPress={() => addActionItemAsTask(store, item, projectId)}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <TaskCheckRing task={task} canEdit={role !== 'viewer'} />
      <Touchable
        onPress={() => navigation.navigate('Task', { taskId: task.id })}
        style={[styles.row, styles.link]}
      >
        <Text style={styles.title}>{task.title}</Text>
        <Badge hue="green" label={t('recordings.added')} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.formRow, flexDirection: 'row', alignItems: 'center', gap: 12 },
  link: { flex: 1 },
  title: { flex: 1, paddingVertical: 10 },
});
