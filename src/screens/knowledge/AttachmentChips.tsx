import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { type Action, IconButton } from '../../components/IconButton';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import {
  type AttachmentTarget,
  selectBaseTargets,
} from '../../store/knowledge/attachmentSelectors';
import { TARGET_ICONS } from './baseIcons';
import { AttachTargetsSheet } from './sheets/AttachTargetsSheet';

/** A chip that opens each target of a base, and a button that changes the targets. */
export function AttachmentChips({ baseId }: { baseId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const openSheet = useOpenSheet();
  const targets = useSelector(state => selectBaseTargets(state, baseId));
  const attachAction: Action = {
    icon: 'plus',
    label: t('knowledge.attachTo'),
    onPress: () => openSheet(<AttachTargetsSheet baseId={baseId} />),
  };
  const openTarget = ({ targetType, targetId }: AttachmentTarget): void =>
    targetType === 'project'
      ? navigation.navigate('Project', { projectId: targetId })
      : navigation.navigate('Agent', { agentId: targetId });

  return (
    <ChipRow>
      {targets.map(target => (
        <Chip
          key={target.targetId}
          icon={TARGET_ICONS[target.targetType]}
          label={target.name || t('common.untitled')}
          onPress={() => openTarget(target)}
        />
      ))}
      {targets.length > 0 ? (
        <IconButton {...attachAction} variant="muted" />
      ) : (
        <Chip {...attachAction} />
      )}
    </ChipRow>
  );
}
