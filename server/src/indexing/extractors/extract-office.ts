import { Readable } from 'node:stream';
import JSZip from 'jszip';
import { type OfficeContentNode, parseOffice } from 'officeparser';
import type { Extraction, SourceFile } from '../extraction.js';
import { extractDocxText } from './extract-docx.js';

const MAX_UNPACKED_BYTES = 500 * 1024 * 1024;
/** Office wraps a password-protected file in a compound file instead of a ZIP archive. */
const COMPOUND_FILE_MIME = 'application/x-cfb';

export async function extractOffice(
  { content, mime }: SourceFile,
  fileType: 'docx' | 'pptx' | 'xlsx',
): Promise<Extraction> {
  if (mime === COMPOUND_FILE_MIME) {
    return { reason: 'encrypted' };
  }
  const buffer = Buffer.from(content);
  try {
    if (await exceedsUnpackedLimit(buffer)) {
      return { reason: 'too_large' };
    }
    // officeparser also reads DOCX, but joins the words on both sides of a tab.
    const text =
      fileType === 'docx'
        ? await extractDocxText(buffer)
        : getNodesText((await parseOffice(buffer, { fileType })).content);
    return { passages: [{ text: text.replace(/\n+/g, '\n') }] };
  } catch {
    return { reason: 'corrupt' };
  }
}

/** Counts inflated bytes, because the sizes that an archive declares can be false. */
async function exceedsUnpackedLimit(buffer: Buffer): Promise<boolean> {
  const archive = await JSZip.loadAsync(buffer);
  let byteCount = 0;
  for (const entry of Object.values(archive.files)) {
    for await (const chunk of new Readable().wrap(entry.nodeStream())) {
      byteCount += chunk.length;
      if (byteCount > MAX_UNPACKED_BYTES) {
        return true;
      }
    }
  }
  return false;
}

function getNodesText(nodes: OfficeContentNode[]): string {
  return nodes.map(getNodeText).join('');
}

// The parser's `toText` omits speaker notes and comments.
function getNodeText({
  type,
  text = '',
  children = [],
  notes = [],
  comments = [],
}: OfficeContentNode): string {
  if (type === 'row') {
    return `${children.map(cell => getNodeText(cell).trim()).join('\t')}\n`;
  }
  const ownText = children.length > 0 ? getNodesText(children) : text;
  return (type === 'text' ? ownText : `\n${ownText}\n`) + getNodesText([...notes, ...comments]);
}
