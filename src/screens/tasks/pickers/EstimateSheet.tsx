import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCloseSheet } from '../../../components/sheet/sheetContexts';
import { SheetHeader } from '../../../components/sheet/SheetHeader';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { createStyles } from '../../../theme/createStyles';
import { SIZES } from '../../../theme/tokens';

const PRESET_ESTIMATES_MIN = [null, 5, 10, 15, 30, 45, 60, 90, 120, 180, 240, 480];

interface EstimateSheetProps {
  title: string;
  estimateMin: number | null;
  onSelect: (estimateMin: number | null) => void;
}

/** Offers the presets, and `estimateMin` if it is not one of them. */
export function EstimateSheet({ title, estimateMin, onSelect }: EstimateSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration } = useFormatters();
  const closeSheet = useCloseSheet();
  const estimates = [...new Set([...PRESET_ESTIMATES_MIN, estimateMin])].sort(
    (left, right) => (left ?? 0) - (right ?? 0),
  );
  const selectEstimate = (value: number | null): void => {
    closeSheet();
    onSelect(value);
  };

  return (
    <>
      <SheetHeader title={title} />
      <View style={styles.grid}>
        {estimates.map(value => (
          <Touchable
            key={String(value)}
            role="radio"
            aria-checked={value === estimateMin}
            onPress={() => selectEstimate(value)}
            style={[styles.tile, value === estimateMin && styles.selected]}
          >
            <Text
              variant="control"
              numberOfLines={1}
              adjustsFontSizeToFit
              color={value === estimateMin ? 'onPrimary' : 'text'}
            >
              {value === null ? t('tasks.noEstimate') : formatDuration(value)}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: SIZES.formRow,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 16,
    backgroundColor: palette.mutedSurface,
  },
  selected: { backgroundColor: palette.primary },
}));
