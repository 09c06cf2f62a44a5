import { useEffect, useEffectEvent, useState } from 'react';
import type { Schemas } from '../../api/types';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import type { PlanEdit } from '../../domain/planning/planEdits';
import { type AsyncAction, useAsyncAction } from '../../hooks/useAsyncAction';
import { useSendAiRequest } from '../../hooks/useSendAiRequest';
import { selectDailyPlan } from '../../store/dailyPlans';
import { setLocalValue } from '../../store/localValues';
import { useToday } from '../../utils/useNow';
import { INSTRUCTION_DRAFT } from './InstructionField';
import { usePlannedTasks } from './usePlannedTasks';

interface PlanProposalState {
  /** Null until the first request succeeds. */
  proposal: Schemas['DailyPlanProposal'] | null;
  /** Whether `proposal` holds an instruction or an edit of the user. */
  isEdited: boolean;
  request: AsyncAction<[instruction?: string]>;
  editProposal: (edit: PlanEdit) => void;
}

/** Requests a proposal on mount. Each request carries the order and constraints of the latest plan. */
export function usePlanProposal(firstInstruction: string | undefined): PlanProposalState {
  const { store } = useWorkspace();
  const sendAiRequest = useSendAiRequest();
  const today = useToday();
  const savedPlan = useSelector(state => selectDailyPlan(state, today));
  const hasSavedBlocks = usePlannedTasks(savedPlan).length > 0;
  const [proposal, setProposal] = useState<PlanProposalState['proposal']>(null);
  const [isEdited, setIsEdited] = useState(false);

  const request = useAsyncAction(async (cancelSignal, instruction?: string) => {
    const { date, blocks, constraints } = proposal ?? savedPlan;
    // Today does not show a plan without blocks, so the user could not see or clear its constraints.
    const previousPlan = proposal || hasSavedBlocks ? { blocks, constraints } : {};
    const body = { date, instruction, ...previousPlan };
    setProposal(
      await sendAiRequest(
        (client, signal) => client.POST('/ai/daily-plan', { body, signal }),
        cancelSignal,
      ),
    );
    if (instruction) {
      setIsEdited(true);
      setLocalValue(store, INSTRUCTION_DRAFT, '');
    }
  });
  const sendFirstRequest = useEffectEvent(() => {
    request.run(firstInstruction);
  });
  useEffect(() => sendFirstRequest(), []);

  const editProposal = (edit: PlanEdit): void => {
    setIsEdited(true);
    setProposal(current => current && { ...current, ...edit(current) });
  };
  return { proposal, isEdited, request, editProposal };
}
