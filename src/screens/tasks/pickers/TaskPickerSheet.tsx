import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Task } from '../../../api/types';
import { getMetaLabel, MetaLine } from '../../../components/MetaLine';
import { SearchableList } from '../../../components/sheet/SearchableList';
import { useCloseSheet } from '../../../components/sheet/sheetContexts';
import { SheetHeader } from '../../../components/sheet/SheetHeader';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTaskMeta } from '../useTaskMeta';

interface TaskPickerSheetProps extends PropsWithChildren {
  title: string;
  tasks: Task[];
  emptyMessage: string;
  onSelect: (task: Task) => void;
}

/** Chooses one of `tasks` and closes. `children` appear above the list. */
export function TaskPickerSheet({
  title,
  tasks,
  emptyMessage,
  onSelect,
  children,
}: TaskPickerSheetProps): ReactNode {
  const closeSheet = useCloseSheet();
  const selectTask = (task: Task): void => {
    closeSheet();
    onSelect(task);
  };
  return (
    <>
      <SheetHeader title={title} />
      {children}
      <SearchableList
        items={tasks.map(task => ({ id: task.id, label: task.title, task }))}
        emptyMessage={emptyMessage}
        renderRow={({ task }) => <TaskOptionRow task={task} onPress={() => selectTask(task)} />}
      />
    </>
  );
}

function TaskOptionRow({ task, onPress }: { task: Task; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const meta = useTaskMeta(task, {});
  const title = task.title || t('common.untitled');
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={getMetaLabel(meta)}
      onPress={onPress}
      style={styles.row}
    >
      <Text numberOfLines={2}>{title}</Text>
      <MetaLine parts={meta} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10, gap: 1 } });
