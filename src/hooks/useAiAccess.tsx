import { useTranslation } from 'react-i18next';
import type { LimitName } from '../../server/src/domain/tiers';
import type { ConsentCategory } from '../api/types';
import { RowCard } from '../components/Card';
import { FormRowLayout } from '../components/FormRow';
import type { IconName } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { useConfirm } from '../components/sheet/useConfirm';
import { Text } from '../components/Text';
import { useShowToast } from '../components/ToastProvider';
import { useWorkspace } from '../context/WorkspaceProvider';
import { isLimitReached } from '../domain/usage';
import { useWorkspaceNavigation } from '../navigation/routes';
import { grantConsent, selectUsage, selectUser } from '../store/account';

/** What an AI action sends, as the consent sheet states it. */
export interface AiDisclosure {
  categories: ConsentCategory[];
  message: string;
  items: { icon: IconName; label: string }[];
}

/** Returns a function that asks for any missing consent and resolves to whether it is given. */
export function useAiConsent(): (disclosure: AiDisclosure) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const confirm = useConfirm();

  return async ({ categories, message, items }) => {
    const { aiConsentCategories } = selectUser(store.getState());
    const [firstMissing, ...otherMissing] = categories.filter(
      category => !aiConsentCategories.includes(category),
    );
    if (!firstMissing) {
      return true;
    }
    const isConfirmed = await confirm({
      illustration: <IconTile icon="creation-outline" hue="violet" />,
      title: t('ai.consentTitle'),
      message,
      details: (
        <>
          <RowCard isMuted>
            {items.map(item => (
              <FormRowLayout key={item.label} {...item} />
            ))}
          </RowCard>
          <Text variant="subtitle" color="mutedText">
            {t('ai.consentFootnote')}
          </Text>
        </>
      ),
      confirmLabel:
        otherMissing.length > 0
          ? t('ai.allowSeveral')
          : t('ai.allow', { categories: t(`ai.categoryObjects.${firstMissing}`) }),
      cancelLabel: t('ai.notNow'),
    });
    if (isConfirmed) {
      grantConsent(store, categories);
    }
    return isConfirmed;
  };
}

/** Returns the check that precedes every AI action: connection, quota, then consent. It explains a refusal itself. */
export function useAiAccess(): (
  disclosure: AiDisclosure,
  limitName?: LimitName,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const showToast = useShowToast();
  const requestConsent = useAiConsent();

  return async (disclosure, limitName = 'aiRequests') => {
    const usage = selectUsage(store.getState());
    if (store.getState().connection === 'offline') {
      showToast({ message: t('errors.network_error') });
      return false;
    }
    if (usage && isLimitReached(usage, limitName, new Date())) {
      navigation.navigate('Plans', { reachedLimit: limitName });
      return false;
    }
    return requestConsent(disclosure);
  };
}
