import { type ReactNode, useState } from 'react';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useSendAiRequest } from '../../hooks/useSendAiRequest';
import type { ScreenProps } from '../../navigation/routes';
import { createProject } from '../../store/projects/projectActions';
import { selectProject } from '../../store/projects/projectSelectors';
import { createTasks } from '../../store/tasks/taskActions';
import { GoalStep } from './GoalStep';
import { buildPlanDraft, type PlanDraft } from './planDraft';
import { ReviewStep } from './ReviewStep';
import { useProjectPlanAccess } from './useProjectPlanAction';

export function ProjectPlanScreen({ route, navigation }: ScreenProps<'ProjectPlan'>): ReactNode {
  const { projectId } = route.params;
  const { store } = useWorkspace();
  const project = useSelector(state => selectProject(state, projectId));
  const requestAccess = useProjectPlanAccess(projectId);
  const sendAiRequest = useSendAiRequest();
  const [typedGoal, setTypedGoal] = useLocalValue<string | null>({
    key: `planGoal:${projectId ?? 'new'}`,
    defaultValue: null,
  });
  const [proposal, setProposal] = useState<PlanDraft | null>(null);
  const goal = typedGoal ?? project?.goal ?? '';

  const planRequest = useAsyncAction(async cancelSignal => {
    const plan = await sendAiRequest(
      (client, signal) => client.POST('/ai/project-plan', { body: { goal, projectId }, signal }),
      cancelSignal,
    );
    setProposal(buildPlanDraft(plan));
  });
  const requestPlan = async (): Promise<void> => {
    if (await requestAccess()) {
      await planRequest.run();
    }
  };

  const acceptPlan = ({ title, tasks }: PlanDraft): void => {
    const highlightedTaskId = tasks[0]?.id;
    if (project) {
      createTasks(
        store,
        tasks.map(task => ({ ...task, projectId: project.id })),
      );
      navigation.popTo('Project', { projectId: project.id, highlightedTaskId });
    } else {
      navigation.replace('Project', {
        projectId: createProject(store, { title, goal: goal.trim() }, tasks),
        highlightedTaskId,
      });
    }
    setTypedGoal(null);
  };

  return proposal ? (
    <ReviewStep
      proposal={proposal}
      goal={goal}
      projectTitle={project?.title}
      onAccept={acceptPlan}
      onChangeGoal={() => setProposal(null)}
    />
  ) : (
    <GoalStep
      goal={goal}
      onChangeGoal={setTypedGoal}
      request={planRequest}
      onSubmit={requestPlan}
    />
  );
}
