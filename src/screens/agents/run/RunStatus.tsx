import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Task } from '../../../api/types';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useSelector } from '../../../context/WorkspaceProvider';
import { selectRole } from '../../../store/access';
import { selectIsAiAvailable } from '../../../store/account';
import type { AgentRun } from '../../../store/agents/assignmentSelectors';
import { usePalette } from '../../../theme/ThemeProvider';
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
    return (
      <StatusLine
        isBusy={isOnline}
        message={t(isOnline ? 'agents.waiting' : 'agents.startsOnline')}
      />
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
  return (
    <StatusLine isBusy={!isPaused} message={t(isPaused ? 'agents.paused' : 'agents.working')}>
      <CancelButton run={run} task={task} />
    </StatusLine>
  );
}

function StatusLine({
  message,
  isBusy,
  children,
}: PropsWithChildren<{ message: string; isBusy?: boolean }>): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.line}>
      {isBusy && <ActivityIndicator aria-hidden color={palette.hues.violet.accent} />}
      <Text variant="chip" color="secondaryText" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

function CancelButton({ run, task }: { run: AgentRun; task: Task }): ReactNode {
  const { t } = useTranslation();
  const { isSending, cancelRun } = useRunCommands(run, task);
  return (
    <Button
      label={t('agents.cancel')}
      size="small"
      variant="secondary"
      isLoading={isSending}
      onPress={cancelRun}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  message: { flex: 1 },
});
