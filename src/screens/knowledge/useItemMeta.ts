import { useTranslation } from 'react-i18next';
import type { KnowledgeItem } from '../../api/types';
import type { MetaPart } from '../../components/MetaLine';
import { useSelector } from '../../context/WorkspaceProvider';
import { toDateString } from '../../domain/dates';
import { formatElapsedTime } from '../../domain/elapsedTime';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectLinkedItems } from '../../store/knowledge/knowledgeSelectors';
import { selectNote } from '../../store/notes/noteSelectors';

/** An item's length or type, followed by its number of links or its date. */
export function useItemMeta(item: KnowledgeItem): MetaPart[] {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const linkCount = useSelector(state => selectLinkedItems(state, item.id).length);
  const changedAt = useSelector(
    state => selectNote(state, item.noteId)?.updatedAt ?? item.createdAt,
  );
  const { pageCount, durationSec } = item;
  return [
    pageCount !== null && { text: t('knowledge.pageCount', { count: pageCount }) },
    durationSec !== null && { text: formatElapsedTime(durationSec) },
    pageCount === null && durationSec === null && { text: t(`knowledge.types.${item.type}`) },
    linkCount > 0
      ? { icon: 'link-variant', text: t('knowledge.linkCount', { count: linkCount }) }
      : { text: formatShortDate(toDateString(new Date(changedAt))) },
  ];
}
