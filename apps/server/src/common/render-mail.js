import escapeHtml from 'escape-html';
import { COLOURS, PRODUCT_NAME } from './brand.js';

/** Returns the subject, plain text and right-to-left HTML. `highlight` is shown large. */
export function renderMail({ title, highlight, paragraphs }) {
  const highlightHtml = highlight
    ? `<p dir="ltr" style="margin:16px 0;padding:12px;border-radius:12px;background:${COLOURS.brandTint};color:${COLOURS.brand};font-size:28px;font-weight:bold;letter-spacing:4px;text-align:center">${escapeHtml(highlight)}</p>`
    : '';
  const html = `<!doctype html>
<html lang="ar" dir="rtl">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:24px 12px;background:${COLOURS.background}">
<div dir="rtl" style="max-width:440px;margin:auto;padding:24px;border:1px solid ${COLOURS.border};border-radius:16px;background:${COLOURS.surface};color:${COLOURS.text};font:16px/1.9 Tahoma,Arial,sans-serif;text-align:right">
<p style="margin:0;color:${COLOURS.brand};font-size:22px;font-weight:bold">${PRODUCT_NAME}</p>
<h1 style="margin:12px 0 0;font-size:20px">${escapeHtml(title)}</h1>
${highlightHtml}
${paragraphs.map((paragraph) => `<p style="margin:8px 0">${escapeHtml(paragraph)}</p>`).join('\n')}
</div>
</body>
</html>`;
  const text = [title, highlight, ...paragraphs, PRODUCT_NAME].filter(Boolean).join('\n\n');
  return { subject: `${PRODUCT_NAME}: ${title}`, text, html };
}
