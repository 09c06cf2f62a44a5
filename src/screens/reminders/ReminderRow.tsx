import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormRow } from '../../components/FormRow';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useSelector } from '../../context/WorkspaceProvider';
import { MINUTES_PER_DAY } from '../../domain/dates';
import { getTriggerAtMs, hasTime } from '../../domain/reminders';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectUser } from '../../store/account';
import { useClockValue } from '../../utils/useNow';

const DAY_OFFSETS_MIN = [0, 1, 2, 7].map(dayCount => dayCount * MINUTES_PER_DAY);
const TIME_OFFSETS_MIN = [0, 5, 10, 15, 30, 60, 120, MINUTES_PER_DAY];

interface ReminderRowProps {
  /** See `ItemReminder.start`. */
  start: string;
  reminderMin: number | null;
  /** Without it the row is read-only. */
  onChange?: (reminderMin: number | null) => void;
}

export function ReminderRow({ start, reminderMin, onChange }: ReminderRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const openSheet = useOpenSheet();
  const workdayStart = useSelector(state => selectUser(state).workdayStart);
  const hasPassed = useClockValue(
    now =>
      reminderMin !== null && getTriggerAtMs(start, reminderMin, workdayStart) <= now.getTime(),
  );

  const formatOffset = (offsetMin: number | null): string => {
    if (offsetMin === null) {
      return t('reminders.none');
    }
    if (offsetMin % MINUTES_PER_DAY !== 0) {
      return t('reminders.before', { duration: formatDuration(offsetMin) });
    }
    const daysBefore = t('reminders.daysBefore', { count: offsetMin / MINUTES_PER_DAY });
    if (hasTime(start)) {
      return offsetMin === 0 ? t('reminders.onTime') : daysBefore;
    }
    return `${offsetMin === 0 ? t('reminders.onTheDay') : daysBefore}, ${formatTime(workdayStart)}`;
  };

  const pickOffset = (onSelect: (offsetMin: number | null) => void): Promise<void> => {
    const presetOffsets = hasTime(start) ? TIME_OFFSETS_MIN : DAY_OFFSETS_MIN;
    const offsets = [...new Set([...presetOffsets, reminderMin ?? 0])].sort(
      (left, right) => left - right,
    );
    return openSheet(
      <OptionSheet
        title={t('reminders.reminder')}
        options={[null, ...offsets].map(value => ({ value, label: formatOffset(value) }))}
        value={reminderMin}
        onSelect={onSelect}
      />,
    );
  };

  return (
    <FormRow
      icon="bell-outline"
      label={t('reminders.row')}
      description={hasPassed ? t('reminders.passed') : undefined}
      value={formatOffset(reminderMin)}
      onPress={onChange && (() => pickOffset(onChange))}
    />
  );
}
