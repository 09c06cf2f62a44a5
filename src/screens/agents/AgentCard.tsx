import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/IconButton';
import { RecordCard } from '../../components/RecordCard';
import { SwipeRow } from '../../components/SwipeRow';
import { useSelector } from '../../context/WorkspaceProvider';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useOpenContextMenu } from '../../hooks/useOpenContextMenu';
import { useWorkspaceNavigation } from '../../navigation/routes';
import type { Agent } from '../../store/agents/agentSelectors';
import { selectAgentTasks, selectTasksNeedingInput } from '../../store/agents/assignmentSelectors';
import { AGENT_ICON } from './agentIcon';

export function AgentCard({ agent }: { agent: Agent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const deleteRecord = useDeleteRecord();
  const { openTaskCount, needsInput } = useSelector(state => ({
    openTaskCount: selectAgentTasks(state, agent.id).filter(task => task.status !== 'done').length,
    needsInput: selectTasksNeedingInput(state).some(task => task.assigneeAgentId === agent.id),
  }));
  const title = agent.name || t('common.untitled');
  const deleteAction: Action = {
    icon: 'trash-can-outline',
    label: t('common.delete'),
    isDestructive: true,
    onPress: () => deleteRecord('agent', agent.id),
  };
  const openMenu = useOpenContextMenu(title, [deleteAction]);

  return (
    <SwipeRow actions={[deleteAction]}>
      <RecordCard
        icon={AGENT_ICON}
        hue="violet"
        title={title}
        badges={[
          { label: t('agents.taskCount', { count: openTaskCount }) },
          needsInput && { label: t('agents.states.needs_input'), hue: 'amber' },
        ]}
        description={agent.instructions}
        actions={[deleteAction]}
        onPress={() => navigation.navigate('Agent', { agentId: agent.id })}
        onLongPress={openMenu}
      />
    </SwipeRow>
  );
}
