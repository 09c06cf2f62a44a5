import { useEffect } from 'react';
import type { ApiClient } from '../../api/ApiClient';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { selectGoogleConnection } from '../../store/googleConnection';
import { useAppStateChange } from '../../utils/useAppStateChange';
import { pullGoogleCalendar } from './pullGoogleCalendar';

/** A failure is not shown: the server pulls every 15 minutes, and Settings has the last sync time. */
function pullInBackground(api: ApiClient): void {
  Promise.allSettled([pullGoogleCalendar(api)]);
}

/** Pulls a connected calendar on launch, on foreground and when the device comes back online. */
export function useGoogleCalendarPull(): void {
  const { api } = useWorkspace();
  const canPull = useSelector(
    state => state.connection === 'online' && selectGoogleConnection(state)?.status === 'connected',
  );

  useEffect(() => {
    if (canPull) {
      pullInBackground(api);
    }
  }, [api, canPull]);

  useAppStateChange(isActive => {
    if (isActive && canPull) {
      pullInBackground(api);
    }
  });
}
