// SCAFFOLD
import type { ListItem } from '../../components/screen/ScreenList';
export function useAgentPromptItems(): ListItem[] {
  return [];
}
