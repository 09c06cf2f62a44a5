import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_SEARCH_RESULTS_PER_TYPE,
  SEARCH_ENTITY_TYPES,
  type SearchEntityType,
} from '../../../server/src/domain/search';
import { ChipStrip } from '../../components/ChipStrip';
import { FloatingButton } from '../../components/FloatingButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { buildInsetItem, ScreenList } from '../../components/screen/ScreenList';
import { SearchField } from '../../components/SearchField';
import { useSelector } from '../../context/WorkspaceProvider';
import type { ScreenProps } from '../../navigation/routes';
import type { SearchResult } from '../../store/search/searchSelectors';
import { SIZES } from '../../theme/tokens';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { buildResultItems } from './buildResultItems';
import { SearchPlaceholder } from './SearchPlaceholder';
import { useSearch } from './useSearch';

type Filter = SearchEntityType | 'all';

const FILTERS: Filter[] = ['all', ...SEARCH_ENTITY_TYPES];

function filterResults(results: SearchResult[], filter: Filter): SearchResult[] {
  return results.filter(result => filter === 'all' || result.entityType === filter);
}

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactNode {
  const { baseId } = route.params;
  const { t } = useTranslation();
  const base = useSelector(state => state.records.knowledgeBase.get(baseId ?? ''));
  const [text, setText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<Filter>('all');
  const typedQuery = text.trim();
  const search = useSearch(typedQuery, baseId);
  const results = typedQuery === '' ? [] : search.results;
  useAnnouncement(search.query && t('search.resultCount', { count: search.results.length }));

  const filterOptions = FILTERS.map(key => ({
    key,
    label: t(`search.filters.${key}`),
    count: filterResults(results, key).length,
  })).filter(option => option.count > 0);
  const filter = filterOptions.some(option => option.key === selectedFilter)
    ? selectedFilter
    : 'all';

  const items = buildResultItems(filterResults(results, filter), t, () =>
    setSelectedFilter('task'),
  );
  if (items.length === 0) {
    items.push({
      key: 'placeholder',
      element: (
        <SearchPlaceholder
          typedQuery={typedQuery}
          searchedQuery={search.query}
          isBaseSearch={baseId !== undefined}
          isIndexing={search.isIndexing}
        />
      ),
    });
  }
  const isTruncated = filterOptions.some(
    ({ key, count }) =>
      key !== 'all' && [key, 'all'].includes(filter) && count >= MAX_SEARCH_RESULTS_PER_TYPE,
  );
  if (isTruncated) {
    items.push(
      buildInsetItem('limit', <Notice hue="gray" icon="magnify" message={t('search.truncated')} />),
    );
  }
  if (search.isOffline) {
    items.unshift(
      buildInsetItem(
        'notice',
        <Notice hue="gray" icon="cloud-off-outline" message={t('search.offline')} />,
      ),
    );
  } else if (search.errorMessage) {
    items.unshift(
      buildInsetItem(
        'notice',
        <Notice
          message={`${search.errorMessage} ${t('search.titlesOnly')}`}
          action={{ label: t('common.retry'), onPress: search.retry }}
        />,
      ),
    );
  }

  return (
    <Screen
      leading="none"
      title={t('search.title')}
      subtitle={base?.name}
      header={
        baseId === undefined &&
        results.length > 0 && (
          <ChipStrip options={filterOptions} selectedKey={filter} onSelect={setSelectedFilter} />
        )
      }
      footer={
        <>
          <View style={styles.field}>
            <SearchField
              autoFocus
              label={t(baseId ? 'search.baseField' : 'search.workspaceField')}
              text={text}
              onChangeText={setText}
            />
          </View>
          <FloatingButton
            icon="close"
            label={t('common.close')}
            size={SIZES.button}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      {/* The key scrolls new results to the top. */}
      <ScreenList key={`${filter}:${search.query}`} items={items} />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
