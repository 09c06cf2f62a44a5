import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectAgent } from '../../store/agents/agentSelectors';
import { selectTaskRun } from '../../store/agents/assignmentSelectors';
import { selectTask } from '../../store/tasks/taskSelectors';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { AGENT_ICON } from './agentIcon';
import { RunCard } from './run/RunCard';
import { RunResult } from './run/RunResult';
import { RunStatus } from './run/RunStatus';
import { RunStateBadge } from './RunStateBadge';

/** The work of the user's own agent on a task. Other members of a shared task see none of it. */
export function TaskAgentSection({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const task = useSelector(state => selectTask(state, taskId));
  const run = useSelector(state => task && selectTaskRun(state, task));
  const agent = useSelector(state => selectAgent(state, run?.agentId ?? task?.assigneeAgentId));
  const runState = run?.state ?? 'queued';
  useAnnouncement(agent && `${agent.name}: ${t(`agents.states.${runState}`)}`);
  if (!task || !agent) {
    return null;
  }

  return (
    <RunCard
      task={task}
      run={run}
      leading={<IconTile icon={AGENT_ICON} hue="violet" />}
      title={agent.name || t('common.untitled')}
      trailing={<RunStateBadge state={runState} />}
      onTitlePress={() => navigation.navigate('Agent', { agentId: agent.id })}
    >
      {run?.result ? (
        <RunResult task={task} runId={run.id} result={run.result} />
      ) : (
        <RunStatus task={task} run={run} />
      )}
    </RunCard>
  );
}
