import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Task } from '../api/types';
import { createStyles } from '../theme/createStyles';
import { GUTTERS, SIZES } from '../theme/tokens';
import { CheckRing } from './CheckRing';
import { type Highlight, HighlightedText } from './HighlightedText';
import type { Action } from './IconButton';
import { MetaLine, type MetaPart } from './MetaLine';
import { RowLabels } from './RowLabels';
import { getAccessibilityActionProps, SwipeRow } from './SwipeRow';
import { Touchable } from './Touchable';

interface TaskRowProps {
  title: string;
  titleHighlights?: Highlight[];
  /** Shown between the title and `meta`. */
  excerpt?: ReactNode;
  status: Task['status'];
  ringTint: string;
  meta: MetaPart[];
  /** Read after the title; it states what the row shows by colour alone. */
  accessibilityHint: string;
  badge?: ReactNode;
  swipeActions: Action[];
  onPress: () => void;
  onToggle?: () => void;
  onLongPress?: () => void;
}

export function TaskRow({
  title,
  titleHighlights,
  excerpt,
  status,
  ringTint,
  meta,
  accessibilityHint,
  badge,
  swipeActions,
  onPress,
  onToggle,
  onLongPress,
}: TaskRowProps): ReactNode {
  const styles = useStyles();
  const isDone = status === 'done';
  return (
    <SwipeRow actions={swipeActions}>
      <View style={styles.row}>
        <CheckRing
          label={title}
          isChecked={isDone}
          isInProgress={status === 'in_progress'}
          tint={ringTint}
          onToggle={onToggle}
        />
        <Touchable
          aria-label={title}
          accessibilityHint={accessibilityHint}
          {...getAccessibilityActionProps(swipeActions)}
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.content}
        >
          <RowLabels badge={badge}>
            <HighlightedText
              text={title}
              highlights={titleHighlights}
              color={isDone ? 'mutedText' : 'text'}
              numberOfLines={2}
              style={isDone && styles.doneTitle}
            />
            {excerpt}
            <MetaLine parts={meta} />
          </RowLabels>
        </Touchable>
      </View>
    </SwipeRow>
  );
}

const useStyles = createStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTERS.list,
    backgroundColor: palette.canvas,
  },
  content: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
  },
  doneTitle: { textDecorationLine: 'line-through' },
}));
