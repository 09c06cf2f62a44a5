import { ApiError } from '../../api/ApiError';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { type AsyncAction, useAsyncAction } from '../../hooks/useAsyncAction';
import { pullGoogleCalendar } from './pullGoogleCalendar';

type CommandName = 'connect' | 'disconnect' | 'pull';

/** Runs one command at a time. A command that has started finishes even if the user leaves the screen. */
export function useGoogleCalendarCommand(): AsyncAction<[CommandName]> {
  const { api, store, syncEngine } = useWorkspace();
  const { googleSignIn } = useServices();

  const commands: Record<CommandName, () => Promise<unknown>> = {
    async connect() {
      const webClientId = store.getState().capabilities?.googleWebClientId;
      if (!webClientId) {
        // The capabilities are unknown until the server has answered once.
        throw new ApiError('network_error');
      }
      const serverAuthCode = await googleSignIn.requestCalendarCode(webClientId);
      if (serverAuthCode) {
        await api.sendRequest((client, signal) =>
          client.POST('/google/connection', { body: { serverAuthCode }, signal }),
        );
      }
    },
    disconnect: () =>
      api.sendRequest((client, signal) => client.DELETE('/google/connection', { signal })),
    pull: () => pullGoogleCalendar(api),
  };

  return useAsyncAction(async (_signal, commandName: CommandName) => {
    await syncEngine.flushQueue();
    await commands[commandName]();
    await syncEngine.syncNow();
  });
}
