import { useSelector } from '../../context/WorkspaceProvider';
import { type BusyInterval, getBusyIntervals } from '../../domain/planning/busyTime';
import { selectDayEvents } from '../../store/events/eventSelectors';

export function useBusyIntervals(date: string): BusyInterval[] {
  const events = useSelector(state => selectDayEvents(state, date));
  return getBusyIntervals(events, date);
}
