import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hue } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';
import { useAnnouncement } from '../utils/useAnnouncement';
import { Button, type ButtonProps } from './Button';
import { ChipRow } from './Chip';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  /** Red marks an error, which is read out. */
  hue?: Hue;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Shown after `action`. */
  secondaryAction?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** A tinted banner that explains a state and offers the way forward. */
export function Notice({
  message,
  hue = 'red',
  icon = 'alert-circle-outline',
  action,
  secondaryAction,
}: NoticeProps): ReactNode {
  const { fill, accent } = usePalette().hues[hue];
  useAnnouncement(hue === 'red' ? message : null);
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} tint={accent} />
      <View style={styles.content}>
        <Text role={hue === 'red' ? 'alert' : undefined} variant="control" style={styles.message}>
          {message}
        </Text>
        {action && (
          <ChipRow>
            <Button {...action} size="small" />
            {secondaryAction && <Button {...secondaryAction} size="small" variant="plain" />}
          </ChipRow>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 16, borderRadius: RADII.smallCard },
  content: { flex: 1, alignItems: 'flex-start', gap: 6 },
  message: { alignSelf: 'stretch' },
});
