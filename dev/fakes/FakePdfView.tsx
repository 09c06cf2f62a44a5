// SCAFFOLD
import type { ReactNode } from 'react';
export function FakePdfView(): ReactNode {
  return null;
}
