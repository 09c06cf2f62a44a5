import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressRow } from '../../components/ProgressRow';
import { useSelector } from '../../context/WorkspaceProvider';
import type { Suggestion } from '../../domain/planning/nextSteps';
import { useAiAccess } from '../../hooks/useAiAccess';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSendAiRequest } from '../../hooks/useSendAiRequest';
import { selectIsAiAvailable } from '../../store/account';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { SuggestionRow } from './SuggestionRow';

interface SuggestionListProps {
  suggestions: Suggestion[];
  freeMin: number | null;
}

/** The rows of NextStepsSheet. With AI on, the model can choose one, which moves to the top. */
export function SuggestionList({ suggestions, freeMin }: SuggestionListProps): ReactNode {
  const { t } = useTranslation();
  const requestAiAccess = useAiAccess();
  const sendAiRequest = useSendAiRequest();
  const isAiAvailable = useSelector(selectIsAiAvailable);
  const [aiChoice, setAiChoice] = useState<Schemas['NextStep'] | null>(null);
  useAnnouncement(aiChoice?.reason);
  const isChosen = ({ task }: Suggestion): boolean => task.id === aiChoice?.taskId;
  const orderedSuggestions = [...suggestions].sort(
    (left, right) => Number(isChosen(right)) - Number(isChosen(left)),
  );
  const canAskAi = isAiAvailable && suggestions.length > 1 && !suggestions.some(isChosen);

  const request = useAsyncAction(async cancelSignal => {
    const body = { taskIds: suggestions.map(({ task }) => task.id), freeMin };
    setAiChoice(
      await sendAiRequest(
        (client, signal) => client.POST('/ai/next-step', { body, signal }),
        cancelSignal,
      ),
    );
  });
  const requestChoice = async (): Promise<void> => {
    const hasAccess = await requestAiAccess({
      categories: ['tasks'],
      message: t('nextSteps.consentMessage'),
      items: [{ icon: 'format-list-checks', label: t('nextSteps.consentTasks') }],
    });
    if (hasAccess) {
      await request.run();
    }
  };

  return (
    <>
      {orderedSuggestions.map((suggestion, index) => (
        <Fragment key={suggestion.task.id}>
          <SuggestionRow suggestion={suggestion} isPrimary={index === 0} />
          {aiChoice && isChosen(suggestion) && (
            <Notice hue="violet" icon="creation-outline" message={aiChoice.reason} />
          )}
        </Fragment>
      ))}
      {request.errorMessage !== null && <Notice message={request.errorMessage} />}
      {request.isRunning && (
        <ProgressRow variant="muted" message={t('nextSteps.choosing')} onCancel={request.cancel} />
      )}
      {canAskAi && !request.isRunning && (
        <Button
          icon="creation-outline"
          label={t('nextSteps.askAi')}
          variant="secondary"
          onPress={requestChoice}
        />
      )}
    </>
  );
}
