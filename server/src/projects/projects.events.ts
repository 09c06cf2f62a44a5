import type { Project } from './projects.dto.js';

/** Published before the projects' rows are deleted, so that handlers can purge or detach their records. */
export class ProjectsPurgingEvent {
  constructor(readonly projectIds: string[]) {}
}

export class ProjectSavedEvent {
  constructor(
    readonly project: Project,
    /** Undefined for a new project. */
    readonly previousProject: Project | undefined,
  ) {}
}
