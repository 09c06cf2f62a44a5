import { useTranslation } from 'react-i18next';
import type { Action } from '../components/IconButton';
import { useWorkspaceNavigation } from '../navigation/routes';

/** The header buttons that the tabs share. */
export function useTabHeaderActions(): { settingsAction: Action } {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  return {
    settingsAction: {
      icon: 'account-outline',
      label: t('settings.title'),
      onPress: () => navigation.navigate('Settings'),
    },
  };
}
