import { useTranslation } from 'react-i18next';
import type { Action } from '../components/IconButton';
import { useWorkspaceNavigation } from '../navigation/routes';

/** The header buttons that the tabs share. */
export function useTabHeaderActions(): { settingsAction: Action; searchAction: Action } {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  return {
    searchAction: {
      icon: 'magnify',
      label: t('search.title'),
      onPress: () => navigation.navigate('Search', {}),
    },
    settingsAction: {
      icon: 'account-outline',
      label: t('settings.title'),
      onPress: () => navigation.navigate('Settings'),
    },
  };
}
