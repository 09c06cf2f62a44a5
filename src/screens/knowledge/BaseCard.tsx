import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KnowledgeBase } from '../../api/types';
import type { Action } from '../../components/IconButton';
import { RecordCard } from '../../components/RecordCard';
import { SwipeRow } from '../../components/SwipeRow';
import { useSelector } from '../../context/WorkspaceProvider';
import { useOpenContextMenu } from '../../hooks/useOpenContextMenu';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectBaseTargets } from '../../store/knowledge/attachmentSelectors';
import { selectBaseItems } from '../../store/knowledge/knowledgeSelectors';
import type { Hue } from '../../theme/palette';
import { BASE_ICON, TARGET_ICONS } from './baseIcons';
import { useBaseActions } from './useBaseActions';

const HUES: Hue[] = ['amber', 'blue', 'green', 'violet'];

/** Derived from the id, so that a base has the same colour on every device. */
function getBaseHue(baseId: string): Hue {
  return HUES[Number.parseInt(baseId.slice(0, 2), 16) % HUES.length] ?? 'amber';
}

interface BaseCardProps {
  base: KnowledgeBase;
  /** In the list of a target's bases, this is the only action and the targets are not shown. */
  detachAction?: Action;
}

export function BaseCard({ base, detachAction }: BaseCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const itemCount = useSelector(state => selectBaseItems(state, base.id).length);
  const targets = useSelector(state => (detachAction ? [] : selectBaseTargets(state, base.id)));
  const { renameAction, deleteAction } = useBaseActions(base.id);
  const actions = detachAction ? [detachAction] : [renameAction, deleteAction];
  const title = base.name || t('common.untitled');
  const openMenu = useOpenContextMenu(title, actions);

  return (
    <SwipeRow actions={[detachAction ?? { ...deleteAction, label: t('common.delete') }]}>
      <RecordCard
        icon={BASE_ICON}
        hue={getBaseHue(base.id)}
        title={title}
        badges={[
          { label: t('knowledge.itemCount', { count: itemCount }) },
          ...targets.map(({ targetType, name }) => ({
            icon: TARGET_ICONS[targetType],
            label: name || t('common.untitled'),
          })),
        ]}
        description={base.description ?? ''}
        actions={actions}
        onPress={() => navigation.navigate('KnowledgeBase', { baseId: base.id })}
        onLongPress={openMenu}
      />
    </SwipeRow>
  );
}
