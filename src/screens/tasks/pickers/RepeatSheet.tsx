import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseRepeatRule } from '../../../../server/src/domain/repeats';
import { FormRowLayout } from '../../../components/FormRow';
import { IconButton } from '../../../components/IconButton';
import { OptionList } from '../../../components/OptionList';
import { SheetHeader } from '../../../components/sheet/SheetHeader';
import { WeekdayPicker } from '../../../components/WeekdayPicker';
import { buildWeeklyRule, getWeekday } from '../../../domain/tasks/schedule';
import { useFormatters } from '../../../i18n/LocaleProvider';

const SHORTEST_MONTH_DAYS = 28;
const LONGEST_MONTH_DAYS = 31;

interface RepeatSheetProps {
  initialRule: string | null;
  /** Supplies the default weekday and day of the month. */
  dueDate: string;
  onChange: (repeatRule: string | null) => void;
}

export function RepeatSheet({ initialRule, dueDate, onChange }: RepeatSheetProps): ReactNode {
  const { t } = useTranslation();
  const [repeatRule, setRepeatRule] = useState(initialRule);
  const changeRule = (newRule: string | null): void => {
    setRepeatRule(newRule);
    onChange(newRule);
  };
  const repeat = repeatRule === null ? null : parseRepeatRule(repeatRule);
  const defaultRules = {
    never: null,
    daily: 'daily',
    weekly: buildWeeklyRule([getWeekday(dueDate)]),
    monthly: `monthly:${parseISO(dueDate).getDate()}`,
  };

  return (
    <>
      <SheetHeader title={t('tasks.repeat')} hasDoneButton />
      <OptionList<keyof typeof defaultRules>
        options={[
          { value: 'never', label: t('tasks.never') },
          { value: 'daily', label: t('dates.daily') },
          { value: 'weekly', label: t('dates.weekly') },
          { value: 'monthly', label: t('dates.monthly') },
        ]}
        value={repeat?.frequency ?? 'never'}
        onSelect={frequency =>
          changeRule(frequency === repeat?.frequency ? repeatRule : defaultRules[frequency])
        }
      />
      {repeat?.frequency === 'weekly' && (
        <WeekdayPicker
          weekdays={repeat.weekdays}
          onChange={weekdays => changeRule(buildWeeklyRule(weekdays))}
        />
      )}
      {repeat?.frequency === 'monthly' && (
        <DayOfMonthStepper
          dayOfMonth={repeat.dayOfMonth}
          onChange={day => changeRule(`monthly:${day}`)}
        />
      )}
    </>
  );
}

function DayOfMonthStepper({
  dayOfMonth,
  onChange,
}: {
  dayOfMonth: number;
  onChange: (dayOfMonth: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRepeatRule } = useFormatters();
  return (
    <FormRowLayout
      label={formatRepeatRule(`monthly:${dayOfMonth}`)}
      description={dayOfMonth > SHORTEST_MONTH_DAYS ? t('tasks.shortMonthHint') : undefined}
    >
      <IconButton
        icon="minus"
        label={t('dates.previousDay')}
        variant="muted"
        isDisabled={dayOfMonth === 1}
        onPress={() => onChange(dayOfMonth - 1)}
      />
      <IconButton
        icon="plus"
        label={t('dates.nextDay')}
        variant="muted"
        isDisabled={dayOfMonth === LONGEST_MONTH_DAYS}
        onPress={() => onChange(dayOfMonth + 1)}
      />
    </FormRowLayout>
  );
}
