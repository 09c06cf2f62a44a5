const SAMPLE_RATE = 8000;
const HEADER_BYTES = 44;
const SILENT_SAMPLE = 128;

/** Silence as 8-bit mono PCM, which browsers and phones play. */
export function buildWav(durationSec: number): Buffer {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE);
  const wav = Buffer.alloc(HEADER_BYTES + sampleCount, SILENT_SAMPLE);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE, 28); // Bytes per second
  wav.writeUInt16LE(1, 32); // Bytes per frame
  wav.writeUInt16LE(8, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(sampleCount, 40);
  return wav;
}
