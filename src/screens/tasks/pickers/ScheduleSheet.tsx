import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateSheet } from '../../../components/sheet/DateSheet';
import { FormRowLayout } from '../../../components/FormRow';
import { IconButton } from '../../../components/IconButton';
import { TextButton } from '../../../components/TextButton';
import { useServices } from '../../../context/ServicesContext';
import { EMPTY_SCHEDULE, getDefaultDueTime, type Schedule } from '../../../domain/tasks/schedule';
import { useToday } from '../../../utils/useNow';

/** Picks a due date and an optional time. */
export function ScheduleSheet({
  title,
  initialSchedule,
  onChange,
}: {
  title?: string;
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
      title={title ?? t('tasks.due')}
      date={schedule.dueDate}
      onSelect={dueDate => changeSchedule({ ...schedule, dueDate })}
      onClear={() => changeSchedule(EMPTY_SCHEDULE)}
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
