import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import type { Task } from '../../api/types';
import { AutosaveField } from '../../components/AutosaveField';
import { Card } from '../../components/Card';
import { WRAPPING_LINE_PROPS } from '../../components/TextField';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { updateTask } from '../../store/tasks/taskActions';
import { TaskCheckRing } from './TaskCheckRing';

export function TaskTitleCard({ task, canEdit }: { task: Task; canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  return (
    <Card style={styles.card}>
      <TaskCheckRing task={task} canEdit={canEdit} />
      <View style={styles.fields}>
        <AutosaveField
          {...WRAPPING_LINE_PROPS}
          label={t('tasks.title')}
          variant="cardTitle"
          maxLength={MAX_TITLE_LENGTH}
          readOnly={!canEdit}
          savedValue={task.title}
          onSave={title => updateTask(store, task.id, { title }, { isAutosave: true })}
          style={styles.title}
        />
        {(canEdit || task.notes !== null) && (
          <AutosaveField
            multiline
            label={t('tasks.notes')}
            variant="control"
            color="secondaryText"
            maxLength={MAX_TEXT_LENGTH}
            readOnly={!canEdit}
            savedValue={task.notes ?? ''}
            onSave={notes =>
              updateTask(store, task.id, { notes: notes || null }, { isAutosave: true })
            }
            style={styles.notes}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 6 },
  fields: { flex: 1 },
  title: { paddingTop: 11, paddingBottom: 8 },
  notes: { paddingBottom: 12 },
});
