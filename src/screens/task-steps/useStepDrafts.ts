import { useLocalValue } from '../../hooks/useLocalValue';

export interface StepDraft {
  title: string;
  isSelected: boolean;
}

/** The proposed steps of a task. They stay on the device until saved or discarded, so closing the sheet loses no edit. */
export function useStepDrafts(
  taskId: string,
): [StepDraft[] | null, (drafts: StepDraft[] | null) => void] {
  return useLocalValue<StepDraft[] | null>({ key: `taskSteps:${taskId}`, defaultValue: null });
}
