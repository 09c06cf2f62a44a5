import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { buildSection, type ListItem } from '../../components/screen/ScreenList';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectIsAiAvailable } from '../../store/account';
import { selectTaskRun, selectTasksNeedingInput } from '../../store/agents/assignmentSelectors';
import { usePalette } from '../../theme/ThemeProvider';
import { SIZES } from '../../theme/tokens';
import { AGENT_ICON } from './agentIcon';
import { useAgentLabel } from './useAgentLabel';

/** Today's section of the questions that agents wait on. */
export function useAgentPromptItems(): ListItem[] {
  const { t } = useTranslation();
  const tasks = useSelector(state =>
    selectIsAiAvailable(state) ? selectTasksNeedingInput(state) : [],
  );
  return buildSection(
    'agent-prompts',
    { title: t('agents.states.needs_input'), count: tasks.length },
    tasks.map(task => ({ key: `agent-prompt:${task.id}`, element: <PromptRow task={task} /> })),
  );
}

function PromptRow({ task }: { task: Task }): ReactNode {
  const { hues } = usePalette();
  const navigation = useWorkspaceNavigation();
  const question = useSelector(state => selectTaskRun(state, task)?.question);
  const agentLabel = useAgentLabel(task);
  return (
    <ListRow
      leading={<Icon name={AGENT_ICON} size={SIZES.ring} tint={hues.amber.accent} />}
      title={question ?? ''}
      meta={[agentLabel !== null && { text: agentLabel }, { text: task.title }]}
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
    />
  );
}
