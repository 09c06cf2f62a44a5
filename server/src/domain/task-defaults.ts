export const TASK_DEFAULTS = {
  projectId: null,
  parentTaskId: null,
  title: '',
  notes: null,
  status: 'todo',
  priority: 0,
  dueDate: null,
  dueTime: null,
  repeatRule: null,
  estimateMin: null,
  reminderMin: null,
  assigneeAgentId: null,
} as const;
