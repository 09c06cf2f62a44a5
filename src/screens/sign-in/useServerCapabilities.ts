import { useEffect, useState } from 'react';
import { ApiClient } from '../../api/ApiClient';
import type { Capabilities } from '../../api/types';
import { usePreferences } from '../../context/PreferencesProvider';
import { getBackoffDelayMs, waitForDelay } from '../../sync/backoff';

/** Retries until the server answers. Returns undefined if `signal` aborts first. */
async function fetchCapabilities(
  serverUrl: string,
  cancelSignal: AbortSignal,
): Promise<Capabilities | undefined> {
  const api = new ApiClient(serverUrl);
  for (let attempt = 1; !cancelSignal.aborted; attempt++) {
    try {
      return await api.sendRequest((client, signal) => client.GET('/capabilities', { signal }), {
        signal: cancelSignal,
      });
    } catch {
      await waitForDelay(getBackoffDelayMs(attempt), cancelSignal);
    }
  }
  return undefined;
}

/** The capabilities of the chosen server, or undefined until it has answered. */
export function useServerCapabilities(): Capabilities | undefined {
  const { serverUrl } = usePreferences();
  const [response, setResponse] = useState<{ serverUrl: string; capabilities: Capabilities }>();

  useEffect(() => {
    if (!serverUrl) {
      return undefined;
    }
    const controller = new AbortController();
    fetchCapabilities(serverUrl, controller.signal).then(capabilities => {
      if (capabilities) {
        setResponse({ serverUrl, capabilities });
      }
    });
    return () => controller.abort();
  }, [serverUrl]);

  return response?.serverUrl === serverUrl ? response.capabilities : undefined;
}
