import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useWorkspace } from '../../../context/WorkspaceProvider';
import {
  selectAttachmentTargets,
  selectBaseTargets,
} from '../../../store/knowledge/attachmentSelectors';
import { setBaseAttached } from '../../../store/knowledge/knowledgeActions';
import { TARGET_ICONS } from '../baseIcons';
import { SelectionSheet } from './SelectionSheet';

/** Chooses the targets of one base. */
export function AttachTargetsSheet({ baseId }: { baseId: string }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const targets = useSelector(selectAttachmentTargets);
  const attachedTargets = useSelector(state => selectBaseTargets(state, baseId));
  return (
    <SelectionSheet
      title={t('knowledge.attachTo')}
      emptyMessage={t('knowledge.noTargets')}
      options={targets.map(target => ({
        id: target.targetId,
        icon: TARGET_ICONS[target.targetType],
        label: target.name,
        isSelected: attachedTargets.includes(target),
        onChange: isAttached => setBaseAttached(store, baseId, target, isAttached),
      }))}
    />
  );
}
