import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { Button } from '../../components/Button';
import { FormRow } from '../../components/FormRow';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useCloseSheet, useOpenSheet } from '../../components/sheet/sheetContexts';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectIsAiAvailable } from '../../store/account';
import { selectAgents } from '../../store/agents/agentSelectors';
import { selectHasAgent } from '../../store/agents/assignmentSelectors';
import { AGENT_ICON } from './agentIcon';
import { useAgentLabel } from './useAgentLabel';
import { useAssignTask } from './useAssignTask';

export function AssigneeRow({ task, canEdit }: { task: Task; canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <FormRow
      icon="account-outline"
      label={t('agents.assignee')}
      value={useAgentLabel(task) ?? t('agents.me')}
      onPress={canEdit ? () => openSheet(<AssigneeSheet task={task} />) : undefined}
    />
  );
}

function AssigneeSheet({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const closeSheet = useCloseSheet();
  const assignTask = useAssignTask();
  const isAiAvailable = useSelector(selectIsAiAvailable);
  const hasAgent = useSelector(state => selectHasAgent(state, task));
  const agentOptions = useSelector(selectAgents)
    .filter(agent => isAiAvailable || agent.id === task.assigneeAgentId)
    .map(agent => ({
      value: agent.id,
      label: agent.name || t('common.untitled'),
      icon: AGENT_ICON,
    }));
  const openEditor = (): void => {
    closeSheet();
    navigation.navigate('AgentEditor', { taskIdToAssign: task.id });
  };

  return (
    <>
      <OptionSheet<string | null>
        title={t('agents.assignee')}
        options={[{ value: null, label: t('agents.me'), icon: 'account-outline' }, ...agentOptions]}
        value={hasAgent ? task.assigneeAgentId : null}
        onSelect={agentId => assignTask(task, agentId)}
      />
      {isAiAvailable && (
        <Button icon="plus" label={t('agents.new')} variant="secondary" onPress={openEditor} />
      )}
    </>
  );
}
