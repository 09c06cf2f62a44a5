import type { AudioPlayer } from '../../src/services/AudioPlayer';

export function createBrowserAudioPlayer(): AudioPlayer {
  return {
    startPlayback({ uri, startSec, speed, onProgress, onEnd, onError }) {
      const audio = Object.assign(new Audio(uri), { currentTime: startSec, playbackRate: speed });
      const listeners = new AbortController();
      const { signal } = listeners;
      const reportProgress = (): void => {
        if (!audio.paused) {
          // A file from MediaRecorder has no duration.
          onProgress(audio.currentTime, Number.isFinite(audio.duration) ? audio.duration : 0);
        }
      };
      const resume = (): void => {
        // A pause before the file has loaded rejects with AbortError.
        audio.play().catch(error => error.name === 'AbortError' || signal.aborted || onError());
      };
      audio.addEventListener('timeupdate', reportProgress, { signal });
      audio.addEventListener('ended', onEnd, { signal });
      audio.addEventListener('error', onError, { signal });
      resume();
      return {
        pause: () => audio.pause(),
        resume,
        seekTo(positionSec) {
          audio.currentTime = positionSec;
        },
        setSpeed(newSpeed) {
          audio.playbackRate = newSpeed;
        },
        stop() {
          listeners.abort();
          audio.pause();
        },
      };
    },
  };
}
