import { downscaleImage, openImage } from '../../common/imaging/open-image.js';
import { renderPdfPage } from '../../common/imaging/pdf-renderer.js';
import { parseExtractionReply } from './extraction-reply.js';
import { createExtractionRequest } from './extraction-request.js';

// A larger image costs more of the model's context without making a card more legible.
const MAX_SIDE_PIXELS = 1600;

async function openDocument({ bytes, mimeType, signal }) {
  if (mimeType !== 'application/pdf') return openImage(bytes);
  const { image } = await renderPdfPage(bytes, { signal });
  // A card often covers a small part of its page.
  return image.trim();
}

async function convertToJpeg(document) {
  const image = await openDocument(document);
  return downscaleImage(image, MAX_SIDE_PIXELS).jpeg({ quality: 90 }).toBuffer();
}

/**
 * A document reader backed by an OpenAI-compatible server, whose base `url` ends in /v1. Its errors
 * never quote a request or reply, so they are safe to log.
 */
export function createVisionModelReader({ url, model, apiKey }) {
  async function readDocument({ kind, bytes, mimeType, today, signal }) {
    const jpegBytes = await convertToJpeg({ bytes, mimeType, signal });
    const response = await fetch(`${url}/chat/completions`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify(createExtractionRequest({ model, kind, jpegBytes })),
      // A document must reach the configured server only.
      redirect: 'error',
      signal,
    });
    const body = await response.text();
    if (response.status !== 200) {
      throw new Error(`The vision model returned HTTP ${response.status}`);
    }
    return parseExtractionReply(body, { kind, today });
  }

  // The reader holds no resource between requests.
  return { readDocument, async close() {} };
}
