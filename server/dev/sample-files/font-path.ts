import { createRequire } from 'node:module';

/** A font with Latin and Cyrillic glyphs, so that generated files do not depend on the system's fonts. */
export const FONT_PATH = createRequire(import.meta.url).resolve(
  'dejavu-fonts-ttf/ttf/DejaVuSerif.ttf',
);
