import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Task } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ProgressRow } from '../../../components/ProgressRow';
import { Text } from '../../../components/Text';
import { useSelector } from '../../../context/WorkspaceProvider';
import { selectRole } from '../../../store/access';
import { selectIsAiAvailable } from '../../../store/account';
import type { AgentRun } from '../../../store/agents/assignmentSelectors';
import { RetryButton } from './RetryButton';
import { useRunCommands } from './useRunCommands';

/** What a run without a result is doing or why it stopped, with Cancel or Run again. */
export function RunStatus({ run, task }: { run: AgentRun | undefined; task: Task }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useSelector(state => state.connection === 'online');
  const canRetry = useSelector(
    state => selectIsAiAvailable(state) && selectRole(state, task) !== 'viewer',
  );

  if (!run) {
    return isOnline ? (
      <ProgressRow variant="plain" message={t('agents.waiting')} />
    ) : (
      <StatusLine message={t('agents.startsOnline')} />
    );
  }
  if (run.failureReason) {
    return (
      <StatusLine message={t(`agents.failures.${run.failureReason}`)}>
        {canRetry && <RetryButton run={run} task={task} />}
      </StatusLine>
    );
  }
  const isPaused = run.state === 'needs_input';
  if (!isOnline) {
    return <StatusLine message={t(isPaused ? 'agents.offlineReply' : 'agents.offlineProgress')} />;
  }
  return <ActiveRunStatus run={run} task={task} />;
}

function ActiveRunStatus({ run, task }: { run: AgentRun; task: Task }): ReactNode {
  const { t } = useTranslation();
  const { isSending, cancelRun } = useRunCommands(run, task);
  return run.state === 'needs_input' ? (
    <StatusLine message={t('agents.paused')}>
      <Button
        label={t('agents.cancelRun')}
        size="small"
        variant="secondary"
        isLoading={isSending}
        onPress={cancelRun}
      />
    </StatusLine>
  ) : (
    <ProgressRow
      variant="plain"
      message={t('agents.working')}
      isCancelling={isSending}
      onCancel={cancelRun}
    />
  );
}

function StatusLine({ message, children }: PropsWithChildren<{ message: string }>): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="chip" color="secondaryText" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  message: { flex: 1 },
});
