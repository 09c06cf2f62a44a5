import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInputInstance, View } from 'react-native';
import { ChipScrollView } from '../../components/ChipScrollView';
import { Notice } from '../../components/Notice';
import { ProgressRow } from '../../components/ProgressRow';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectOwnProjectId } from '../../store/projects/projectSelectors';
import { GUTTERS } from '../../theme/tokens';
import { CaptureInput } from './CaptureInput';
import { CaptureToolbar, ToolbarRow } from './CaptureToolbar';
import { DraftFieldChips, DraftTypeChips } from './DraftChips';
import { type CaptureDefaults, useCaptureForm } from './useCaptureForm';
import { useSaveDraft } from './useSaveDraft';
import { useSmartCapture } from './useSmartCapture';
import { ListeningBar } from './voice/ListeningBar';
import { useVoiceInput } from './voice/useVoiceInput';
import { VoiceNotice } from './voice/VoiceNotice';

export function CaptureSheet({ defaults }: { defaults: CaptureDefaults }): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const closeSheet = useCloseSheet();
  const saveDraft = useSaveDraft();
  const input = useRef<TextInputInstance>(null);
  const { draft, phrases, ...form } = useCaptureForm(defaults);
  const text = form.text.trim();
  const meetingProjectId = useSelector(state => selectOwnProjectId(state, draft.projectId));
  const voice = useVoiceInput(draft.projectId, form.appendText);
  const smartCapture = useSmartCapture(draft.projectId, captureId => {
    form.setText('');
    navigation.navigate('CaptureReview', { captureId });
  });

  const submitDraft = (): void => {
    if (text !== '') {
      saveDraft(draft);
      form.setText('');
      closeSheet();
    }
  };
  const requestDrafts = (): Promise<void> => smartCapture.run(text);

  const renderBar = (): ReactNode => {
    if (voice.recorder.progress) {
      return (
        <ListeningBar
          {...voice.recorder.progress}
          onCancel={voice.recorder.cancel}
          onDone={voice.recorder.stop}
        />
      );
    }
    const request = [voice.transcription, smartCapture].find(({ isRunning }) => isRunning);
    if (request) {
      const message = t(
        request === smartCapture ? 'capture.drafting' : 'capture.voice.transcribing',
      );
      return (
        <ToolbarRow>
          <ProgressRow variant="plain" message={message} onCancel={request.cancel} />
        </ToolbarRow>
      );
    }
    return (
      <CaptureToolbar
        hasText={text !== ''}
        canDictate={!voice.audio || voice.isSilent}
        onDictate={voice.recorder.start}
        onRecordMeeting={() =>
          navigation.navigate('Recorder', { projectId: meetingProjectId ?? undefined })
        }
        onSmartCapture={requestDrafts}
        onSave={submitDraft}
      />
    );
  };

  return (
    <>
      <CaptureInput
        ref={input}
        value={form.text}
        phrases={phrases}
        readOnly={smartCapture.isRunning}
        onChangeText={form.setText}
        onSubmitEditing={submitDraft}
      />
      <View>
        <DraftTypeChips selectedType={draft.type} onSelect={form.setType} />
        <ChipScrollView parentPadding={GUTTERS.sheet}>
          <DraftFieldChips
            draft={draft}
            onChange={form.changeFields}
            removableNames={phrases.map(phrase => phrase.kind)}
            onRemove={form.ignorePhrases}
            onPickerClosed={() => input.current?.focus()}
          />
        </ChipScrollView>
      </View>
      <VoiceNotice voice={voice} />
      {smartCapture.errorMessage && text !== '' && (
        <Notice
          message={smartCapture.errorMessage}
          action={{ label: t('common.retry'), onPress: requestDrafts }}
        />
      )}
      {renderBar()}
    </>
  );
}
