import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KnowledgeItem } from '../../../api/types';
import { Chip } from '../../../components/Chip';
import { ChipScrollView } from '../../../components/ChipScrollView';
import { useOpenSheet } from '../../../components/sheet/sheetContexts';
import { useSelector } from '../../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../../navigation/routes';
import { selectLinkedItems } from '../../../store/knowledge/knowledgeSelectors';
import { usePalette } from '../../../theme/ThemeProvider';
import { TILES_BY_ITEM_TYPE } from '../itemTiles';
import { LinkItemsSheet } from '../sheets/LinkItemsSheet';
import { useItemTitle } from '../useItemTitle';

/** A chip that changes the links of `item`, followed by one that opens each linked item. */
export function LinkedItemChips({ item }: { item: KnowledgeItem }): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const linkedItems = useSelector(state => selectLinkedItems(state, item.id));
  const count = linkedItems.length;
  return (
    <ChipScrollView>
      <Chip
        icon="link-variant-plus"
        label={count > 0 ? t('knowledge.linkCount', { count }) : t('knowledge.linkItems')}
        onPress={() => openSheet(<LinkItemsSheet item={item} />)}
      />
      {linkedItems.map(linkedItem => (
        <ItemChip key={linkedItem.id} item={linkedItem} />
      ))}
    </ChipScrollView>
  );
}

function ItemChip({ item }: { item: KnowledgeItem }): ReactNode {
  const navigation = useWorkspaceNavigation();
  const { hues } = usePalette();
  const title = useItemTitle(item);
  const { icon, hue } = TILES_BY_ITEM_TYPE[item.type];
  return (
    <Chip
      icon={icon}
      iconTint={hues[hue].accent}
      label={title}
      // Merging keeps the page or second of an item that is already open below this screen.
      onPress={() => navigation.navigate('KnowledgeItem', { itemId: item.id }, { merge: true })}
    />
  );
}
