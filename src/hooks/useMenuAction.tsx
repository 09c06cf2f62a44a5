import { useTranslation } from 'react-i18next';
import type { Action } from '../components/IconButton';
import { MenuSheet } from '../components/sheet/MenuSheet';
import { useOpenSheet } from '../components/sheet/sheetContexts';

/** The header button that opens a menu of `actions`. */
export function useMenuAction(title: string, actions: Action[]): Action {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return {
    icon: 'dots-horizontal',
    label: t('common.more'),
    onPress: () => openSheet(<MenuSheet title={title} actions={actions} />),
  };
}
