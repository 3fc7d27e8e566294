import { readSpecimen } from './specimens.js';

const HIGH_CONFIDENCE = 0.95;
export const LOW_CONFIDENCE = 0.55;

/** Builds a reader's result from `values`. `overrides` maps a key to `{value?, confidence?}`. */
export function buildReading(kind, values, overrides = {}) {
  const entries = Object.entries(values).map(([key, value]) => [
    key,
    { value, confidence: HIGH_CONFIDENCE, ...overrides[key] },
  ]);
  return { fields: Object.fromEntries(entries), detectedKind: kind };
}

/** Returns the fields of specimen 01 for any picture, with a VIN that needs checking. */
export const standInReader = {
  async readDocument({ kind }) {
    return buildReading(kind, readSpecimen(`${kind}-01`).fields, {
      vin: { confidence: LOW_CONFIDENCE },
    });
  },
};

export const failingReader = {
  async readDocument() {
    throw new Error('The reader is in failing mode');
  },
};

/** Delegates to a reader that can be replaced while the server runs. */
export function createSwitchableReader(initialReader) {
  let currentReader = initialReader;
  return {
    readDocument: (request) => currentReader.readDocument(request),
    setReader(reader) {
      currentReader = reader;
    },
  };
}

/** Creates its reader on first use, so that a run with a stand-in loads no OCR models. */
export function createLazyReader(createReader) {
  let reader;
  return {
    readDocument(request) {
      reader ??= createReader();
      return reader.readDocument(request);
    },
    close: () => reader?.close(),
  };
}
