import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Tier, TIERS } from '../../../server/src/domain/tiers';
import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useSelector } from '../../context/WorkspaceProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectUser } from '../../store/account';
import { PurgeButton } from '../recently-deleted/PurgeButton';
import { LimitSummary } from './LimitSummary';
import { RedeemCodeSheet } from './RedeemCodeSheet';
import { SubscriptionSummary } from './SubscriptionSummary';
import { TierCard } from './TierCard';

export function PlansScreen({ route }: ScreenProps<'Plans'>): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const user = useSelector(selectUser);
  const [initialTier] = useState(user.tier);
  const [pressedTier, setPressedTier] = useState<Tier>();
  const higherTiers = TIERS.slice(TIERS.indexOf(user.tier) + 1);
  const selectedTier = higherTiers.find(tier => tier === pressedTier) ?? higherTiers[0];
  const reachedLimit = user.tier === initialTier ? route.params.reachedLimit : undefined;

  const footer = (
    <Button
      label={
        selectedTier
          ? t('plans.upgradeTo', { tier: t(`plans.tiers.${selectedTier}`) })
          : t('plans.enterCode')
      }
      isWide
      onPress={() => openSheet(<RedeemCodeSheet selectedTier={selectedTier ?? user.tier} />)}
    />
  );
  return (
    <Screen title={t('plans.title')} leading="close" footer={footer}>
      <ScreenScrollView>
        {reachedLimit && <LimitSummary limitName={reachedLimit} />}
        {reachedLimit === 'storageMb' && <PurgeButton label={t('plans.freeSpace')} />}
        {TIERS.map(tier => (
          <TierCard
            key={tier}
            tier={tier}
            isCurrent={tier === user.tier}
            isSelected={tier === selectedTier}
            onSelect={higherTiers.includes(tier) ? () => setPressedTier(tier) : undefined}
          />
        ))}
        <SubscriptionSummary user={user} />
      </ScreenScrollView>
    </Screen>
  );
}
