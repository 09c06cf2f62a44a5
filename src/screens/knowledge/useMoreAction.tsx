import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/IconButton';
import { MenuSheet } from '../../components/sheet/MenuSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useWorkspaceNavigation } from '../../navigation/routes';

/** The header menu of a base or an item. It ends with `deleteAction`, which also leaves the screen. */
export function useMoreAction(title: string, actions: Action[], deleteAction: Action): Action {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const openSheet = useOpenSheet();
  const leaveAndDelete = (): void => {
    navigation.goBack();
    deleteAction.onPress();
  };
  const menuActions = [...actions, { ...deleteAction, onPress: leaveAndDelete }];
  return {
    icon: 'dots-horizontal',
    label: t('common.more'),
    onPress: () => openSheet(<MenuSheet title={title} actions={menuActions} />),
  };
}
