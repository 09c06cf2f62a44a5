/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_STEM_LENGTH = 55;
const EXTENSION_PATTERN = /\.[a-z\d]{1,10}$/i;
/** Path separators, the characters that Windows refuses, and those that can disguise an extension. */
const UNSAFE_CHARACTERS_PATTERN = /[/\\:*?"<>|\p{Cc}\p{Bidi_Control}]/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\s*(\.|$))/i;

/** Turns users' file names into paths that are safe and unique on Windows, macOS and Linux. */
export class ArchiveDirectory {
  readonly pathsById = new Map<string, string>();
  private readonly lowercaseNames = new Set<string>();

  constructor(private readonly directoryName: string) {}

  /** A name that is taken gets the end of `id` as a suffix. */
  assignPath(id: string, fileName: string): string {
    const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
    let stem = sanitizeStem(fileName.replace(EXTENSION_PATTERN, '')) || id;
    while (this.lowercaseNames.has((stem + extension).toLowerCase())) {
      stem = `${stem} ${id.slice(-8)}`;
    }
    this.lowercaseNames.add((stem + extension).toLowerCase());
    const path = `${this.directoryName}/${stem}${extension}`;
    this.pathsById.set(id, path);
    return path;
  }
}

function sanitizeStem(stem: string): string {
  const characters = [...stem.normalize().replaceAll(UNSAFE_CHARACTERS_PATTERN, '_')];
  return characters
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replaceAll(/\.{2,}/g, '_')
    .replaceAll(/^[.\s]+|[.\s]+$/g, '')
    .replace(WINDOWS_DEVICE_PATTERN, '$1_');
}
