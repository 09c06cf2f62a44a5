import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import { ChipRow } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { InlineAddRow } from '../../components/InlineAddRow';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { TextField, WRAPPING_LINE_PROPS } from '../../components/TextField';
import { SIZES } from '../../theme/tokens';
import { TaskFieldChips } from '../tasks/pickers/TaskFieldChips';
import type { TaskDraft } from './planDraft';

export function TaskDraftSheet({
  initialDraft,
  onChange,
}: {
  initialDraft: TaskDraft;
  onChange: (draft: TaskDraft) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initialDraft);
  const changeDraft = (changes: Partial<TaskDraft>): void => {
    setDraft({ ...draft, ...changes });
    onChange({ ...draft, ...changes });
  };
  const replaceSubtask = (index: number, newTitles: string[]): void =>
    changeDraft({
      subtaskTitles: draft.subtaskTitles.flatMap((title, otherIndex) =>
        otherIndex === index ? newTitles : [title],
      ),
    });

  return (
    <>
      <SheetHeader title={t('projectPlan.editTask')} hasDoneButton />
      <TextField
        {...WRAPPING_LINE_PROPS}
        label={t('tasks.title')}
        autoFocus={initialDraft.title === ''}
        maxLength={MAX_TITLE_LENGTH}
        value={draft.title}
        onChangeText={title => changeDraft({ title })}
        style={styles.title}
      />
      <ChipRow>
        <TaskFieldChips
          names={['due', 'priority', 'estimate']}
          fields={draft}
          onChange={changeDraft}
        />
      </ChipRow>
      <View>
        {draft.subtaskTitles.map((title, index) => (
          <View key={index} style={styles.subtask}>
            <Icon name="circle-outline" size={SIZES.ring} color="mutedText" />
            <TextField
              {...WRAPPING_LINE_PROPS}
              label={t('tasks.subtask')}
              maxLength={MAX_TITLE_LENGTH}
              value={title}
              onChangeText={text => replaceSubtask(index, [text])}
              style={styles.subtaskTitle}
            />
            <IconButton
              icon="close"
              label={t('common.removeItem', { title })}
              onPress={() => replaceSubtask(index, [])}
            />
          </View>
        ))}
        <InlineAddRow
          label={t('tasks.addSubtask')}
          onAdd={title => changeDraft({ subtaskTitles: [...draft.subtaskTitles, title] })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 18, lineHeight: 26 },
  subtask: { flexDirection: 'row', alignItems: 'center', gap: 12, marginRight: -12 },
  subtaskTitle: { flex: 1, paddingTop: 11, paddingBottom: 11 },
});
