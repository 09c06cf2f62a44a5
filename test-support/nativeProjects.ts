import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const ROOT_DIRECTORY = join(__dirname, '..');

export function readProjectFile(path, encoding = 'utf8') {
  return readFileSync(join(ROOT_DIRECTORY, path), encoding);
}

/** Throws if the file is not well-formed. Attributes become properties, such as `android:name`. */
export function readXmlFile(path) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(readProjectFile(path), true);
}
