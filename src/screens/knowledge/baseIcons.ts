import type { AttachmentTargetType } from '../../../server/src/domain/knowledge';
import type { IconName } from '../../components/Icon';

export const BASE_ICON: IconName = 'book-open-page-variant-outline';

export const TARGET_ICONS: Record<AttachmentTargetType, IconName> = {
  project: 'folder-outline',
  agent: 'robot-outline',
};
