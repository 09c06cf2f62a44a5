import { type Caret, getEditEndOffset } from './blockEdits';
import type { NoteContent } from './blocks';

const MAX_UNDO_STEP_COUNT = 100;
/** A longer pause in typing starts a new undo step. */
const TYPING_PAUSE_MS = 1000;

export interface UndoStep {
  /** The note before the edit. */
  content: NoteContent;
  /** The block that had the caret. */
  blockId?: string;
  /** Set for typing, to identify the input. */
  inputKey?: string;
  editedAtMs: number;
}

/** Continuous typing in one input forms one step. */
export function addUndoStep(steps: UndoStep[], step: UndoStep): UndoStep[] {
  const lastStep = steps.at(-1);
  if (
    step.inputKey !== undefined &&
    lastStep?.inputKey === step.inputKey &&
    step.editedAtMs - lastStep.editedAtMs < TYPING_PAUSE_MS
  ) {
    return [...steps.slice(0, -1), { ...lastStep, editedAtMs: step.editedAtMs }];
  }
  return [...steps, step].slice(-MAX_UNDO_STEP_COUNT);
}

/** Where the caret was before the edit that `step` undoes. */
export function getUndoCaret(
  { content, blockId }: UndoStep,
  currentContent: NoteContent,
): Caret | undefined {
  if (blockId === undefined) {
    return undefined;
  }
  const getText = ({ blocks }: NoteContent): string =>
    blocks.find(block => block.id === blockId)?.text ?? '';
  return { blockId, offset: getEditEndOffset(getText(currentContent), getText(content)) };
}
