// SCAFFOLD
import type { DemoWorkspace } from './demo-workspace.js';
export async function seedAgents(_workspace: DemoWorkspace): Promise<void> {}
