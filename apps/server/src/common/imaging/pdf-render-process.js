// The child process of pdf-renderer.js. Any failure is reported by exiting without a reply.
import { PDFiumLibrary } from '@hyzyla/pdfium';

process.on('message', async ({ bytes, pageNumber, longSidePixels }) => {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(bytes);
  const pageCount = document.getPageCount();
  if (pageNumber > pageCount) throw new RangeError(`pageNumber exceeds pageCount ${pageCount}`);

  const page = document.getPage(pageNumber - 1);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = longSidePixels / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({ scale, render: 'bitmap' });
  process.send({ pixels: data, width, height, pageCount });
});
