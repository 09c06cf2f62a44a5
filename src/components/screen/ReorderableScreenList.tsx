import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { createStyles } from '../../theme/createStyles';
import { GUTTERS, RADII, SHADOWS, SIZES } from '../../theme/tokens';
import { Icon } from '../Icon';
import { getAccessibilityActionProps } from '../SwipeRow';
import { Touchable } from '../Touchable';
import { useContentInsets } from './screenInsets';

interface ReorderableScreenListProps<Item> {
  items: Item[];
  renderContent: (item: Item) => ReactNode;
  onReorder: (fromIndex: number, toIndex: number) => void;
  header?: ReactElement;
  footer?: ReactElement;
}

/** The content of a screen whose rows the user orders by dragging their handles. */
export function ReorderableScreenList<Item extends { id: string; title: string }>({
  items,
  renderContent,
  onReorder,
  header,
  footer,
}: ReorderableScreenListProps<Item>): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useContentInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ReorderableList
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => (
          <ReorderableRow
            title={item.title}
            onMove={offset =>
              onReorder(index, Math.min(Math.max(index + offset, 0), items.length - 1))
            }
          >
            {renderContent(item)}
          </ReorderableRow>
        )}
        onReorder={({ from, to }) => onReorder(from, to)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
      />
    </KeyboardAvoidingView>
  );
}

function ReorderableRow({
  title,
  onMove,
  children,
}: PropsWithChildren<{ title: string; onMove: (offset: number) => void }>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const moveActions = [
    { label: t('common.moveUp'), onPress: () => onMove(-1) },
    { label: t('common.moveDown'), onPress: () => onMove(1) },
  ];
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('common.reorderItem', { title })}
        {...getAccessibilityActionProps(moveActions)}
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon name="drag-vertical" size={22} color="mutedText" />
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  container: { flex: 1 },
  content: { paddingHorizontal: GUTTERS.card },
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 6,
    paddingHorizontal: 4,
    borderRadius: RADII.smallCard,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.card,
  },
  handle: {
    width: SIZES.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
