// The child process of built-in-reader.js.
import { getPriority, setPriority } from 'node:os';
import workerpool from 'workerpool';
import { isExactCaption } from './fields/captions.js';
import { extractFields } from './fields/extract-fields.js';
import { decodePage } from './ocr/decode-page.js';
import { createLineReader } from './ocr/read-lines.js';

// Requests go first, but a reading must still finish within its timeout on a busy machine.
const NICENESS = 5;

// Set before the engines start their threads, which inherit it.
setPriority(Math.max(getPriority(), NICENESS));

const readLines = await createLineReader({ isKnownText: isExactCaption });

// Ends a PDF's render process, which would otherwise outlive this one.
const termination = new AbortController();

async function readDocument({ kind, bytes, mimeType, today }) {
  const page = await decodePage(bytes, mimeType, termination.signal);
  return extractFields(await readLines(page), { kind, today });
}

// The server may have exited while the models were loading.
if (!process.connected) process.exit();
workerpool.worker({ readDocument }, { onTerminate: () => termination.abort() });
