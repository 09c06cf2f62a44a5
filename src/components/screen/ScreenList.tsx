import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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

// The key stops a recycled cell from carrying one item's state, such as typed text, over to another.
const renderItem = ({ item }: { item: ListItem }): ReactElement => (
  <Fragment key={item.key}>{item.element}</Fragment>
);
const getItemKey = (item: ListItem): string => item.key;
const SCROLL_ANCHORING = { disabled: true };

/** The content of a list screen. Only the items near the viewport are mounted. */
export function ScreenList({
  items,
  onRefresh,
}: {
  items: ListItem[];
  onRefresh?: () => Promise<void>;
}): ReactNode {
  const { top, bottom } = useContentInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshList = (): void => {
    setIsRefreshing(true);
    onRefresh?.().finally(() => setIsRefreshing(false));
  };
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      renderScrollComponent={KeyboardScrollView}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingTop: top, paddingBottom: bottom }}
      onRefresh={onRefresh && refreshList}
      refreshing={isRefreshing}
      progressViewOffset={top}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: GUTTERS.card, paddingBottom: 8, gap: 10 },
});
