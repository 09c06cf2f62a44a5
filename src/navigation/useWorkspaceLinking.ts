import type { LinkingOptions } from '@react-navigation/native';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionProvider';
import { buildNavigateAction, type WorkspaceRoutes } from './routes';

/** Any app can send a link, and a query string would set route parameters other than the id. */
const RECORD_LINK_PATTERN = /^[a-z]+:\/\/[a-z]+\/[\da-f-]{36}$/;

/** Opens links such as `daykeel://tasks/<id>` above the tabs. */
export function useWorkspaceLinking(): LinkingOptions<WorkspaceRoutes> {
  const { linkPrefixes } = useServices();
  const isSignedIn = Boolean(useSession().session);
  return useMemo(
    () => ({
      enabled: isSignedIn && linkPrefixes.length > 0,
      prefixes: linkPrefixes,
      filter: url => RECORD_LINK_PATTERN.test(url),
      getActionFromState: ({ routes }) => {
        const route = routes.at(-1);
        return route && buildNavigateAction(route.name, route.params);
      },
      config: {
        initialRouteName: 'Tabs',
        screens: {
          Task: 'tasks/:taskId',
          Project: 'projects/:projectId',
          Note: 'notes/:noteId',
          Event: 'events/:eventId',
        },
      },
    }),
    [isSignedIn, linkPrefixes],
  );
}
