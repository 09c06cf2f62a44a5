import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { FlatList, RefreshControl, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { GUTTERS } from '../../theme/tokens';
import { SectionHeader, type SectionHeaderProps } from '../SectionHeader';
import { useContentInsets } from './screenInsets';
import { KeyboardScrollView } from './ScreenScrollView';

export interface ListItem {
  key: string;
  element: ReactNode;
}

export function buildSectionItem(key: string, props: SectionHeaderProps): ListItem {
  return { key: `section:${key}`, element: <SectionHeader {...props} /> };
}

/** A header followed by `items`, or nothing if there are none. */
export function buildSection(
  key: string,
  header: SectionHeaderProps,
  items: ListItem[],
): ListItem[] {
  return items.length > 0 ? [buildSectionItem(key, header), ...items] : [];
}

/** An item that is inset from the screen's edges, such as a card. */
export function buildInsetItem(key: string, content: ReactNode): ListItem {
  return { key, element: <View style={styles.inset}>{content}</View> };
}

const renderItem = ({ item }: { item: ListItem }): ReactElement => <>{item.element}</>;
const renderScrollView = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <KeyboardScrollView {...props} />
);

/** Enough rows to fill a tall phone on the first frame. */
const INITIAL_ITEM_COUNT = 18;
/** In viewport heights: the visible one, and two above and below. */
const MOUNTED_WINDOW_SIZE = 5;

/** The content of a list screen. Only the items near the viewport are mounted. */
export function ScreenList({
  items,
  onRefresh,
  onScroll,
}: {
  items: ListItem[];
  onRefresh?: () => Promise<void>;
  onScroll?: ScrollViewProps['onScroll'];
}): ReactNode {
  const { top, bottom } = useContentInsets();
  const list = useRef<FlatList<ListItem>>(null);
  useScrollToTop(list);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshList = (): void => {
    setIsRefreshing(true);
    onRefresh?.().finally(() => setIsRefreshing(false));
  };
  return (
    <FlatList
      ref={list}
      data={items}
      onScroll={onScroll}
      renderItem={renderItem}
      renderScrollComponent={renderScrollView}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={MOUNTED_WINDOW_SIZE}
      removeClippedSubviews={false}
      contentContainerStyle={{ paddingTop: top, paddingBottom: bottom }}
      // FlatList ignores its own onRefresh prop when renderScrollComponent is set.
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            progressViewOffset={top}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTERS.card, paddingBottom: 8, gap: 10 },
});
