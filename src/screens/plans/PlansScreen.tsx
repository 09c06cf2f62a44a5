import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Tier, TIERS } from '../../../server/src/domain/tiers';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Card';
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
  // Kept here, so that dismissing the sheet does not lose it.
  const [typedCode, setTypedCode] = useState('');
  const tierIndex = TIERS.indexOf(user.tier);
  const availableTiers: Tier[] = TIERS.slice(tierIndex).filter(tier => tier !== 'free');
  const selectedTier =
    availableTiers.find(tier => tier === pressedTier) ?? TIERS[tierIndex + 1] ?? user.tier;
  const reachedLimit = user.tier === initialTier ? route.params.reachedLimit : undefined;

  const enterCode = (): Promise<void> =>
    openSheet(
      <RedeemCodeSheet
        selectedTier={selectedTier}
        initialCode={typedCode}
        onChangeCode={setTypedCode}
      />,
    );
  const footer = (
    <Button
      label={t(selectedTier === user.tier ? 'plans.extend' : 'plans.upgradeTo', {
        tier: t(`plans.tiers.${selectedTier}`),
      })}
      isWide
      onPress={enterCode}
    />
  );
  return (
    <Screen title={t('plans.title')} leading="close" footer={footer}>
      <ScreenScrollView>
        {reachedLimit && <LimitSummary limitName={reachedLimit} />}
        {reachedLimit === 'storageMb' && <PurgeButton label={t('plans.freeSpace')} />}
        {!reachedLimit && <SubscriptionSummary user={user} />}
        {TIERS.map(tier => (
          <TierCard
            key={tier}
            tier={tier}
            isCurrent={tier === user.tier}
            isSelected={tier === selectedTier}
            onSelect={availableTiers.includes(tier) ? () => setPressedTier(tier) : undefined}
          />
        ))}
        <Caption>{t('plans.monthlyHint')}</Caption>
      </ScreenScrollView>
    </Screen>
  );
}
