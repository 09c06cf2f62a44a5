import {
  ARCHIVED_PROJECT,
  DEMO_INBOX_TASKS,
  type DemoProject,
  type DemoTask,
  MARATHON_PROJECT,
  WEBSITE_PROJECT,
  WORKSHOP_PROJECT,
} from './demo-projects.js';
import type { SeedClient } from './seed-client.js';

export type DemoProjectIds = Record<'website' | 'workshop' | 'marathon', string>;

interface TaskContainer {
  projectId?: string;
  parentTaskId?: string;
  updatedAt: string;
}

export async function seedProjects(client: SeedClient): Promise<DemoProjectIds> {
  await seedTasks(client, DEMO_INBOX_TASKS, { updatedAt: client.getInstant(-2, '09:00') });
  await seedProject(client, ARCHIVED_PROJECT);
  return {
    website: await seedProject(client, WEBSITE_PROJECT),
    workshop: await seedProject(client, WORKSHOP_PROJECT),
    marathon: await seedProject(client, MARATHON_PROJECT),
  };
}

export async function seedProject(client: SeedClient, project: DemoProject): Promise<string> {
  const { title, goal, createdDayOffset, tasks, ...fields } = project;
  const updatedAt = client.getInstant(createdDayOffset, '09:00');
  const projectId = await client.createRecord('/projects', {
    ...fields,
    title: client.translateText(title),
    goal: client.translateText(goal),
    updatedAt,
  });
  await seedTasks(client, tasks, { projectId, updatedAt });
  return projectId;
}

async function seedTasks(
  client: SeedClient,
  tasks: DemoTask[],
  container: TaskContainer,
): Promise<void> {
  for (const [index, task] of tasks.entries()) {
    const { title, notes, dueDayOffset, completedDayOffset, subtasks = [], ...fields } = task;
    const taskId = await client.createRecord('/tasks', {
      ...container,
      ...fields,
      title: client.translateText(title),
      notes: notes && client.translateText(notes),
      sortOrder: index,
      ...(dueDayOffset !== undefined && { dueDate: client.getDate(dueDayOffset) }),
      ...(completedDayOffset !== undefined && {
        status: 'done',
        updatedAt: client.getInstant(completedDayOffset, '08:30'),
      }),
    });
    await seedTasks(client, subtasks, { ...container, parentTaskId: taskId });
  }
}
