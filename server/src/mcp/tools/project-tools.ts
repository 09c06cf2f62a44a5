import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { createPageSchema } from '../../common/pagination.js';
import { type Project, projectSchema } from '../../projects/projects.dto.js';
import { ProjectsService } from '../../projects/projects.service.js';
import { defineTool, type McpTool } from '../define-tool.js';
import { fitPage, pageInputShape, truncateField } from './paging.js';

const projectItemSchema = projectSchema.pick({ id: true, title: true, goal: true, status: true });

const LIST_PROJECTS = {
  name: 'list_projects',
  title: 'List projects',
  description:
    "Lists the user's own and shared projects, active and archived. Call it to get the projectId for another tool.",
  effect: 'read',
  inputSchema: z.strictObject(pageInputShape),
  outputSchema: createPageSchema(projectItemSchema),
} as const;

@Injectable()
export class ProjectTools {
  constructor(private readonly projectsService: ProjectsService) {}

  defineTools(): McpTool[] {
    return [
      defineTool(LIST_PROJECTS, async (user, query) =>
        fitPage(await this.projectsService.listProjects(user.id, query), toProjectItem),
      ),
    ];
  }
}

function toProjectItem(project: Project): z.infer<typeof projectItemSchema> {
  return projectItemSchema.parse({ ...project, goal: project.goal && truncateField(project.goal) });
}
