import { useTranslation } from 'react-i18next';
import { useSelector } from '../../context/WorkspaceProvider';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectProject } from '../../store/projects/projectSelectors';
import type { SearchResult } from '../../store/search/searchSelectors';
import { type Tile, TILES_BY_ITEM_TYPE } from '../knowledge/itemTiles';

const joinParts = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** The icon of a result's record, and a line that says what and where it is. */
export function useResultDescription({
  entityType,
  entityId,
}: SearchResult): Tile & { subtitle: string } {
  const { t } = useTranslation();
  const { formatDay, formatInstant } = useFormatters();
  const typeName = t(`search.types.${entityType}`);

  return useSelector(state => {
    const { records } = state;
    switch (entityType) {
      case 'knowledgeItem': {
        const item = records.knowledgeItem.get(entityId);
        const base = item && records.knowledgeBase.get(item.baseId);
        return {
          ...TILES_BY_ITEM_TYPE[item?.type ?? 'document'],
          subtitle: base?.name || typeName,
        };
      }
      case 'note': {
        const project = selectProject(state, records.note.get(entityId)?.projectId);
        return { ...TILES_BY_ITEM_TYPE.note, subtitle: joinParts(typeName, project?.title) };
      }
      case 'task':
        return { icon: 'check-circle-outline', hue: 'gray', subtitle: typeName };
      case 'project': {
        const project = records.project.get(entityId);
        const subtitle = joinParts(
          typeName,
          project?.status === 'archived' && t('search.archived'),
        );
        return { icon: 'folder-outline', hue: project?.color ?? 'gray', subtitle };
      }
      case 'recording': {
        const project = selectProject(state, records.recording.get(entityId)?.projectId);
        return {
          icon: 'microphone-outline',
          hue: 'red',
          subtitle: joinParts(typeName, project?.title),
        };
      }
      case 'event': {
        const event = records.event.get(entityId);
        const startLabel =
          event && (event.isAllDay ? formatDay(event.start) : formatInstant(event.start));
        return {
          icon: 'calendar-blank-outline',
          hue: 'blue',
          subtitle: joinParts(typeName, startLabel),
        };
      }
    }
  });
}
