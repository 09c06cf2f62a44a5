import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { MAX_BAR_FONT_SCALE, RADII, SIZES } from '../../../theme/tokens';

const SHORTEST_MONTH_DAY_COUNT = 28;
const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);

interface DayOfMonthPickerProps {
  dayOfMonth: number;
  onChange: (dayOfMonth: number) => void;
}

export function DayOfMonthPicker({ dayOfMonth, onChange }: DayOfMonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.grid}>
        {DAYS_OF_MONTH.map(day => (
          <Touchable
            key={day}
            role="radio"
            aria-label={t('dates.monthlyOnDay', { day })}
            aria-checked={day === dayOfMonth}
            onPress={() => onChange(day)}
            style={styles.day}
          >
            <View style={[styles.circle, day === dayOfMonth && styles.selected]}>
              <Text
                color={day === dayOfMonth ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {day}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
      {dayOfMonth > SHORTEST_MONTH_DAY_COUNT && <Caption>{t('tasks.shortMonthHint')}</Caption>}
    </>
  );
}

const useStyles = createStyles(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Seven columns, with room for rounding.
  day: { width: '14.2%', alignItems: 'center' },
  circle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
  selected: { backgroundColor: palette.primary },
}));
