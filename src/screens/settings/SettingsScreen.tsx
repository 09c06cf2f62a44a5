import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { GoogleCalendarCard } from '../google/GoogleCalendarCard';
import { AccountCard } from './AccountCard';
import { AiSettingsCard } from './AiSettingsCard';
import { CalendarSettingsCard } from './CalendarSettingsCard';
import { GeneralSettingsCard } from './GeneralSettingsCard';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ScreenScrollView>
        <ProfileCard />
        <AiSettingsCard />
        <GoogleCalendarCard />
        <CalendarSettingsCard />
        <GeneralSettingsCard />
        <AccountCard />
      </ScreenScrollView>
    </Screen>
  );
}
