import type { TFunction } from 'i18next';
import type { Task } from '../../../api/types';
import type { AiDisclosure } from '../../../hooks/useAiAccess';
import { selectUser } from '../../../store/account';
import { selectSourceCategories } from '../../../store/agents/assignmentSelectors';
import type { WorkspaceState } from '../../../store/workspaceStore';
import { BASE_ICON } from '../../knowledge/baseIcons';

const DISCLOSURE_PARTS = [
  { category: 'tasks', icon: 'check-circle-outline', isRequired: true },
  { category: 'knowledge', icon: BASE_ICON, isRequired: true },
  { category: 'notes', icon: 'note-text-outline', isRequired: false },
  { category: 'audio', icon: 'waveform', isRequired: false },
] as const;

/**
 * What a run of the agent on `task` sends. Optional categories are requested only together with a
 * required one, so a user who withholds them in Settings can still use the agent.
 */
export function buildRunDisclosure(
  state: WorkspaceState,
  agentId: string,
  task: Task,
  t: TFunction,
): AiDisclosure {
  const { aiConsentCategories } = selectUser(state);
  const usedCategories = ['tasks', ...selectSourceCategories(state, agentId, task)];
  const usedParts = DISCLOSURE_PARTS.filter(part => usedCategories.includes(part.category));
  const requiredParts = usedParts.filter(part => part.isRequired);
  const hasRequiredConsent = requiredParts.every(part =>
    aiConsentCategories.includes(part.category),
  );
  const parts = hasRequiredConsent ? requiredParts : usedParts;
  return {
    categories: parts.map(part => part.category),
    message: t('agents.consentMessage'),
    items: parts.map(({ category, icon }) => ({
      icon,
      label: t(`agents.consentItems.${category}`),
    })),
  };
}
