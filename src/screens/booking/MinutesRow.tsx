import { minutesInDay } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormRow } from '../../components/FormRow';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useFormatters } from '../../i18n/LocaleProvider';
import type { BookingLinkForm } from './bookingLinkForm';

const MINUTE_FIELDS = {
  durationMin: { icon: 'timer-outline', presets: [15, 20, 30, 45, 60, 90, 120, 180] },
  minNoticeMin: { icon: 'bell-outline', presets: [0, 30, 60, 120, 240, 720, 1440, 2880, 10_080] },
  bufferMin: { icon: 'coffee-outline', presets: [0, 5, 10, 15, 30, 60] },
} as const;

interface MinutesRowProps {
  control: Control<BookingLinkForm>;
  name: keyof typeof MINUTE_FIELDS;
  description?: string;
}

/** A form row that picks a number of minutes from presets. */
export function MinutesRow({ control, name, description }: MinutesRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const openSheet = useOpenSheet();
  // The validity of dayEnd depends on durationMin.
  const { field } = useController({ control, name, rules: { deps: 'dayEnd' } });
  const { icon, presets } = MINUTE_FIELDS[name];
  const label = t(`booking.${name}`);

  const formatMinutes = (minutes: number): string => {
    if (minutes === 0) {
      return t('booking.none');
    }
    return minutes % minutesInDay === 0
      ? t('booking.dayCount', { count: minutes / minutesInDay })
      : formatDuration(minutes);
  };
  const options = presets.map((value: number) => ({ value, label: formatMinutes(value) }));

  return (
    <FormRow
      icon={icon}
      label={label}
      description={description}
      value={formatMinutes(field.value)}
      onPress={() =>
        openSheet(
          <OptionSheet
            title={label}
            options={options}
            value={field.value}
            onSelect={field.onChange}
          />,
        )
      }
    />
  );
}
