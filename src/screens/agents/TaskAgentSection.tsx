// SCAFFOLD
import type { ReactNode } from 'react';
export function TaskAgentSection(_props: { taskId: string }): ReactNode {
  return null;
}
