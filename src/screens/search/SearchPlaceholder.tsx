import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/SkeletonRows';

interface SearchPlaceholderProps {
  typedQuery: string;
  searchedQuery: string;
  isBaseSearch: boolean;
  isIndexing: boolean;
}

/** Stands in for the results. It is compact, so that it stays above the keyboard. */
export function SearchPlaceholder({
  typedQuery,
  searchedQuery,
  isBaseSearch,
  isIndexing,
}: SearchPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  if (typedQuery === '') {
    return (
      <EmptyState
        isCompact
        icon="magnify"
        title={t('search.promptTitle')}
        message={t(isBaseSearch ? 'search.basePrompt' : 'search.workspacePrompt')}
      />
    );
  }
  if (searchedQuery === '') {
    return <SkeletonRows />;
  }
  return (
    <EmptyState
      isCompact
      icon="text-search"
      title={t('search.noMatchesTitle')}
      message={t(isIndexing ? 'search.indexingMessage' : 'search.noMatchesMessage')}
    />
  );
}
