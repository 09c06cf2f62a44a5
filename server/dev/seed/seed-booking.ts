// SCAFFOLD
import type { DemoWorkspace } from './demo-workspace.js';
export async function seedBooking(_workspace: DemoWorkspace): Promise<void> {}
