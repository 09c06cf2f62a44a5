// SCAFFOLD
import type { DemoWorkspace } from './demo-workspace.js';
export async function seedNotes(_workspace: DemoWorkspace): Promise<void> {}
