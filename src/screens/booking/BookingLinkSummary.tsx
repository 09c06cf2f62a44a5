import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WEEKDAYS } from '../../../server/src/domain/repeats';
import type { BookingLink } from '../../api/types';
import { Icon, type IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useSelector } from '../../context/WorkspaceProvider';
import { getLinkStatus, getTimeZoneName } from '../../domain/booking';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectUser } from '../../store/account';
import { GUTTERS } from '../../theme/tokens';
import { useToday } from '../../utils/useNow';
import { ShareLinkCard } from './ShareLinkCard';

/** The top of a booking link: its title, its schedule and the ways to share it. */
export function BookingLinkSummary({
  link,
  onEdit,
}: {
  link: BookingLink;
  onEdit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { locale, formatDuration, formatRepeatRule, formatShortDate, formatTime } = useFormatters();
  const userTimeZone = useSelector(state => selectUser(state).tz);
  const isExpired = getLinkStatus(link, useToday()) === 'expired';
  const weekdays = WEEKDAYS.filter(weekday => link.weekdays.includes(weekday));
  const repeatRule = weekdays.length === WEEKDAYS.length ? 'daily' : `weekly:${weekdays.join(',')}`;
  const dailyHours = `${formatTime(link.dayStart)} – ${formatTime(link.dayEnd)}`;
  const dateWindow = `${formatShortDate(link.fromDate)} – ${formatShortDate(link.toDate)}`;

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Text role="heading" variant="pageTitle">
          {link.title || t('common.untitled')}
        </Text>
        <DetailLine
          icon="clock-outline"
          text={`${formatDuration(link.durationMin)} · ${dailyHours}`}
        />
        <DetailLine
          icon="calendar-blank-outline"
          text={`${dateWindow} · ${formatRepeatRule(repeatRule)}`}
        />
        {link.tz !== userTimeZone && (
          <DetailLine
            icon="earth"
            text={t('booking.zoneTime', { zone: getTimeZoneName(link.tz, locale) })}
          />
        )}
      </View>
      {isExpired ? (
        <Notice
          hue="amber"
          icon="calendar-remove-outline"
          message={t('booking.expiredNotice')}
          action={{ label: t('booking.changeDates'), onPress: onEdit }}
        />
      ) : (
        <ShareLinkCard link={link} />
      )}
    </View>
  );
}

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color="mutedText" />
      <Text variant="control" color="secondaryText" style={styles.lineText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: GUTTERS.card, paddingBottom: 12, gap: 16 },
  heading: { paddingHorizontal: GUTTERS.list - GUTTERS.card, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  lineText: { flex: 1 },
});
