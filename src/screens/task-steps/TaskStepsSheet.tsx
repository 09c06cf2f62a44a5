import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProgressRow } from '../../components/ProgressRow';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSendAiRequest } from '../../hooks/useSendAiRequest';
import { createSubtasks } from '../../store/tasks/taskActions';
import { StepDraftRow } from './StepDraftRow';
import { type StepDraft, useStepDrafts } from './useStepDrafts';

export function TaskStepsSheet({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const closeSheet = useCloseSheet();
  const sendAiRequest = useSendAiRequest();
  const [storedDrafts, storeDrafts] = useStepDrafts(task.id);
  // A copy, so that the rows stay while the sheet closes after the stored drafts are cleared.
  const [drafts, setDrafts] = useState(storedDrafts);
  const selectedTitles = (drafts ?? []).flatMap(
    ({ title, isSelected }) => (isSelected && title.trim()) || [],
  );

  const changeDrafts = (newDrafts: StepDraft[]): void => {
    setDrafts(newDrafts);
    storeDrafts(newDrafts);
  };
  const request = useAsyncAction(async cancelSignal => {
    const { steps } = await sendAiRequest(
      (client, signal) => client.POST('/ai/task-steps', { body: { taskId: task.id }, signal }),
      cancelSignal,
    );
    changeDrafts(steps.map(title => ({ title, isSelected: true })));
  });
  const loadMissingDrafts = useEffectEvent(() => {
    if (!drafts) {
      request.run();
    }
  });
  useEffect(() => loadMissingDrafts(), []);

  const discardDrafts = (): void => {
    request.cancel();
    storeDrafts(null);
    closeSheet();
  };
  const saveSteps = (): void => {
    createSubtasks(store, task, selectedTitles);
    discardDrafts();
  };

  return (
    <>
      <SheetHeader title={t('taskSteps.sheetTitle')} />
      {request.errorMessage !== null && (
        <Notice
          message={request.errorMessage}
          action={{ label: t('common.retry'), onPress: request.run }}
        />
      )}
      {request.isRunning && (
        <>
          <SkeletonRows isFlush />
          <ProgressRow variant="muted" message={t('taskSteps.loading')} onCancel={discardDrafts} />
        </>
      )}
      {drafts && (
        <>
          <Text variant="control" color="mutedText">
            {t('taskSteps.hint')}
          </Text>
          <RowCard isMuted>
            {drafts.map((draft, index) => (
              <StepDraftRow
                key={index}
                draft={draft}
                stepNumber={index + 1}
                onChange={changed =>
                  changeDrafts(drafts.map(other => (other === draft ? changed : other)))
                }
              />
            ))}
          </RowCard>
          <Button
            label={t('taskSteps.add', { count: selectedTitles.length })}
            isDisabled={selectedTitles.length === 0}
            onPress={saveSteps}
          />
          <Button label={t('common.discard')} variant="secondary" onPress={discardDrafts} />
        </>
      )}
    </>
  );
}
