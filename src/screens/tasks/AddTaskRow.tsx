import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineAddRow } from '../../components/InlineAddRow';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { createTask } from '../../store/tasks/taskActions';
import { GUTTERS } from '../../theme/tokens';

/** A null `projectId` adds to the Inbox. */
export function AddTaskRow({ projectId }: { projectId: string | null }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  return (
    <View style={styles.row}>
      <InlineAddRow
        label={t('tasks.add')}
        onAdd={title => createTask(store, { title, projectId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GUTTERS.list, paddingVertical: 4 } });
