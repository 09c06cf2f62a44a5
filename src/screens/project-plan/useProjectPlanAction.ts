import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/IconButton';
import { useSelector } from '../../context/WorkspaceProvider';
import { type AiDisclosure, useAiAccess } from '../../hooks/useAiAccess';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectIsAiAvailable } from '../../store/account';

/** Returns the check of connection, quota and consent for planning a new project or `projectId`. */
export function useProjectPlanAccess(projectId?: string): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestAiAccess = useAiAccess();
  const items: AiDisclosure['items'] = [{ icon: 'target', label: t('projectPlan.consentGoal') }];
  if (projectId) {
    items.push({ icon: 'format-list-checks', label: t('projectPlan.consentTasks') });
  }
  return () =>
    requestAiAccess({ categories: ['tasks'], message: t('projectPlan.consentMessage'), items });
}

/** The "Plan with AI" action, or undefined while AI is off. */
export function useProjectPlanAction(projectId?: string): Action | undefined {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const isAiAvailable = useSelector(selectIsAiAvailable);
  const requestAccess = useProjectPlanAccess(projectId);

  const openPlanner = async (): Promise<void> => {
    if (await requestAccess()) {
      navigation.navigate('ProjectPlan', { projectId });
    }
  };
  return isAiAvailable
    ? { icon: 'creation-outline', label: t('projectPlan.title'), onPress: openPlanner }
    : undefined;
}
