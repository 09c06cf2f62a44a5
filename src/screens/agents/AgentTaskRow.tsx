import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Task } from '../../api/types';
import { ListRow } from '../../components/ListRow';
import type { MetaPart } from '../../components/MetaLine';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectRole } from '../../store/access';
import { selectIsAiAvailable } from '../../store/account';
import { type AgentRun, selectTaskRun } from '../../store/agents/assignmentSelectors';
import { GUTTERS } from '../../theme/tokens';
import { TaskCheckRing } from '../tasks/TaskCheckRing';
import { RetryButton } from './run/RetryButton';
import { RunStateBadge } from './RunStateBadge';

export function AgentTaskRow({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const run = useSelector(state => selectTaskRun(state, task));
  const canEdit = useSelector(state => selectRole(state, task) !== 'viewer');
  const canRetry = useSelector(selectIsAiAvailable) && canEdit && run?.state === 'failed';
  return (
    <View style={styles.row}>
      <TaskCheckRing task={task} canEdit={canEdit} />
      <View style={styles.content}>
        <ListRow
          title={task.title || t('common.untitled')}
          meta={describeProgress(run, t)}
          control={
            canRetry ? (
              <RetryButton run={run} task={task} />
            ) : (
              <RunStateBadge state={run?.state ?? 'queued'} />
            )
          }
          onPress={() => navigation.navigate('Task', { taskId: task.id })}
        />
      </View>
    </View>
  );
}

function describeProgress(run: AgentRun | undefined, t: TFunction): MetaPart[] {
  if (run?.failureReason) {
    return [{ text: t(`agents.failures.${run.failureReason}`) }];
  }
  if (run?.result) {
    const count = run.result.citations.length;
    return [
      { text: t('agents.resultReady') },
      count > 0 && { text: t('agents.sourceCount', { count }) },
    ];
  }
  const lastEntry = run?.log.at(-1);
  return run && lastEntry
    ? [{ text: t('agents.step', { number: run.log.length }) }, { text: lastEntry.text }]
    : [{ text: t(run?.state === 'running' ? 'agents.working' : 'agents.waiting') }];
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTERS.list },
  // Reduces the gutter of ListRow to the gap of a task row.
  content: { flex: 1, marginLeft: 12 - GUTTERS.list },
});
