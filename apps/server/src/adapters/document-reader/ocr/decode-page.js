import { openImage } from '../../../common/imaging/open-image.js';
import { renderPdfPage } from '../../../common/imaging/pdf-renderer.js';

const LONG_SIDE_PIXELS = 2000;
// A scanned card may fill only a quarter of the page's length.
const PDF_LONG_SIDE_PIXELS = 3200;

async function openPage(bytes, mimeType, signal) {
  if (mimeType !== 'application/pdf') return openImage(bytes);
  const { image } = await renderPdfPage(bytes, { longSidePixels: PDF_LONG_SIDE_PIXELS, signal });
  return image.trim();
}

/** Decodes an image, or the first page of a PDF, to a GreyImage. */
export async function decodePage(bytes, mimeType, signal) {
  const page = await openPage(bytes, mimeType, signal);
  const { data, info } = await page
    .resize(LONG_SIDE_PIXELS, LONG_SIDE_PIXELS, { fit: 'inside' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
