import { openImage } from '../../../common/imaging/open-image.js';
import { renderPdfPage } from '../../../common/imaging/pdf-renderer.js';

const MAX_SIDE_PIXELS = 2400;

async function openPage(bytes, mimeType) {
  if (mimeType !== 'application/pdf') return openImage(bytes);
  const { image } = await renderPdfPage(bytes, { longSidePixels: 3200 });
  return image.trim();
}

/** Decodes an image, or the first page of a PDF, to a GreyImage. */
export async function decodePage(bytes, mimeType) {
  const page = await openPage(bytes, mimeType);
  const { data, info } = await page
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
