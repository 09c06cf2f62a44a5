import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ScrollViewProps, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useContentInsets } from '../../../components/screen/screenInsets';
import { KeyboardScrollView } from '../../../components/screen/ScreenScrollView';
import { Touchable } from '../../../components/Touchable';
import { BlockRow } from './BlockRow';
import type { NoteEditor } from './NoteEditor';

/**
 * The area below the last block. As an item instead of a footer, it gives an appended block an
 * index that is already mounted, so the block takes the focus in the same frame. No block id is empty.
 */
const END_ITEM = '';
const INITIAL_BLOCK_COUNT = 24;
/** In viewport heights. */
const MOUNTED_WINDOW_SIZE = 7;

const getItemKey = (blockId: string): string => `block:${blockId}`;
const renderScrollView = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <KeyboardScrollView {...props} keyboardDismissMode="interactive" />
);

interface BlockListProps {
  editor: NoteEditor;
  canEdit: boolean;
  header: ReactElement;
}

/** The note as one scrolling document. Only the blocks near the viewport are mounted. */
export function BlockList({ editor, canEdit, header }: BlockListProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useContentInsets();
  const list = useRef<FlatList<string>>(null);
  const blockIds = useStore(
    editor.draft.state,
    useShallow(state => state.blocks.map(block => block.id)),
  );
  const items = useMemo(() => [...blockIds, END_ITEM], [blockIds]);
  const requestedCaret = useStore(editor.focusState, state => state.requestedCaret);

  // After a long paste or an undo, the caret's block has to be scrolled to before it can mount.
  const scrollToUnmountedCaret = useCallback(() => {
    const index = blockIds.indexOf(requestedCaret?.blockId ?? END_ITEM);
    if (requestedCaret && index >= 0 && !editor.inputsByBlockId.has(requestedCaret.blockId)) {
      list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
    }
  }, [editor, blockIds, requestedCaret]);
  useEffect(scrollToUnmountedCaret, [scrollToUnmountedCaret]);

  const renderItem = ({ item }: { item: string }): ReactElement | null => {
    if (item !== END_ITEM) {
      return <BlockRow editor={editor} blockId={item} canEdit={canEdit} />;
    }
    return canEdit ? (
      <Touchable
        aria-label={t('notes.continueWriting')}
        onPress={() => editor.focusEnd()}
        style={styles.end}
      />
    ) : null;
  };

  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      renderScrollComponent={renderScrollView}
      ListHeaderComponent={header}
      initialNumToRender={INITIAL_BLOCK_COUNT}
      windowSize={MOUNTED_WINDOW_SIZE}
      removeClippedSubviews={false}
      onContentSizeChange={scrollToUnmountedCaret}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
      }
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 20 }, end: { height: 280 } });
