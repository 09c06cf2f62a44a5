import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import { FormRowLayout } from '../../../components/FormRow';
import { IconButton } from '../../../components/IconButton';
import { MonthCalendar } from '../../../components/MonthCalendar';
import { useCloseSheet } from '../../../components/sheet/sheetContexts';
import { SheetHeader } from '../../../components/sheet/SheetHeader';
import { TextButton } from '../../../components/TextButton';
import { useServices } from '../../../context/ServicesContext';
import { addDaysToDate } from '../../../domain/dates';
import { EMPTY_SCHEDULE, getDefaultDueTime, type Schedule } from '../../../domain/tasks/schedule';
import { useToday } from '../../../utils/useNow';

interface DateSheetProps {
  title: string;
  date: string | null;
  onSelect: (date: string | null) => void;
  children?: ReactNode;
}

/** Picks a day, or none, and closes. */
export function DateSheet({ title, date, onSelect, children }: DateSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const closeSheet = useCloseSheet();
  const selectDate = (selectedDate: string | null): void => {
    closeSheet();
    onSelect(selectedDate);
  };
  return (
    <>
      <SheetHeader title={title} hasDoneButton={Boolean(children)} />
      <ChipRow>
        <Chip label={t('dates.today')} onPress={() => selectDate(today)} />
        <Chip label={t('dates.tomorrow')} onPress={() => selectDate(addDaysToDate(today, 1))} />
        <Chip label={t('dates.nextWeek')} onPress={() => selectDate(addDaysToDate(today, 7))} />
        <Chip label={t('dates.noDate')} onPress={() => selectDate(null)} />
      </ChipRow>
      <MonthCalendar selectedDate={date} today={today} onSelect={selectDate} />
      {children}
    </>
  );
}

/** Picks a due date and an optional time. */
export function ScheduleSheet({
  initialSchedule,
  onChange,
}: {
  initialSchedule: Schedule;
  onChange: (schedule: Schedule) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const today = useToday();
  const [schedule, setSchedule] = useState(initialSchedule);
  const changeSchedule = (newSchedule: Schedule): void => {
    setSchedule(newSchedule);
    onChange(newSchedule);
  };
  const dateForTime = schedule.dueDate ?? today;
  const changeTime = (dueTime: string | null): void =>
    changeSchedule({ ...schedule, dueDate: dateForTime, dueTime });

  return (
    <DateSheet
      title={t('tasks.due')}
      date={schedule.dueDate}
      onSelect={dueDate => changeSchedule(dueDate ? { ...schedule, dueDate } : EMPTY_SCHEDULE)}
    >
      <FormRowLayout icon="clock-outline" label={t('dates.time')}>
        {schedule.dueTime === null ? (
          <TextButton
            label={t('dates.addTime')}
            onPress={() => changeTime(getDefaultDueTime(dateForTime, new Date()))}
          />
        ) : (
          <>
            <TimePicker label={t('dates.time')} value={schedule.dueTime} onChange={changeTime} />
            <IconButton
              icon="close"
              label={t('dates.removeTime')}
              onPress={() => changeTime(null)}
            />
          </>
        )}
      </FormRowLayout>
    </DateSheet>
  );
}
