import { copyFile, mkdtemp, readdir, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, parse } from 'node:path';
import Tesseract from 'tesseract.js';

const BUNDLED_LANGUAGES = ['eng', 'spa'];
const DATA_EXTENSION = '.traineddata';
/** Tesseract's data for detecting orientation and equations. */
const NON_LANGUAGE_NAMES = ['osd', 'equ'];

const require = createRequire(import.meta.url);

/** Starts Tesseract with the bundled languages and those in `ocrDataDirectory`. */
export async function createOcrEngine(
  ocrDataDirectory: string | undefined,
): Promise<Tesseract.Worker> {
  const pathByLanguage = new Map([
    ...(ocrDataDirectory ? await listLanguageFiles(ocrDataDirectory) : []),
    ...BUNDLED_LANGUAGES.map(getBundledLanguageFile),
  ]);
  // tesseract.js reads all languages from one `langPath`, and downloads them if it has none.
  const langPath = await mkdtemp(join(tmpdir(), 'daykeel-ocr-'));
  try {
    for (const [language, path] of pathByLanguage) {
      await copyFile(path, join(langPath, language + DATA_EXTENSION));
    }
    const engine = await startEngine([...pathByLanguage.keys()], langPath);
    // The default mode reads across columns. `debug_file` is a path in the engine's virtual file system.
    await engine.setParameters({
      tessedit_pageseg_mode: Tesseract.PSM.AUTO,
      debug_file: '/dev/null',
    });
    return engine;
  } finally {
    await rm(langPath, { recursive: true });
  }
}

function startEngine(languages: string[], langPath: string): Promise<Tesseract.Worker> {
  // After invalid language data, `createWorker` never settles and only calls `errorHandler`.
  return new Promise((resolve, reject) => {
    const errorHandler = (message: string): void =>
      reject(new Error(`Cannot load OCR languages ${languages.join(', ')}: ${message}`));
    // `gzip` only selects the file extension. Compressed content is recognized by its signature.
    const options = { langPath, gzip: false, cacheMethod: 'none', errorHandler };
    Tesseract.createWorker(languages, Tesseract.OEM.LSTM_ONLY, options).then(resolve, reject);
  });
}

function getBundledLanguageFile(language: string): [string, string] {
  const { langPath }: { langPath: string } = require(`@tesseract.js-data/${language}`);
  return [language, join(langPath, `${language}${DATA_EXTENSION}.gz`)];
}

async function listLanguageFiles(directory: string): Promise<[string, string][]> {
  return (await readdir(directory))
    .map(fileName => parse(fileName))
    .filter(({ name, ext }) => ext === DATA_EXTENSION && !NON_LANGUAGE_NAMES.includes(name))
    .map(({ name, base }) => [name, join(directory, base)]);
}
