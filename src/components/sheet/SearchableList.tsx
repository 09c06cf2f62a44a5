import Fuse from 'fuse.js';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, RowCard } from '../Card';
import { SearchField } from '../SearchField';
import { Text } from '../Text';

const MAX_ITEM_COUNT_WITHOUT_SEARCH = 8;
/** Enough rows to fill a tall phone on the first frame. */
const INITIAL_ITEM_COUNT = 18;
/** In viewport heights: the visible one, and two above and below. */
const MOUNTED_WINDOW_SIZE = 5;
const SEARCH_OPTIONS = {
  keys: ['label', 'description'],
  threshold: 0.2,
  ignoreLocation: true,
  ignoreDiacritics: true,
};

export interface SearchableItem {
  id: string;
  label: string;
  description?: string;
}

interface SearchableListProps<Item> {
  items: Item[];
  /** Shown when `items` is empty. */
  emptyMessage: string;
  renderRow: (item: Item) => ReactElement;
}

/** The virtualized rows of a picker sheet. A long list has a search field. */
export function SearchableList<Item extends SearchableItem>({
  items,
  emptyMessage,
  renderRow,
}: SearchableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const windowHeight = useWindowDimensions().height;
  const query = searchText.trim();
  const matches = query
    ? new Fuse(items, SEARCH_OPTIONS).search(query).map(match => match.item)
    : items;

  return (
    <>
      {(items.length > MAX_ITEM_COUNT_WITHOUT_SEARCH || searchText !== '') && (
        <SearchField
          variant="muted"
          label={t('common.findByName')}
          text={searchText}
          onChangeText={setSearchText}
        />
      )}
      {/* The sheet is as high as its content, and must not shrink at each keystroke. */}
      <View style={query !== '' && { minHeight: windowHeight / 2 }}>
        {matches.length > 0 ? (
          <RowCard isMuted>
            <FlatList
              data={matches}
              renderItem={({ item }) => renderRow(item)}
              ItemSeparatorComponent={Divider}
              initialNumToRender={INITIAL_ITEM_COUNT}
              windowSize={MOUNTED_WINDOW_SIZE}
              removeClippedSubviews={false}
            />
          </RowCard>
        ) : (
          <Text variant="control" color="mutedText" align="center" style={styles.message}>
            {query ? t('search.noMatchesTitle') : emptyMessage}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ message: { paddingVertical: 16 } });
