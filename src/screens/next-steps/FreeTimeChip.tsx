import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import type { Option } from '../../components/OptionList';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/LocaleProvider';
import { createStyles } from '../../theme/createStyles';
import { RADII, SIZES } from '../../theme/tokens';
import type { FreeTime, FreeTimeChoice } from './useFreeTime';

const FREE_TIMES_MIN = [5, 15, 30, 60, 120];

export function FreeTimeChip({ choice, setChoice, gapMin, freeMin }: FreeTime): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration } = useFormatters();
  const openSheet = useOpenSheet();
  const label =
    freeMin === null
      ? t('nextSteps.noLimit')
      : t('nextSteps.free', { duration: formatDuration(freeMin) });

  const pickFreeTime = (): void => {
    const options: Option<FreeTimeChoice>[] = [
      ...FREE_TIMES_MIN.map(value => ({ value, label: formatDuration(value) })),
      { value: null, label: t('nextSteps.noLimit') },
    ];
    if (gapMin !== null) {
      options.unshift({
        value: 'gap',
        label: t('nextSteps.untilEvent', { duration: formatDuration(gapMin) }),
      });
    }
    openSheet(
      <OptionSheet
        title={t('nextSteps.freeTimeQuestion')}
        options={options}
        value={freeMin === null ? null : choice}
        onSelect={setChoice}
      />,
    );
  };

  return (
    <Touchable
      aria-label={`${t('nextSteps.freeTime')}: ${label}`}
      onPress={pickFreeTime}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Icon name="timer-outline" size={14} color="secondaryText" />
        <Text variant="badge" color="secondaryText" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" size={14} color="secondaryText" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  target: { minHeight: SIZES.touchTarget, flexShrink: 1, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 5,
    borderRadius: RADII.valueChip,
    backgroundColor: palette.mutedSurface,
  },
  label: { flexShrink: 1 },
}));
