import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectIsAiAvailable } from '../../store/account';
import { createStyles } from '../../theme/createStyles';

interface CaptureToolbarProps {
  hasText: boolean;
  canDictate: boolean;
  onDictate: () => void;
  onRecordMeeting: () => void;
  onSmartCapture: () => void;
  onSave: () => void;
}

export function CaptureToolbar({
  hasText,
  canDictate,
  onDictate,
  onRecordMeeting,
  onSmartCapture,
  onSave,
}: CaptureToolbarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAiAvailable = useSelector(selectIsAiAvailable);
  return (
    <ToolbarRow>
      <IconButton
        icon="microphone-outline"
        label={t('capture.voice.start')}
        variant="muted"
        isDisabled={!canDictate}
        onPress={onDictate}
      />
      <IconButton
        icon="record-circle-outline"
        label={t('capture.recordMeeting')}
        variant="muted"
        onPress={onRecordMeeting}
      />
      <View style={styles.middle}>
        {isAiAvailable && (
          <Button
            icon="creation-outline"
            label={t('capture.smartCapture')}
            size="small"
            variant="secondary"
            isDisabled={!hasText}
            onPress={onSmartCapture}
          />
        )}
      </View>
      <IconButton
        icon="arrow-up"
        label={t('common.save')}
        variant="primary"
        isDisabled={!hasText}
        onPress={onSave}
      />
    </ToolbarRow>
  );
}

export function ToolbarRow({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginHorizontal: -3,
    paddingTop: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
  middle: { flex: 1, alignItems: 'flex-start', paddingHorizontal: 3 },
}));
