// SCAFFOLD
import type { DemoWorkspace } from './demo-workspace.js';
export async function seedRecordings(_workspace: DemoWorkspace): Promise<void> {}
