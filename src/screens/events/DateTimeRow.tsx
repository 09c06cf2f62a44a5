import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormRowLayout } from '../../components/FormRow';
import { DateSheet } from '../../components/sheet/DateSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { Text } from '../../components/Text';
import { ValueChip } from '../../components/ValueChip';
import { useServices } from '../../context/ServicesContext';
import { useFormatters } from '../../i18n/LocaleProvider';

interface DateTimeRowProps {
  edge: 'start' | 'end';
  date: string;
  /** Null for an all-day event. */
  time: string | null;
  isReadOnly: boolean;
  onChangeDate: (date: string) => void;
  onChangeTime: (time: string) => void;
}

export function DateTimeRow({
  edge,
  date,
  time,
  isReadOnly,
  onChangeDate,
  onChangeTime,
}: DateTimeRowProps): ReactNode {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { formatDay, formatDue } = useFormatters();
  const openSheet = useOpenSheet();
  const dateLabel = t(`events.${edge}Date`);

  if (isReadOnly) {
    return (
      <FormRowLayout
        label={t(`events.${edge}`)}
        value={formatDue({ dueDate: date, dueTime: time })}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{t(`events.${edge}`)}</Text>
      <ValueChip
        label={dateLabel}
        value={formatDay(date)}
        onPress={() =>
          openSheet(<DateSheet title={dateLabel} date={date} onSelect={onChangeDate} />)
        }
      />
      {time !== null && (
        <TimePicker label={t(`events.${edge}Time`)} value={time} onChange={onChangeTime} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Wraps, because large text leaves no room for two chips beside the label.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
    paddingVertical: 3,
  },
  label: { flexGrow: 1 },
});
