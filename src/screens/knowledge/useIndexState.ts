import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/ApiError';
import type { KnowledgeItem } from '../../api/types';
import type { Action } from '../../components/IconButton';
import { useShowToast } from '../../components/ToastProvider';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useAiConsent } from '../../hooks/useAiAccess';
import { type AsyncAction, useAsyncAction } from '../../hooks/useAsyncAction';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectUser } from '../../store/account';

type TextAction = Pick<Action, 'label' | 'onPress'>;

export interface IndexState {
  status: 'pending' | 'titleOnly' | 'limitReached' | 'failed';
  summary: string;
  explanation: string;
  /** Makes the content searchable without leaving the screen. */
  action?: TextAction;
  /** Opens the screen where the cause can be removed. */
  navigationAction?: TextAction;
}

/** Why an item's content is not searchable and what the user can do, or null if it is searchable. */
export function useIndexState({ id, indexStatus, indexReason }: KnowledgeItem): IndexState | null {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const requestConsent = useAiConsent();
  const retry = useRetryIndexing(id);
  const { aiEnabled, aiConsentCategories } = useSelector(selectUser);
  const needsConsent = indexReason === 'ai_consent_required';
  // The server indexes the item again as soon as it receives the consent.
  const hasNewConsent = needsConsent && aiEnabled && aiConsentCategories.includes('audio');

  const describeReason = (
    reason: NonNullable<typeof indexReason> | 'pending' | 'ai_disabled',
  ): Pick<IndexState, 'summary' | 'explanation'> => ({
    summary: t(`knowledge.reasons.${reason}.summary`),
    explanation: t(`knowledge.reasons.${reason}.explanation`),
  });

  if (indexStatus === 'pending' || retry.isRunning || hasNewConsent) {
    return { status: 'pending', ...describeReason('pending') };
  }
  if (indexReason === null) {
    return null;
  }
  if (indexStatus === 'failed') {
    const isLimitReached = indexReason === 'transcription_limit_reached';
    const plansAction = {
      label: t('media.seePlans'),
      onPress: () => navigation.navigate('Plans', { reachedLimit: 'transcriptionMinutes' }),
    };
    return {
      status: isLimitReached ? 'limitReached' : 'failed',
      ...describeReason(indexReason),
      action: { label: t('common.retry'), onPress: retry.run },
      navigationAction: isLimitReached ? plansAction : undefined,
    };
  }
  if (needsConsent && !aiEnabled) {
    return {
      status: 'titleOnly',
      ...describeReason('ai_disabled'),
      navigationAction: {
        label: t('media.openSettings'),
        onPress: () => navigation.navigate('Settings'),
      },
    };
  }
  const consentAction = {
    label: t('knowledge.allowTranscription'),
    onPress: () =>
      requestConsent({
        categories: ['audio'],
        message: t('knowledge.consentMessage'),
        items: [{ icon: 'waveform', label: t('knowledge.consentItem') }],
      }),
  };
  return {
    status: 'titleOnly',
    ...describeReason(indexReason),
    action: needsConsent ? consentAction : undefined,
  };
}

function useRetryIndexing(id: string): AsyncAction<[]> {
  const { t } = useTranslation();
  const { api, syncEngine } = useWorkspace();
  const showToast = useShowToast();
  return useAsyncAction(() =>
    api
      .sendRequest((client, signal) =>
        client.POST('/knowledge-items/{id}/retry', { params: { path: { id } }, signal }),
      )
      .then(
        () => syncEngine.syncNow(),
        error => showToast({ message: t(`errors.${getErrorCode(error)}`) }),
      ),
  );
}
