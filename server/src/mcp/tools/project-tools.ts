import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { instantSchema } from '../../common/schemas.js';
import { SortOrder } from '../../common/sort-order.js';
import {
  type Project,
  type ProjectQuery,
  projectQuerySchema,
  projectSchema,
} from '../../projects/projects.dto.js';
import { ProjectsService } from '../../projects/projects.service.js';
import { defineTool, type McpTool } from '../define-tool.js';
import { fitPage, pageInputShape, truncateField } from './paging.js';

const CREATION_ORDER = new SortOrder<Project>('DESC', [
  { expression: 'created_at', getValue: project => project.createdAt, valueSchema: instantSchema },
]);

const projectItemSchema = projectSchema.pick({ id: true, title: true, goal: true, status: true });
type ProjectItem = z.infer<typeof projectItemSchema>;

const LIST_PROJECTS = {
  name: 'list_projects',
  title: 'List projects',
  description:
    "Lists the user's own and shared projects, newest first. Without status, it includes archived ones. Call it to get the projectId for another tool.",
  effect: 'read',
  inputSchema: z.strictObject({ ...projectQuerySchema.shape, ...pageInputShape }),
  outputSchema: createPageSchema(projectItemSchema),
} as const;

@Injectable()
export class ProjectTools {
  constructor(private readonly projectsService: ProjectsService) {}

  defineTools(): McpTool[] {
    return [defineTool(LIST_PROJECTS, (user, query) => this.listProjects(user.id, query))];
  }

  private async listProjects(userId: string, query: ProjectQuery): Promise<Page<ProjectItem>> {
    const page = await this.projectsService.listProjects(userId, query, CREATION_ORDER);
    return fitPage(page, toProjectItem, CREATION_ORDER);
  }
}

function toProjectItem(project: Project): ProjectItem {
  return projectItemSchema.parse({ ...project, goal: project.goal && truncateField(project.goal) });
}
