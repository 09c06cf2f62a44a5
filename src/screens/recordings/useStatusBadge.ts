import { useTranslation } from 'react-i18next';
import type { BadgeProps } from '../../components/Badge';
import { useSelector } from '../../context/WorkspaceProvider';
import type { Recording } from '../../domain/recordings';
import { selectActiveRecordingId } from '../../store/recordings/recordingSelectors';
import { selectRecordingUploads } from '../../store/recordings/uploadSelectors';
import type { WorkspaceState } from '../../store/workspaceStore';
import type { Hue } from '../../theme/palette';

const STATUS_HUES = {
  recording: 'red',
  uploading: 'blue',
  notUploaded: 'amber',
  processing: 'violet',
  partial: 'amber',
  failed: 'amber',
} satisfies Record<string, Hue>;

/** Undefined for a recording that is finished and needs nothing from the user. */
export function useStatusBadge(recording: Recording): BadgeProps | undefined {
  const { t } = useTranslation();
  const status = useSelector(state => selectStatus(state, recording));
  return status && { hue: STATUS_HUES[status], label: t(`recordings.states.${status}`) };
}

function selectStatus(
  state: WorkspaceState,
  recording: Recording,
): keyof typeof STATUS_HUES | undefined {
  if (selectActiveRecordingId(state) === recording.id) {
    return 'recording';
  }
  const isUploadBlocked = selectRecordingUploads(state, recording).some(
    upload => upload.errorCode !== null || state.connection !== 'online',
  );
  if (isUploadBlocked) {
    return 'notUploaded';
  }
  if (recording.state !== 'ready') {
    return recording.state;
  }
  return recording.partialTranscriptMediaIds ? 'partial' : undefined;
}
