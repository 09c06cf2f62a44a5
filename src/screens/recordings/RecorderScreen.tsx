import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useServices } from '../../context/ServicesContext';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import type { RecordingOptions } from '../../domain/recordings';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import type { ScreenProps } from '../../navigation/routes';
import { updateRecording } from '../../store/recordings/recordingActions';
import {
  selectActiveRecordingId,
  selectDefaultOptions,
  selectRecording,
} from '../../store/recordings/recordingSelectors';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { useAppStateChange } from '../../utils/useAppStateChange';
import { MicrophoneDeniedNotice } from './MicrophoneDeniedNotice';
import { RecorderControls } from './RecorderControls';
import { RecorderDisplay } from './RecorderDisplay';
import { RecordingOptionsCard } from './RecordingOptionsCard';
import { useSessionState } from './useSessionState';

/** Shows the recording session, which continues after this screen closes. */
export function RecorderScreen({ route, navigation }: ScreenProps<'Recorder'>): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { store, recordingSession } = useWorkspace();
  const deleteRecord = useDeleteRecord();
  const status = useSessionState(state => state.status);
  const errorCode = useSessionState(state => state.errorCode);
  const recording = useSelector(state => selectRecording(state, selectActiveRecordingId(state)));
  const [initialOptions, setInitialOptions] = useState<RecordingOptions>(() => ({
    ...selectDefaultOptions(store.getState()),
    projectId: route.params.projectId ?? null,
  }));
  useEffect(() => () => recordingSession.clearStartError(), [recordingSession]);
  useAppStateChange(isActive => {
    if (!isActive) {
      recordingSession.clearStartError();
    }
  });

  const changeOptions = (changes: Partial<RecordingOptions>): void =>
    recording
      ? updateRecording(store, recording.id, changes)
      : setInitialOptions({ ...initialOptions, ...changes });
  const startOrResumeRecording = (): Promise<void> => {
    haptics.playHaptic('impact');
    return status === 'idle'
      ? recordingSession.startRecording(initialOptions, {
          title: t('recordings.notificationTitle'),
          channelName: t('recordings.title'),
        })
      : recordingSession.resumeRecording();
  };
  const discardRecording = async (recordingId: string): Promise<void> => {
    navigation.goBack();
    // Deleted before it ends, so that the server does not transcribe it.
    deleteRecord('recording', recordingId);
    await recordingSession.stopRecording();
  };
  const openResult = (recordingId: string): void => {
    // If the user left while the audio was being saved, `replace` would remove the screen they are on.
    if (navigation.isFocused()) {
      navigation.replace('Recording', { recordingId });
    }
  };

  return (
    <ThemeProvider appearance="dark">
      <Screen
        title={t(`recordings.sessionStatus.${status}`)}
        leading={
          status === 'idle'
            ? 'close'
            : { icon: 'chevron-down', label: t('recordings.minimize'), onPress: navigation.goBack }
        }
        actions={
          recording && [
            {
              icon: 'trash-can-outline',
              label: t('recordings.delete'),
              onPress: () => discardRecording(recording.id),
            },
          ]
        }
        footer={<RecorderControls onRecord={startOrResumeRecording} onStopped={openResult} />}
      >
        <ScreenScrollView>
          <RecorderDisplay isCompact={errorCode !== null} onRecord={startOrResumeRecording} />
          {errorCode === 'permissionDenied' && <MicrophoneDeniedNotice />}
          {errorCode !== 'permissionDenied' && errorCode !== null && (
            <Notice message={t(`recordings.errors.${errorCode}`)} />
          )}
          <RecordingOptionsCard options={recording ?? initialOptions} onChange={changeOptions} />
        </ScreenScrollView>
      </Screen>
    </ThemeProvider>
  );
}
