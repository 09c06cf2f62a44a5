import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../../api/types';
import type { PickedFields } from '../tasks/pickers/useTaskPickers';

export interface TaskDraft extends PickedFields {
  id: string;
  title: string;
  subtaskTitles: string[];
}

export interface PlanDraft {
  title: string;
  tasks: TaskDraft[];
}

export function buildPlanDraft({ title, tasks }: Schemas['ProjectPlan']): PlanDraft {
  return {
    title,
    tasks: tasks.map(({ subtasks, ...fields }) => ({
      ...fields,
      id: createUuid(),
      subtaskTitles: subtasks,
    })),
  };
}

export function buildTaskDraft(): TaskDraft {
  return { id: createUuid(), title: '', subtaskTitles: [] };
}

/** Trims titles, and drops blank subtasks and tasks without any text. */
export function removeBlankDrafts(tasks: TaskDraft[]): TaskDraft[] {
  return tasks
    .map(task => ({
      ...task,
      title: task.title.trim(),
      subtaskTitles: task.subtaskTitles.map(title => title.trim()).filter(Boolean),
    }))
    .filter(task => task.title !== '' || task.subtaskTitles.length > 0);
}
