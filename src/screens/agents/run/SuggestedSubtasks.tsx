import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Task } from '../../../api/types';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useSelector, useWorkspace } from '../../../context/WorkspaceProvider';
import { createSubtasks } from '../../../store/tasks/taskActions';
import { selectSubtasks } from '../../../store/tasks/taskSelectors';
import { GUTTERS, SIZES } from '../../../theme/tokens';

export function SuggestedSubtasks({
  parent,
  titles,
}: {
  parent: Task;
  titles: string[];
}): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const existingTitles = useSelector(state =>
    selectSubtasks(state, parent.id).map(subtask => subtask.title),
  );
  if (titles.length === 0) {
    return null;
  }
  const newTitles = titles.filter(title => !existingTitles.includes(title));
  const addAllAction = {
    label: t('agents.addAll'),
    onPress: () => createSubtasks(store, parent, newTitles),
  };

  return (
    <View>
      <View style={styles.header}>
        <SectionHeader
          title={t('agents.suggestedSubtasks')}
          action={newTitles.length > 1 ? addAllAction : undefined}
        />
      </View>
      {titles.map(title => (
        <View key={title} style={styles.row}>
          <Text variant="control" style={styles.title}>
            {title}
          </Text>
          {newTitles.includes(title) ? (
            <IconButton
              icon="plus"
              label={t('agents.addSubtask', { title })}
              variant="muted"
              onPress={() => createSubtasks(store, parent, [title])}
            />
          ) : (
            <Badge label={t('agents.added')} hue="green" />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The card already has the gutter that SectionHeader adds.
  header: { marginHorizontal: -GUTTERS.list, marginVertical: -4 },
  row: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, paddingVertical: 4 },
});
