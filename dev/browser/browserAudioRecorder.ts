import {
  type ActiveSegment,
  AUDIO_BITS_PER_SECOND,
  type AudioRecorder,
  getInputLevel,
  type SegmentListener,
} from '../../src/services/AudioRecorder';

const PROGRESS_INTERVAL_MS = 100;
const MIME = 'audio/webm';

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: true });
}

function closeMicrophone(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

function readInputLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return getInputLevel(20 * Math.log10(Math.max(...samples.map(Math.abs))));
}

async function startSegment({ onProgress, onInterrupt }: SegmentListener): Promise<ActiveSegment> {
  const stream = await openMicrophone();
  stream.getTracks().forEach(track => track.addEventListener('ended', onInterrupt));
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream, {
    mimeType: MIME,
    audioBitsPerSecond: AUDIO_BITS_PER_SECOND,
  });
  const recordedBlob = new Promise<Blob>(resolve =>
    recorder.addEventListener('dataavailable', event => resolve(event.data)),
  );
  recorder.start();
  const startedAtMs = Date.now();
  const getDurationSec = (): number => (Date.now() - startedAtMs) / 1000;
  const timer = setInterval(
    () => onProgress(getDurationSec(), readInputLevel(analyser)),
    PROGRESS_INTERVAL_MS,
  );

  return {
    async stop() {
      const durationSec = getDurationSec();
      clearInterval(timer);
      recorder.stop();
      closeMicrophone(stream);
      const [blob] = await Promise.all([recordedBlob, audioContext.close()]);
      const uri = URL.createObjectURL(blob);
      return blob.size > 0
        ? { uri, name: 'recording.webm', mime: MIME, bytes: blob.size, durationSec }
        : null;
    },
  };
}

export function createBrowserAudioRecorder(): AudioRecorder {
  return {
    canStartSegment: () => true,
    requestPermission: () =>
      openMicrophone()
        .then(closeMicrophone)
        .then(
          () => true,
          () => false,
        ),
    // A page can neither open the browser's settings nor needs a service to record in the background.
    openSettings: () => Promise.resolve(),
    enableBackgroundRecording: () => Promise.resolve(),
    disableBackgroundRecording: () => Promise.resolve(),
    startSegment,
  };
}
