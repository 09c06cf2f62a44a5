// SCAFFOLD
import type { DemoWorkspace } from './demo-workspace.js';
export async function seedEvents(_workspace: DemoWorkspace): Promise<void> {}
