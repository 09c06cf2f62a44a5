import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { useLocalValue } from '../../hooks/useLocalValue';
import { NOTIFICATION_PERMISSION } from '../../store/reminders';

/** Renders nothing unless the user has denied notifications. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { pushService } = useServices();
  const [permission] = useLocalValue(NOTIFICATION_PERMISSION);
  if (permission !== 'denied') {
    return null;
  }
  return (
    <Notice
      hue="amber"
      icon="bell-off-outline"
      message={t('reminders.denied')}
      action={{ label: t('reminders.openSettings'), onPress: () => pushService.openSettings() }}
    />
  );
}
