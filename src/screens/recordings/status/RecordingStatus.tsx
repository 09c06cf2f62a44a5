import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listTranscribableSegments } from '../../../../server/src/domain/recordings';
import { Notice } from '../../../components/Notice';
import { useSelector, useWorkspace } from '../../../context/WorkspaceProvider';
import type { Recording } from '../../../domain/recordings';
import {
  selectPendingMediaIds,
  selectRecordingUploads,
} from '../../../store/recordings/uploadSelectors';
import { ProcessingStatus } from './ProcessingStatus';
import { TranscribeNotice } from './TranscribeNotice';
import { UploadStatus } from './UploadStatus';

/** Says what a recording still lacks, and offers the next step. Renders nothing for a finished one. */
export function RecordingStatus({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const { uploadQueue } = useWorkspace();
  const uploads = useSelector(state => selectRecordingUploads(state, recording));
  const pendingMediaIds = useSelector(state => selectPendingMediaIds(state, recording)).filter(
    mediaId => !uploadQueue.hasUploaded(mediaId),
  );
  const newSegments = listTranscribableSegments(recording, pendingMediaIds);
  const hasAllAudio = recording.hasEnded && pendingMediaIds.length === 0;
  const needsSummary = recording.transcript !== null && recording.summary === null;

  if (recording.state === 'processing') {
    return <ProcessingStatus recordingId={recording.id} isTranscribing={newSegments.length > 0} />;
  }
  if (uploads.length > 0 || (recording.state === 'uploading' && hasAllAudio)) {
    return <UploadStatus uploads={uploads} segmentCount={recording.audioSegments.length} />;
  }
  return (
    <>
      {!hasAllAudio && (
        <Notice
          hue="gray"
          icon="cellphone"
          message={t(recording.hasEnded ? 'recordings.audioElsewhere' : 'recordings.otherDevice')}
        />
      )}
      {(newSegments.length > 0 || needsSummary) && (
        <TranscribeNotice
          recording={recording}
          newSegments={newSegments}
          hasAllAudio={hasAllAudio}
        />
      )}
    </>
  );
}
