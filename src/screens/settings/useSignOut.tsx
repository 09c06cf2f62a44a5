import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/sheet/useConfirm';
import { useSession } from '../../context/SessionProvider';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { type AsyncAction, useAsyncAction } from '../../hooks/useAsyncAction';
import { selectDraftTexts, selectUnsavedWork } from '../../store/unsavedWork';
import { UnsavedWorkCard } from './UnsavedWorkCard';

/** Sends the queue, then signs out and clears the device. It asks first if that would lose work. */
export function useSignOut(): AsyncAction<[]> {
  const { t } = useTranslation();
  const { store, api, syncEngine, eraseData } = useWorkspace();
  const { endSession } = useSession();
  const confirm = useConfirm();

  const confirmDataLoss = async (): Promise<boolean> => {
    const work = selectUnsavedWork(store.getState());
    return (
      Object.values(work).every(count => count === 0) ||
      confirm({
        title: t('settings.signOutTitle'),
        message: t('settings.signOutMessage'),
        details: <UnsavedWorkCard work={work} draftTexts={selectDraftTexts(store.getState())} />,
        confirmLabel: t('settings.signOut'),
        isDestructive: true,
      })
    );
  };

  return useAsyncAction(async cancelSignal => {
    // Mutations that cannot be sent stay in the queue, and the confirmation counts them.
    await Promise.allSettled([syncEngine.flushQueue(cancelSignal)]);
    if (!cancelSignal.aborted && (await confirmDataLoss())) {
      // Signing out works offline too; the server's session then expires by itself.
      await Promise.allSettled([
        eraseData(),
        endSession('userRequest'),
        api.sendRequest((client, signal) => client.POST('/auth/sign-out', { signal })),
      ]);
    }
  });
}
