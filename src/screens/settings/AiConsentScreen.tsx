import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CONSENT_CATEGORIES } from '../../../server/src/domain/consent';
import type { ConsentCategory } from '../../api/types';
import { Caption, RowCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { SwitchRow } from '../../components/SwitchRow';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { toggleItem } from '../../domain/collections';
import { selectUser, updateUser } from '../../store/account';
import { BASE_ICON } from '../knowledge/baseIcons';

const CATEGORY_ICONS: Record<ConsentCategory, IconName> = {
  tasks: 'format-list-checks',
  calendar: 'calendar-blank-outline',
  notes: 'note-text-outline',
  knowledge: BASE_ICON,
  audio: 'microphone-outline',
};

export function AiConsentScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { aiConsentCategories } = useSelector(selectUser);
  return (
    <Screen title={t('settings.aiConsent')}>
      <ScreenScrollView>
        <RowCard>
          {CONSENT_CATEGORIES.map(category => (
            <SwitchRow
              key={category}
              icon={CATEGORY_ICONS[category]}
              label={t(`ai.categories.${category}`)}
              description={t(`ai.categoryDescriptions.${category}`)}
              isOn={aiConsentCategories.includes(category)}
              onChange={() =>
                updateUser(store, {
                  aiConsentCategories: toggleItem(aiConsentCategories, category),
                })
              }
            />
          ))}
        </RowCard>
        <Caption>{t('settings.aiConsentHint')}</Caption>
      </ScreenScrollView>
    </Screen>
  );
}
