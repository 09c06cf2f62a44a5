import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputInstance, View } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import { ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { TextField, WRAPPING_LINE_PROPS } from '../../components/TextField';
import { useShowToast } from '../../components/ToastProvider';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { createTask } from '../../store/tasks/taskActions';
import { TaskFieldChips } from '../tasks/pickers/TaskFieldChips';
import type { PickedFields } from '../tasks/pickers/useTaskPickers';

/** Kept on the device, so that dismissing the sheet loses nothing. */
const CAPTURE_TEXT = { key: 'captureText', defaultValue: '' };

export type CaptureDefaults = Pick<PickedFields, 'dueDate' | 'projectId'>;

export function CaptureSheet({ defaults }: { defaults: CaptureDefaults }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const input = useRef<TextInputInstance>(null);
  const [text, setText] = useLocalValue(CAPTURE_TEXT);
  const [fields, setFields] = useState<PickedFields>(defaults);
  const title = text.trim();

  const saveTask = (): void => {
    if (title === '') {
      return;
    }
    const taskId = createTask(store, { ...fields, title });
    setText('');
    closeSheet();
    showToast({
      message: t('capture.added'),
      actions: [
        { label: t('common.open'), onPress: () => navigation.navigate('Task', { taskId }) },
      ],
    });
  };

  return (
    <>
      <TextField
        {...WRAPPING_LINE_PROPS}
        ref={input}
        autoFocus
        label={t('capture.input')}
        maxLength={MAX_TITLE_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveTask}
        style={styles.input}
      />
      <View style={styles.controls}>
        <View style={styles.chips}>
          <ChipRow>
            <TaskFieldChips
              names={['due', 'project', 'priority']}
              fields={fields}
              onChange={changes => setFields(current => ({ ...current, ...changes }))}
              onPickerClosed={() => input.current?.focus()}
            />
          </ChipRow>
        </View>
        <IconButton
          icon="arrow-up"
          label={t('common.save')}
          variant="primary"
          isDisabled={title === ''}
          onPress={saveTask}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 56, fontSize: 18, lineHeight: 26 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  chips: { flex: 1 },
});
