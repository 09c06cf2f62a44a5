// SCAFFOLD
import type { ListItem } from '../../components/screen/ScreenList';
export function useCaptureDraftItems(): ListItem[] {
  return [];
}
