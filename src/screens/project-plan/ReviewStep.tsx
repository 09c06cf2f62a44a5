import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reorderItems } from 'react-native-reorderable-list';
import { AddRow } from '../../components/AddRow';
import { Button } from '../../components/Button';
import { ReorderableScreenList } from '../../components/screen/ReorderableScreenList';
import { Screen } from '../../components/screen/Screen';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useDismissToastOnUnmount, useShowToast } from '../../components/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { useConfirmDiscard, useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { buildTaskDraft, type PlanDraft, removeBlankDrafts, type TaskDraft } from './planDraft';
import { PlanSummary } from './PlanSummary';
import { TaskDraftRow } from './TaskDraftRow';
import { TaskDraftSheet } from './TaskDraftSheet';

interface ReviewStepProps {
  proposal: PlanDraft;
  goal: string;
  /** Set when the plan adds to an existing project. */
  projectTitle?: string;
  onAccept: (plan: PlanDraft) => void;
  onChangeGoal: () => void;
}

export function ReviewStep({
  proposal,
  goal,
  projectTitle,
  onAccept,
  onChangeGoal,
}: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const { haptics } = useServices();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const confirmDiscard = useConfirmDiscard();
  const [title, setTitle] = useState(proposal.title);
  const [tasks, setTasks] = useState(proposal.tasks);
  const isEdited = JSON.stringify({ title, tasks }) !== JSON.stringify(proposal);
  const allowLeaving = useDiscardGuard(isEdited);
  useDismissToastOnUnmount();

  const editTask = async (task: TaskDraft): Promise<void> => {
    await openSheet(
      <TaskDraftSheet
        initialDraft={task}
        onChange={draft =>
          setTasks(current => current.map(other => (other.id === draft.id ? draft : other)))
        }
      />,
    );
    setTasks(removeBlankDrafts);
  };
  const addTask = (): void => {
    const task = buildTaskDraft();
    setTasks([...tasks, task]);
    editTask(task);
  };
  const removeTask = (task: TaskDraft): void => {
    const index = tasks.indexOf(task);
    const restoreTask = (): void =>
      setTasks(current => [...current.slice(0, index), task, ...current.slice(index)]);
    setTasks(current => current.filter(other => other.id !== task.id));
    showToast({
      message: t('projectPlan.removed'),
      actions: [{ label: t('common.undo'), onPress: restoreTask }],
    });
  };
  const changeGoal = async (): Promise<void> => {
    if (!isEdited || (await confirmDiscard())) {
      onChangeGoal();
    }
  };
  const acceptPlan = (): void => {
    allowLeaving();
    onAccept({ title: title.trim() || proposal.title, tasks: removeBlankDrafts(tasks) });
  };

  return (
    <Screen
      title={t('projectPlan.title')}
      leading="close"
      actions={[{ icon: 'refresh', label: t('projectPlan.redraft'), onPress: changeGoal }]}
      footer={
        <>
          <Button label={t('common.cancel')} variant="secondary" onPress={navigation.goBack} />
          <Button
            label={t('projectPlan.accept')}
            isWide
            isDisabled={tasks.length === 0}
            onPress={acceptPlan}
          />
        </>
      }
    >
      <ReorderableScreenList
        items={tasks}
        onDragStart={() => haptics.playHaptic('impact')}
        onReorder={(fromIndex, toIndex) =>
          setTasks(current => reorderItems(current, fromIndex, toIndex))
        }
        renderContent={(task, startDrag) => (
          <TaskDraftRow
            draft={task}
            onEdit={() => editTask(task)}
            onLongPress={startDrag}
            onRemove={() => removeTask(task)}
          />
        )}
        header={
          <PlanSummary
            title={projectTitle ?? title}
            onChangeTitle={projectTitle === undefined ? setTitle : undefined}
            goal={goal}
            tasks={tasks}
          />
        }
        footerRow={<AddRow label={t('tasks.add')} alignment="task" onPress={addTask} />}
      />
    </Screen>
  );
}
