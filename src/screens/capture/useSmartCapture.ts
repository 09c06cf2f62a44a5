import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useAiAccess } from '../../hooks/useAiAccess';
import { type AsyncAction, useAsyncAction } from '../../hooks/useAsyncAction';
import { useSendAiRequest } from '../../hooks/useSendAiRequest';
import { createCapture } from '../../store/captures/captureActions';

/** Asks the model to split a text, and stores its drafts in a new capture. */
export function useSmartCapture(
  defaultProjectId: string | null,
  onCreated: (captureId: string) => void,
): AsyncAction<[text: string]> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const requestAiAccess = useAiAccess();
  const sendAiRequest = useSendAiRequest();

  const request = useAsyncAction(async (cancelSignal, text: string) => {
    const proposal = await sendAiRequest(
      (client, signal) => client.POST('/ai/capture', { body: { text }, signal }),
      cancelSignal,
    );
    const drafts = proposal.drafts.map(draft => ({
      ...draft,
      projectId: draft.projectId ?? defaultProjectId,
    }));
    onCreated(createCapture(store, text, drafts));
  });

  const runWithAccess = async (text: string): Promise<void> => {
    const hasAccess = await requestAiAccess({
      categories: ['tasks'],
      message: t('capture.consentMessage'),
      items: [
        { icon: 'text', label: t('capture.consentText') },
        { icon: 'folder-outline', label: t('capture.consentProjects') },
      ],
    });
    if (hasAccess) {
      await request.run(text);
    }
  };
  return { ...request, run: runWithAccess };
}
