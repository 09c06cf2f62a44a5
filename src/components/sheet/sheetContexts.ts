import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from '../../utils/useRequiredContext';

/** Resolves when the sheet has closed. The props of `content` are fixed, so it selects live data itself. */
type OpenSheet = (content: ReactNode) => Promise<void>;

export const OpenSheetContext = createContext<OpenSheet | null>(null);
export const CloseSheetContext = createContext<(() => void) | null>(null);

export function useOpenSheet(): OpenSheet {
  return useRequiredContext(OpenSheetContext, 'SheetProvider');
}

/** Closes the sheet that contains the calling component. */
export function useCloseSheet(): () => void {
  return useRequiredContext(CloseSheetContext, 'SheetFrame');
}
