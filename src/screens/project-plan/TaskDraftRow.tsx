import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { getMetaLabel, MetaLine, type MetaPart } from '../../components/MetaLine';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useDescribePriority } from '../tasks/pickers/useDescribePriority';
import type { TaskDraft } from './planDraft';

interface TaskDraftRowProps {
  draft: TaskDraft;
  onEdit: () => void;
  onLongPress: () => void;
  onRemove: () => void;
}

export function TaskDraftRow({
  draft,
  onEdit,
  onLongPress,
  onRemove,
}: TaskDraftRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDue, formatDuration } = useFormatters();
  const { icon, iconTint, label: priorityLabel } = useDescribePriority()(draft.priority ?? 0);
  const title = draft.title || t('common.untitled');
  const meta: MetaPart[] = [
    { icon, iconTint, text: formatDue(draft) },
    draft.estimateMin ? { text: formatDuration(draft.estimateMin) } : null,
    draft.subtaskTitles.length > 0 && {
      text: t('tasks.subtaskCount', { count: draft.subtaskTitles.length }),
    },
  ];
  return (
    <>
      <Touchable
        aria-label={title}
        accessibilityHint={getMetaLabel([
          { text: `${t('tasks.priority')}: ${priorityLabel}` },
          ...meta,
        ])}
        onPress={onEdit}
        onLongPress={onLongPress}
        style={styles.content}
      >
        <Text numberOfLines={2}>{title}</Text>
        <MetaLine parts={meta} />
      </Touchable>
      <IconButton icon="close" label={t('common.removeItem', { title })} onPress={onRemove} />
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: 1, paddingVertical: 10 } });
