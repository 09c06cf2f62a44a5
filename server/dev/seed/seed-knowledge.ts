// SCAFFOLD
import type { DemoWorkspace } from './demo-workspace.js';
export async function seedKnowledge(_workspace: DemoWorkspace): Promise<void> {}
