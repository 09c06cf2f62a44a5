import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { type AsyncAction, useAsyncAction } from '../../hooks/useAsyncAction';

/** Opens a file in the share sheet, from where the user can save it or open it in another app. */
export function useShareMedia(): AsyncAction<[mediaId: string]> {
  const { shareSheet } = useServices();
  const { mediaFiles } = useWorkspace();
  return useAsyncAction(async (signal, mediaId: string) =>
    shareSheet.shareFile(await mediaFiles.getLocalFile(mediaId, { signal })),
  );
}
