// SCAFFOLD
import type { DemoWorkspace } from './demo-workspace.js';
export async function seedShares(_workspace: DemoWorkspace): Promise<void> {}
