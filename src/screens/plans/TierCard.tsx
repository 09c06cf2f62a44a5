import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type Tier, TIER_LIMITS } from '../../../server/src/domain/tiers';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/LocaleProvider';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/tokens';

interface TierCardProps {
  tier: Tier;
  isCurrent: boolean;
  isSelected: boolean;
  /** Only a higher tier can be selected. */
  onSelect?: () => void;
}

export function TierCard({ tier, isCurrent, isSelected, onSelect }: TierCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatStorage } = useFormatters();
  const { aiRequests, transcriptionMinutes, storageMb } = TIER_LIMITS[tier];
  return (
    <Touchable role="radio" aria-checked={isSelected} disabled={!onSelect} onPress={onSelect}>
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        <View style={styles.titleRow}>
          <Text variant="cardTitle">{t(`plans.tiers.${tier}`)}</Text>
          {isCurrent && <Badge label={t('plans.current')} />}
          {onSelect && (
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              size={22}
              color={isSelected ? 'primary' : 'mutedText'}
            />
          )}
        </View>
        <Text variant="subtitle" color="mutedText">
          {t('plans.summary', {
            requests: aiRequests,
            minutes: transcriptionMinutes,
            storage: formatStorage(storageMb),
          })}
        </Text>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  card: {
    gap: 3,
    paddingVertical: 14,
    borderRadius: RADII.smallCard,
    borderWidth: 2,
    borderColor: palette.surface,
  },
  selectedCard: { borderColor: palette.primary },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
}));
