import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { TIERS } from '../../../server/src/domain/tiers';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useSelector } from '../../context/WorkspaceProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectUser } from '../../store/account';
import { LimitSummary } from './LimitSummary';
import { TierCard } from './TierCard';

export function PlansScreen({ route }: ScreenProps<'Plans'>): ReactNode {
  const { t } = useTranslation();
  const { reachedLimit } = route.params;
  const currentTier = useSelector(state => selectUser(state).tier);
  const upgradeUrl = useSelector(state => state.capabilities?.upgradeUrl);
  const higherTiers = TIERS.slice(TIERS.indexOf(currentTier) + 1);
  const [selectedTier, setSelectedTier] = useState(higherTiers[0]);

  const footer = upgradeUrl && selectedTier && (
    <Button
      label={t('plans.upgradeTo', { tier: t(`plans.tiers.${selectedTier}`) })}
      isWide
      onPress={() => Linking.openURL(upgradeUrl)}
    />
  );
  return (
    <Screen title={t('plans.title')} leading="close" footer={footer}>
      <ScreenScrollView>
        {reachedLimit && <LimitSummary limitName={reachedLimit} />}
        {TIERS.map(tier => (
          <TierCard
            key={tier}
            tier={tier}
            isCurrent={tier === currentTier}
            isSelected={tier === selectedTier}
            onSelect={higherTiers.includes(tier) ? () => setSelectedTier(tier) : undefined}
          />
        ))}
        {!upgradeUrl && <Caption>{t('plans.askOperator')}</Caption>}
      </ScreenScrollView>
    </Screen>
  );
}
