import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../api/types';
import { RowCard } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { FormRow, FormRowLayout } from '../../components/FormRow';
import { useServices } from '../../context/ServicesContext';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectUser, updateUser } from '../../store/account';
import { useHolidayCountries } from '../calendar/useHolidays';
import { PermissionNotice } from '../reminders/PermissionNotice';

type Workday = Pick<User, 'workdayStart' | 'workdayEnd'>;

const WORKDAY_ROWS = [
  { name: 'workdayStart', icon: 'weather-sunset-up' },
  { name: 'workdayEnd', icon: 'weather-sunset-down' },
] as const;

export function CalendarSettingsCard(): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { TimePicker } = useServices();
  const navigation = useWorkspaceNavigation();
  const { holidayCountry, workdayStart, workdayEnd } = useSelector(selectUser);
  const { items: countries } = useHolidayCountries({ isEnabled: holidayCountry !== null });
  const countryName = countries.find(country => country.code === holidayCountry)?.name;
  // Held until the other time makes it valid, so that the two can be changed in either order.
  const [invalidWorkday, setInvalidWorkday] = useState<Workday | null>(null);
  const workday = invalidWorkday ?? { workdayStart, workdayEnd };

  const changeWorkday = (newWorkday: Workday): void => {
    const isValid = newWorkday.workdayStart < newWorkday.workdayEnd;
    setInvalidWorkday(isValid ? null : newWorkday);
    if (isValid) {
      updateUser(store, newWorkday, { isAutosave: true });
    }
  };

  return (
    <>
      <RowCard>
        <FormRow
          icon="flag-outline"
          label={t('calendar.holidays')}
          value={countryName ?? holidayCountry ?? t('calendar.noHolidays')}
          onPress={() => navigation.navigate('HolidayCountry')}
        />
        {WORKDAY_ROWS.map(({ name, icon }) => (
          <FormRowLayout key={name} icon={icon} label={t(`calendar.${name}`)}>
            <TimePicker
              label={t(`calendar.${name}`)}
              value={workday[name]}
              onChange={time => changeWorkday({ ...workday, [name]: time })}
            />
          </FormRowLayout>
        ))}
      </RowCard>
      <ErrorText message={invalidWorkday && t('calendar.workdayInvalid')} />
      <PermissionNotice />
    </>
  );
}
