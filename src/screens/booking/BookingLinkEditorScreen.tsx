// SCAFFOLD
import type { ReactNode } from 'react';
export function BookingLinkEditorScreen(): ReactNode {
  return null;
}
