import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { createStyles } from '../../theme/createStyles';
import { GUTTERS, RADII, SHADOWS, SIZES } from '../../theme/tokens';
import { Icon } from '../Icon';
import { getAccessibilityActionProps } from '../SwipeRow';
import { Touchable } from '../Touchable';

interface ReorderableRowProps {
  title: string;
  isFirst: boolean;
  isLast: boolean;
  onDragStart: () => void;
  onMove: (offset: number) => void;
  renderContent: (startDrag: () => void) => ReactNode;
}

/** A row of the card that ReorderableScreenList draws. It becomes a card of its own during a drag. */
export function ReorderableRow({
  title,
  isFirst,
  isLast,
  onDragStart,
  onMove,
  renderContent,
}: ReorderableRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDragged = useIsActive();
  const activateDrag = useReorderableDrag();
  const startDrag = (): void => {
    activateDrag();
    onDragStart();
  };
  const moveActions = [
    { label: t('common.moveUp'), onPress: () => onMove(-1) },
    { label: t('common.moveDown'), onPress: () => onMove(1) },
  ];
  return (
    <View
      style={[
        styles.row,
        (isFirst || isDragged) && styles.first,
        (isLast || isDragged) && styles.last,
        isDragged && styles.dragged,
      ]}
    >
      <Touchable
        aria-label={t('common.reorderItem', { title })}
        {...getAccessibilityActionProps(moveActions)}
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon name="drag-vertical" size={22} color="mutedText" />
      </Touchable>
      {renderContent(startDrag)}
      {!isLast && !isDragged && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 8,
    backgroundColor: palette.surface,
  },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  dragged: { boxShadow: SHADOWS.thumb },
  handle: {
    width: SIZES.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  divider: {
    position: 'absolute',
    left: GUTTERS.list,
    right: GUTTERS.list,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: palette.border,
  },
}));
