import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../../api/types';
import { Button } from '../../../components/Button';
import type { AgentRun } from '../../../store/agents/assignmentSelectors';
import { useRunCommands } from './useRunCommands';

export function RetryButton({ run, task }: { run: AgentRun; task: Task }): ReactNode {
  const { t } = useTranslation();
  const { isSending, retryRun } = useRunCommands(run, task);
  return (
    <Button
      label={t('agents.runAgain')}
      size="small"
      variant="secondary"
      isLoading={isSending}
      onPress={retryRun}
    />
  );
}
