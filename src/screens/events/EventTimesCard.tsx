import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { RowCard } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { SwitchRow } from '../../components/SwitchRow';
import {
  type EventTimes,
  getEndForDate,
  getEndForTime,
  getWallClockTimes,
  moveStart,
  toggleAllDay,
} from '../../domain/events/eventTimes';
import { getDefaultDueTime } from '../../domain/tasks/schedule';
import { DateTimeRow } from './DateTimeRow';

interface EventTimesCardProps {
  times: EventTimes;
  isReadOnly: boolean;
  onChange: (times: EventTimes) => void;
}

export function EventTimesCard({ times, isReadOnly, onChange }: EventTimesCardProps): ReactNode {
  const { t } = useTranslation();
  const [isEndRefused, setIsEndRefused] = useState(false);
  const lastToggle = useRef<{ before: EventTimes; after: EventTimes }>(null);
  const { startDate, startTime, endDate, endTime } = getWallClockTimes(times);

  const changeTimes = (newTimes: EventTimes): void => {
    setIsEndRefused(false);
    onChange(newTimes);
  };
  const changeEnd = (end: string | null): void =>
    end === null ? setIsEndRefused(true) : changeTimes({ ...times, end });

  // Switching straight back restores the times, which an all-day event does not store.
  const switchAllDay = (): void => {
    const after =
      lastToggle.current && shallow(lastToggle.current.after, times)
        ? lastToggle.current.before
        : toggleAllDay(times, getDefaultDueTime(startDate, new Date()));
    lastToggle.current = { before: times, after };
    changeTimes(after);
  };

  return (
    <>
      <RowCard>
        {!isReadOnly && (
          <SwitchRow label={t('events.allDay')} isOn={times.isAllDay} onChange={switchAllDay} />
        )}
        <DateTimeRow
          edge="start"
          date={startDate}
          time={times.isAllDay ? null : startTime}
          isReadOnly={isReadOnly}
          onChangeDate={date => changeTimes(moveStart(times, date, startTime))}
          onChangeTime={time => changeTimes(moveStart(times, startDate, time))}
        />
        <DateTimeRow
          edge="end"
          date={endDate}
          time={times.isAllDay ? null : endTime}
          isReadOnly={isReadOnly}
          onChangeDate={date => changeEnd(getEndForDate(times, date))}
          onChangeTime={time => changeEnd(getEndForTime(times, time))}
        />
      </RowCard>
      <ErrorText message={isEndRefused ? t('events.endBeforeStart') : null} />
    </>
  );
}
