import { formatDate, formatPlate, localizeDigits } from '@mizalla/rules/formatting';
import { ArabicPdf } from '../../src/policies/summary/arabic-pdf.js';

const CARD = { width: 430, height: 270, margin: 20, columnWidth: 230, rowHeight: 40 };

/** Draws a registration card as a PDF, for a demo vehicle that has no specimen. */
export function renderRegistration(fields) {
  const facts = [
    ['اسم المالك', fields.ownerName],
    ['هوية المالك', localizeDigits(fields.ownerId)],
    ['رقم الهيكل', fields.vin],
    ['رقم اللوحة', formatPlate(fields)],
    ['الماركة', fields.make],
    ['الطراز', fields.model],
    ['سنة الصنع', localizeDigits(fields.year)],
    ['اللون', fields.colour],
    ['الرقم التسلسلي', localizeDigits(fields.sequenceNumber)],
    ['تاريخ الانتهاء', formatDate(fields.expiryDate)],
  ];
  const pdf = new ArabicPdf({ size: [CARD.width, CARD.height] });
  pdf.rect(0, 0, CARD.width, CARD.height).fill('#EEF5F0');
  pdf.rect(0, 0, CARD.width, 46).fill('#2F6B52');
  const box = { right: CARD.width - CARD.margin, top: 11, width: CARD.width };
  pdf.drawText('رخصة سير (نموذج تجريبي)', { font: 'bold', size: 15, colour: 'white' }, box);

  facts.forEach(([label, value], index) => {
    const right = box.right - (index % 2) * CARD.columnWidth;
    const top = 58 + Math.floor(index / 2) * CARD.rowHeight;
    const valueTop = pdf.drawText(label, { size: 8, colour: '#2F6B52' }, { ...box, right, top });
    pdf.drawText(value, { font: 'bold', size: 11 }, { ...box, right, top: valueTop });
  });
  return pdf.toBuffer();
}
