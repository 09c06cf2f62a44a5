import type { Action } from '../components/IconButton';
import { MenuSheet } from '../components/sheet/MenuSheet';
import { useOpenSheet } from '../components/sheet/sheetContexts';
import { useServices } from '../context/ServicesContext';

/** Returns the handler of a long press: a haptic pulse and a menu. */
export function useOpenContextMenu(title: string, actions: Action[]): () => void {
  const { haptics } = useServices();
  const openSheet = useOpenSheet();
  return () => {
    haptics.playHaptic('impact');
    openSheet(<MenuSheet title={title} actions={actions} />);
  };
}
