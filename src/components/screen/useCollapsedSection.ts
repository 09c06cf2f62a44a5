import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSectionItem, type ListItem } from './ScreenList';

/** A section whose rows appear after "Show". It has no items without records. */
export function useCollapsedSection<Entity>(
  key: string,
  title: string,
  records: Entity[],
  buildItems: (records: Entity[]) => ListItem[],
): ListItem[] {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (records.length === 0) {
    return [];
  }
  const action = {
    label: t(isExpanded ? 'common.hide' : 'common.show'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return [
    buildSectionItem(key, { title, count: records.length, action }),
    ...(isExpanded ? buildItems(records) : []),
  ];
}
