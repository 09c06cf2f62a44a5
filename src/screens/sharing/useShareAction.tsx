// SCAFFOLD
import type { Share } from '../../api/types';
import type { Action } from '../../components/IconButton';
export function useShareAction(_itemType: Share['itemType'], _itemId: string): Action {
  return { icon: 'account-plus-outline', label: 'Share', onPress: () => undefined };
}
