import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/sheet/useConfirm';
import { useSession } from '../../context/SessionProvider';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { selectPendingUploads } from '../../store/media/mediaSelectors';
import { selectActiveRecordingId } from '../../store/recordings/recordingSelectors';

/** Returns a function that signs out and clears the device, after asking if that would lose changes. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { store, api, eraseData } = useWorkspace();
  const { endSession } = useSession();
  const confirm = useConfirm();

  return async () => {
    const state = store.getState();
    const count =
      state.pendingMutations.length +
      state.rejectedChanges.length +
      selectPendingUploads(state).length +
      (selectActiveRecordingId(state) === null ? 0 : 1);
    const confirmation = {
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage', { count }),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    };
    if (count > 0 && !(await confirm(confirmation))) {
      return;
    }
    // Signing out works offline too; the server's session then expires by itself.
    await Promise.allSettled([
      eraseData(),
      endSession(),
      api.sendRequest((client, signal) => client.POST('/auth/sign-out', { signal })),
    ]);
  };
}
