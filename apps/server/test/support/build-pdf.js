import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** Returns a PDF with one page filled with each of `pageColours`. Other options go to pdfkit. */
export function buildPdf({ pageColours = ['red'], ...options } = {}) {
  const pdf = new PDFDocument({ ...options, autoFirstPage: false });
  for (const colour of pageColours) {
    pdf.addPage().rect(0, 0, pdf.page.width, pdf.page.height).fill(colour);
  }
  pdf.end();
  return buffer(pdf);
}
