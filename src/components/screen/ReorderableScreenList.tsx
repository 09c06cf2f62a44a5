import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import ReorderableList from 'react-native-reorderable-list';
import { createStyles } from '../../theme/createStyles';
import { GUTTERS, RADII } from '../../theme/tokens';
import { ReorderableRow } from './ReorderableRow';
import { useContentInsets } from './screenInsets';

/** The library's default makes the dragged row translucent. */
const CELL_ANIMATIONS = { opacity: 1 };

interface ReorderableScreenListProps<Item> {
  items: Item[];
  /** Pass `startDrag` as the content's `onLongPress`. */
  renderContent: (item: Item, startDrag: () => void) => ReactNode;
  onDragStart: () => void;
  onReorder: (fromIndex: number, toIndex: number) => void;
  header?: ReactElement;
  /** A fixed last row of the card. */
  footerRow?: ReactElement;
}

/** The content of a screen whose rows the user orders by dragging. */
export function ReorderableScreenList<Item extends { id: string; title: string }>({
  items,
  renderContent,
  onDragStart,
  onReorder,
  header,
  footerRow,
}: ReorderableScreenListProps<Item>): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useContentInsets();
  const lastIndex = items.length - 1;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ReorderableList
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => (
          <ReorderableRow
            title={item.title}
            isFirst={index === 0}
            isLast={index === lastIndex && !footerRow}
            onDragStart={onDragStart}
            onMove={offset => onReorder(index, Math.min(Math.max(index + offset, 0), lastIndex))}
            renderContent={startDrag => renderContent(item, startDrag)}
          />
        )}
        onReorder={({ from, to }) => onReorder(from, to)}
        shouldUpdateActiveItem
        cellAnimations={CELL_ANIMATIONS}
        // Without the offset, autoscroll would start only under the screen's header and footer.
        autoscrollThresholdOffset={{ start: top, end: bottom }}
        ListHeaderComponent={header}
        ListFooterComponent={footerRow}
        ListFooterComponentStyle={[styles.footerRow, items.length === 0 && styles.onlyRow]}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(palette => ({
  container: { flex: 1 },
  content: { paddingHorizontal: GUTTERS.card },
  footerRow: {
    paddingVertical: 4,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    backgroundColor: palette.surface,
  },
  onlyRow: { borderRadius: RADII.card },
}));
