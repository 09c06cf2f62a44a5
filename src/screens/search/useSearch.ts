import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createTitleSearch } from '../../store/search/createTitleSearch';
import { type SearchResult, selectCanOpenRecord } from '../../store/search/searchSelectors';

interface Search {
  /** The query that `results` answer. It lags behind the typed text, and is empty until the first answer. */
  query: string;
  results: SearchResult[];
  isOffline: boolean;
  errorMessage: string | null;
  retry: () => void;
}

type Answer = Pick<Search, 'query' | 'results'>;

const DEBOUNCE_DELAY_MS = 150;
const NO_ANSWER: Answer = { query: '', results: [] };

/** Searches as `text` changes. Offline or after a failure, it matches cached titles instead. */
export function useSearch(text: string, baseId: string | undefined): Search {
  const { api, store } = useWorkspace();
  const isFocused = useIsFocused();
  const isOffline = useSelector(state => state.connection === 'offline');
  const query = useDebouncedText(text);
  const [serverAnswer, setServerAnswer] = useState(NO_ANSWER);

  const request = useAsyncAction(async signal => {
    const { results } =
      query === '' || isOffline
        ? NO_ANSWER
        : await api.sendRequest(
            (client, requestSignal) =>
              client.POST('/search', { body: { query, baseId }, signal: requestSignal }),
            { signal },
          );
    if (!signal.aborted) {
      setServerAnswer(isOffline ? NO_ANSWER : { query, results });
    }
  });
  const runRequest = useEffectEvent(request.run);
  // Also runs on returning from a result, which may have been edited.
  useEffect(() => {
    if (isFocused) {
      runRequest();
    }
  }, [query, isOffline, isFocused]);

  const usesCache = isOffline || request.errorCode !== null;
  const searchTitles = useMemo(
    () => (usesCache ? createTitleSearch(store.getState(), baseId) : undefined),
    [usesCache, store, baseId],
  );
  const answer = useMemo(
    () => (searchTitles && query !== '' ? { query, results: searchTitles(query) } : serverAnswer),
    [searchTitles, query, serverAnswer],
  );
  const results = useSelector(state =>
    answer.results.filter(result => selectCanOpenRecord(state, result.entityType, result.entityId)),
  );
  return {
    query: answer.query,
    results,
    isOffline,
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
