// The child process of built-in-reader.js.
import { constants, getPriority, setPriority } from 'node:os';
import workerpool from 'workerpool';
import { isExactCaption } from './fields/captions.js';
import { extractFields } from './fields/extract-fields.js';
import { decodePage } from './ocr/decode-page.js';
import { createLineReader } from './ocr/read-lines.js';

// Set before the engines start their threads, which inherit it.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

const readLines = await createLineReader({ isKnownText: isExactCaption });

async function readDocument({ kind, bytes, mimeType, today }) {
  const page = await decodePage(bytes, mimeType);
  return extractFields(await readLines(page), { kind, today });
}

workerpool.worker({ readDocument });
