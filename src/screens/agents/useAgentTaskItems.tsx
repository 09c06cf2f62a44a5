import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { AddRow } from '../../components/AddRow';
import type { Action } from '../../components/IconButton';
import { buildInsetItem, buildSection, type ListItem } from '../../components/screen/ScreenList';
import { useCollapsedSection } from '../../components/screen/useCollapsedSection';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectIsAiAvailable } from '../../store/account';
import { selectAgentTasks, selectTasksNeedingInput } from '../../store/agents/assignmentSelectors';
import { buildEmptyItem } from '../sync/SyncedList';
import { buildTaskItems } from '../tasks/TaskListRow';
import { AgentTaskRow } from './AgentTaskRow';
import { AssignTaskSheet } from './AssignTaskSheet';
import { QuestionCard } from './QuestionCard';

/** An agent's tasks by state, followed by the action that assigns another. */
export function useAgentTaskItems(agentId: string): ListItem[] {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const isAiAvailable = useSelector(selectIsAiAvailable);
  const tasks = useSelector(state => selectAgentTasks(state, agentId));
  const pausedTasks = useSelector(selectTasksNeedingInput).filter(
    task => task.assigneeAgentId === agentId,
  );
  const otherTasks = tasks.filter(task => task.status !== 'done' && !pausedTasks.includes(task));
  const completedItems = useCollapsedSection(
    'completed',
    t('projects.completed'),
    tasks.filter(task => task.status === 'done'),
    buildTaskItems,
  );
  const assignAction: Action = {
    icon: 'plus',
    label: t('agents.assignTask'),
    onPress: () => openSheet(<AssignTaskSheet agentId={agentId} />),
  };

  if (tasks.length === 0) {
    return [
      buildEmptyItem({
        icon: 'check-circle-outline',
        title: t('agents.noTasksTitle'),
        message: t('agents.noTasksMessage'),
        actions: isAiAvailable ? [assignAction] : [],
        isCompact: true,
      }),
    ];
  }
  const assignItem = { key: 'assign', element: <AddRow {...assignAction} alignment="task" /> };
  const otherTitle = t(pausedTasks.length > 0 ? 'agents.otherTasks' : 'agents.tasks');
  return [
    ...buildCountedSection(
      'paused',
      t('agents.states.needs_input'),
      pausedTasks.map(buildCardItem),
    ),
    ...buildCountedSection('other', otherTitle, otherTasks.map(buildRowItem)),
    ...(isAiAvailable ? [assignItem] : []),
    ...completedItems,
  ];
}

function buildCountedSection(key: string, title: string, items: ListItem[]): ListItem[] {
  return buildSection(key, { title, count: items.length }, items);
}

function buildCardItem(task: Task): ListItem {
  return buildInsetItem(task.id, <QuestionCard task={task} />);
}

function buildRowItem(task: Task): ListItem {
  return { key: task.id, element: <AgentTaskRow task={task} /> };
}
