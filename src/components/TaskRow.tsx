import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Task } from '../api/types';
import { createStyles } from '../theme/createStyles';
import { GUTTERS, SIZES } from '../theme/tokens';
import { CheckRing } from './CheckRing';
import type { Action } from './IconButton';
import { MetaLine, type MetaPart } from './MetaLine';
import { getAccessibilityActionProps, SwipeRow } from './SwipeRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TaskRowProps {
  title: string;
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
          <View style={styles.labels}>
            <Text
              color={isDone ? 'mutedText' : 'text'}
              numberOfLines={2}
              style={isDone && styles.doneTitle}
            >
              {title}
            </Text>
            <MetaLine parts={meta} />
          </View>
          {badge}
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
  labels: { flex: 1, gap: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
}));
