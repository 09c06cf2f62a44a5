import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Schemas } from '../../api/types';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalValue } from '../../hooks/useLocalValue';
import { type LocalValue, selectLocalValue } from '../../store/localValues';

export type McpToken = Schemas['McpToken'];

interface McpTokenList {
  /** Null until the list has been loaded on this device. */
  tokens: McpToken[] | null;
  isOffline: boolean;
  errorMessage: string | null;
  loadTokens: () => void;
  removeToken: (id: string) => void;
}

/** Labels and dates only: a secret is never stored on the device. */
const CACHED_TOKENS: LocalValue<McpToken[] | null> = { key: 'mcpTokens', defaultValue: null };

/** The cached list, which is reloaded whenever the screen gains focus or the connection returns. */
export function useMcpTokens(): McpTokenList {
  const { api, store } = useWorkspace();
  const isFocused = useIsFocused();
  const isOffline = useSelector(state => state.connection === 'offline');
  const [tokens, setTokens] = useLocalValue(CACHED_TOKENS);
  const loading = useAsyncAction(async cancelSignal => {
    const { items } = await api.sendRequest(
      (client, signal) => client.GET('/mcp/tokens', { signal }),
      { signal: cancelSignal },
    );
    setTokens(items);
  });

  const startLoading = useEffectEvent(() => loading.run());
  useEffect(() => {
    if (isFocused && !isOffline) {
      startLoading();
    }
  }, [isFocused, isOffline]);

  const removeToken = (id: string): void => {
    // A response that is in flight may still contain the token.
    loading.cancel();
    const currentTokens = selectLocalValue(store.getState(), CACHED_TOKENS) ?? [];
    setTokens(currentTokens.filter(token => token.id !== id));
  };
  return {
    tokens,
    isOffline,
    errorMessage: loading.errorMessage,
    loadTokens: () => loading.run(),
    removeToken,
  };
}
