import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseRepeatRule } from '../../../../server/src/domain/repeats';
import { OptionList } from '../../../components/OptionList';
import { SheetHeader } from '../../../components/sheet/SheetHeader';
import { WeekdayPicker } from '../../../components/WeekdayPicker';
import { buildWeeklyRule, getWeekday, WORKDAYS_RULE } from '../../../domain/tasks/schedule';
import { DayOfMonthPicker } from './DayOfMonthPicker';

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
  const selectedOption = repeatRule === WORKDAYS_RULE ? 'workdays' : (repeat?.frequency ?? 'never');
  const defaultRules = {
    never: null,
    daily: 'daily',
    workdays: WORKDAYS_RULE,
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
          { value: 'workdays', label: t('dates.workdays') },
          { value: 'weekly', label: t('dates.weekly') },
          { value: 'monthly', label: t('dates.monthly') },
        ]}
        value={selectedOption}
        onSelect={option =>
          changeRule(option === selectedOption ? repeatRule : defaultRules[option])
        }
      />
      {repeat?.frequency === 'weekly' && (
        <WeekdayPicker
          weekdays={repeat.weekdays}
          onChange={weekdays => changeRule(buildWeeklyRule(weekdays))}
        />
      )}
      {repeat?.frequency === 'monthly' && (
        <DayOfMonthPicker
          dayOfMonth={repeat.dayOfMonth}
          onChange={day => changeRule(`monthly:${day}`)}
        />
      )}
    </>
  );
}
