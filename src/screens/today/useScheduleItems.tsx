import { useTranslation } from 'react-i18next';
import { buildSection, type ListItem } from '../../components/screen/ScreenList';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectDayEvents } from '../../store/events/eventSelectors';
import { ScheduleRow } from './ScheduleRow';

export function useScheduleItems(today: string): ListItem[] {
  const { t } = useTranslation();
  const events = useSelector(state => selectDayEvents(state, today));
  return buildSection(
    'schedule',
    { title: t('today.schedule') },
    events.map(event => ({ key: event.id, element: <ScheduleRow event={event} date={today} /> })),
  );
}
