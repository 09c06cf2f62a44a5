import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectPendingItemCount } from '../../store/knowledge/knowledgeSelectors';
import { applyLocalEdits, searchTitles } from '../../store/search/localSearch';
import { type SearchResult, selectCanOpenRecord } from '../../store/search/searchSelectors';
import { useEditedRecordIds } from './useEditedRecordIds';

interface SearchResponse {
  /** The query of `results`. It lags behind the typed text, and is empty until the first response. */
  query: string;
  results: SearchResult[];
}

interface Search extends SearchResponse {
  isOffline: boolean;
  /** True while a knowledge item in the search's scope awaits indexing. */
  isIndexing: boolean;
  errorMessage: string | null;
  retry: () => void;
}

const DEBOUNCE_DELAY_MS = 150;
const EMPTY_RESPONSE: SearchResponse = { query: '', results: [] };

/** Searches as `text` changes. Offline or after a failure, it matches cached titles instead. */
export function useSearch(text: string, baseId: string | undefined): Search {
  const { api, store } = useWorkspace();
  const isFocused = useIsFocused();
  const isOffline = useSelector(state => state.connection === 'offline');
  const pendingItemCount = useSelector(state => selectPendingItemCount(state, baseId));
  const query = useDebouncedText(text);
  const editedIds = useEditedRecordIds();
  const [response, setResponse] = useState(EMPTY_RESPONSE);
  const body = { query, baseId };

  const showTitleResults = (): void =>
    setResponse({ query, results: searchTitles(store.getState(), body) });
  const showServerResults = async (signal: AbortSignal): Promise<void> => {
    try {
      const { results } = await api.sendRequest(
        (client, requestSignal) => client.POST('/search', { body, signal: requestSignal }),
        { signal },
      );
      if (!signal.aborted) {
        setResponse({
          query,
          results: applyLocalEdits(store.getState(), body, editedIds, results),
        });
      }
    } catch (error) {
      if (!signal.aborted) {
        showTitleResults();
      }
      throw error;
    }
  };
  const request = useAsyncAction(async signal => {
    if (query === '') {
      setResponse(EMPTY_RESPONSE);
    } else if (isOffline) {
      showTitleResults();
    } else {
      await showServerResults(signal);
    }
  });
  const runRequest = useEffectEvent(request.run);
  // Also runs on returning from a result, which may have been edited, and when an item gets indexed.
  useEffect(() => {
    if (isFocused) {
      runRequest();
    }
  }, [query, isOffline, isFocused, pendingItemCount]);

  const results = useSelector(state =>
    response.results.filter(result =>
      selectCanOpenRecord(state, result.entityType, result.entityId),
    ),
  );
  return {
    query: response.query,
    results,
    isOffline,
    isIndexing: pendingItemCount > 0,
    errorMessage: request.errorMessage,
    retry: request.run,
  };
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}
