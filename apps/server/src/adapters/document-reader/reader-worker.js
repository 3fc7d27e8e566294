// The child process of built-in-reader.js.
import { getPriority, setPriority } from 'node:os';
import { isExactCaption } from './fields/captions.js';
import { extractFields } from './fields/extract-fields.js';
import { decodePage } from './ocr/decode-page.js';
import { createLineReader } from './ocr/read-lines.js';

// Requests go first, but a reading must still finish within its timeout on a busy machine.
const NICENESS = 5;

// Set before the engines start their threads, which inherit it.
setPriority(Math.max(getPriority(), NICENESS));

// Neither Tesseract's thread nor a PDF's render process may outlive the server.
const termination = new AbortController();
for (const eventName of ['disconnect', 'SIGTERM']) {
  process.once(eventName, () => {
    termination.abort();
    process.exit();
  });
}
if (!process.connected) process.exit();

const readLines = await createLineReader({ isKnownText: isExactCaption });

export default async function readDocument({ kind, bytes, mimeType, today }) {
  const page = await decodePage(bytes, mimeType, termination.signal);
  return extractFields(await readLines(page), { kind, today });
}
