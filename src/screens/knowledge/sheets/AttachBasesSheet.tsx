import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useWorkspace } from '../../../context/WorkspaceProvider';
import {
  type AttachmentTarget,
  selectAttachedBases,
} from '../../../store/knowledge/attachmentSelectors';
import { setBaseAttached } from '../../../store/knowledge/knowledgeActions';
import { selectBases } from '../../../store/knowledge/knowledgeSelectors';
import { BASE_ICON } from '../baseIcons';
import { SelectionSheet } from './SelectionSheet';

/** Chooses the bases of one target. */
export function AttachBasesSheet({ target }: { target: AttachmentTarget }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const bases = useSelector(selectBases);
  const attachedBases = useSelector(state => selectAttachedBases(state, target));
  return (
    <SelectionSheet
      title={t('knowledge.attachBase')}
      emptyMessage={t('knowledge.emptyTitle')}
      options={bases.map(base => ({
        id: base.id,
        icon: BASE_ICON,
        label: base.name,
        isSelected: attachedBases.includes(base),
        onChange: isAttached => setBaseAttached(store, base.id, target, isAttached),
      }))}
    />
  );
}
