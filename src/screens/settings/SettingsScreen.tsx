import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { FormRow } from '../../components/FormRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { GoogleCalendarCard } from '../google/GoogleCalendarCard';
import { AiSettingsCard } from './AiSettingsCard';
import { CalendarSettingsCard } from './CalendarSettingsCard';
import { GeneralSettingsCard } from './GeneralSettingsCard';
import { ProfileCard } from './ProfileCard';
import { useSignOut } from './useSignOut';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen title={t('settings.title')}>
      <ScreenScrollView>
        <ProfileCard />
        <AiSettingsCard />
        <GoogleCalendarCard />
        <CalendarSettingsCard />
        <GeneralSettingsCard />
        <RowCard>
          <FormRow icon="logout" label={t('settings.signOut')} onPress={signOut} />
        </RowCard>
      </ScreenScrollView>
    </Screen>
  );
}
