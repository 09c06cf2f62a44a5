import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { Button } from '../../components/Button';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { type AiDisclosure, useAiAccess } from '../../hooks/useAiAccess';
import { TaskStepsSheet } from './TaskStepsSheet';
import { useStepDrafts } from './useStepDrafts';

export function HelpMeStartButton({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const requestAiAccess = useAiAccess();
  const [drafts] = useStepDrafts(task.id);
  const disclosure: AiDisclosure = {
    categories: ['tasks'],
    message: t('taskSteps.consentMessage'),
    items: [
      { icon: 'format-list-checks', label: t('taskSteps.consentTask') },
      { icon: 'folder-outline', label: t('taskSteps.consentProject') },
    ],
  };

  const openSteps = async (): Promise<void> => {
    if (drafts || (await requestAiAccess(disclosure))) {
      await openSheet(<TaskStepsSheet task={task} />);
    }
  };
  return (
    <Button
      icon="creation-outline"
      label={t(drafts ? 'taskSteps.review' : 'taskSteps.title')}
      isWide
      onPress={openSteps}
    />
  );
}
