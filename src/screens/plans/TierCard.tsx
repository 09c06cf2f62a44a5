import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMIT_NAMES, type Tier, TIER_LIMITS } from '../../../server/src/domain/tiers';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/tokens';
import { useFormatAmount } from './useFormatAmount';

interface TierCardProps {
  tier: Tier;
  isCurrent: boolean;
  isSelected: boolean;
  /** Without it the tier cannot be selected. */
  onSelect?: () => void;
}

export function TierCard({ tier, isCurrent, isSelected, onSelect }: TierCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatAmount = useFormatAmount();
  return (
    <Touchable role="radio" aria-checked={isSelected} disabled={!onSelect} onPress={onSelect}>
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        <View style={styles.titleRow}>
          <Text variant="cardTitle">{t(`plans.tiers.${tier}`)}</Text>
          <View style={styles.badge}>
            {isCurrent && (
              <Badge label={t('plans.current')} hue={tier === 'free' ? 'gray' : 'green'} />
            )}
          </View>
          {onSelect && (
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              size={22}
              color={isSelected ? 'primary' : 'mutedText'}
            />
          )}
        </View>
        <View style={styles.limits}>
          {LIMIT_NAMES.map(limitName => (
            <View key={limitName} style={styles.limit}>
              <Text variant="section" color="secondaryText">
                {formatAmount(limitName, TIER_LIMITS[tier][limitName])}
              </Text>
              <Text variant="subtitle" color="mutedText">
                {t(`plans.meterLabels.${limitName}`)}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  card: {
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.smallCard,
    borderWidth: 2,
    borderColor: palette.surface,
  },
  selectedCard: { borderColor: palette.primary },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  badge: { flex: 1, alignItems: 'flex-start' },
  limits: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
  // Wider than every amount, so that the columns of all tiers line up.
  limit: { minWidth: 64 },
}));
