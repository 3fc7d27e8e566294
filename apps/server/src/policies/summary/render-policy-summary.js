import { COLOURS, PRODUCT_NAME } from '../../common/brand.js';
import { ArabicPdf } from './arabic-pdf.js';
import { drawLogo } from './draw-logo.js';
import { buildSummaryContent } from './summary-content.js';

// In points, on A4.
const PAGE = { left: 40, right: 555, width: 515, top: 40, bottom: 780, footerTop: 796 };
const PADDING = 14;
const ROW_PADDING = 4;
const LOGO_SIZE = 44;
const FACT_COLUMN_WIDTHS = [235, 145, 135];
const COVERAGE_COLUMN_WIDTHS = [380, 135];
const EXPLAINED_COLUMN_WIDTHS = [150, 230, 135];
const MIN_SECTION_HEIGHT = 110;

const STYLES = {
  title: { font: 'bold', size: 17 },
  brand: { font: 'bold', size: 11, colour: COLOURS.brand },
  heading: { font: 'bold', size: 13 },
  value: { font: 'bold', size: 10.5 },
  body: { size: 10.5 },
  caption: { size: 8.5, colour: COLOURS.secondaryText },
};

/** Draws the summary from top to bottom. A cell is a list of `[text, style]` pairs, stacked. */
class SummaryLayout {
  #top = PAGE.top;

  constructor(pdf, content) {
    this.pdf = pdf;
    this.content = content;
  }

  drawHeader() {
    drawLogo(this.pdf, { left: PAGE.right - LOGO_SIZE, top: this.#top, size: LOGO_SIZE });
    const cell = this.#layOutCell(
      [
        [PRODUCT_NAME, STYLES.brand],
        [this.content.title, STYLES.title],
      ],
      PAGE.width,
    );
    this.#drawCell(cell, { right: PAGE.right - LOGO_SIZE - PADDING, top: this.#top });
    this.#top += LOGO_SIZE + PADDING;
  }

  drawInsurerCard(insurerLogo) {
    const { typeName, insurerName, insurerContact } = this.content;
    const right = PAGE.right - PADDING - (insurerLogo ? LOGO_SIZE + PADDING : 0);
    const cell = this.#layOutCell(
      [
        [typeName, STYLES.brand],
        [insurerName, STYLES.heading],
        [insurerContact, STYLES.body],
      ],
      right - PAGE.left - PADDING,
    );
    const height = cell.height + PADDING;
    this.pdf.roundedRect(PAGE.left, this.#top, PAGE.width, height, 12).fill(COLOURS.brandTint);
    if (insurerLogo) {
      this.pdf.image(
        Buffer.from(insurerLogo),
        right + PADDING,
        this.#top + (height - LOGO_SIZE) / 2,
        {
          width: LOGO_SIZE,
        },
      );
    }
    this.#drawCell(cell, { right, top: this.#top + PADDING / 2 });
    this.#top += height;
  }

  drawFactSection({ heading, facts }) {
    this.#drawHeading(heading);
    const cells = facts.map(([label, value]) => [
      [label, STYLES.caption],
      [value, STYLES.value],
    ]);
    for (let index = 0; index < cells.length; index += FACT_COLUMN_WIDTHS.length) {
      this.#drawRow(cells.slice(index, index + FACT_COLUMN_WIDTHS.length), FACT_COLUMN_WIDTHS);
    }
  }

  drawCoverage() {
    const { heading, note, rows } = this.content.coverage;
    this.#drawHeading(heading, note);
    for (const { item, explanation, limit } of rows) {
      const itemCell = [[item, STYLES.value]];
      const limitCell = [[limit, STYLES.body]];
      const onPageBreak = () => this.#drawHeading(heading, note);
      if (explanation) {
        this.#drawRow(
          [itemCell, [[explanation, STYLES.caption]], limitCell],
          EXPLAINED_COLUMN_WIDTHS,
          { onPageBreak, isCentred: true },
        );
      } else {
        this.#drawRow([itemCell, limitCell], COVERAGE_COLUMN_WIDTHS, {
          onPageBreak,
          isCentred: true,
        });
      }
    }
  }

  drawFooters() {
    const pageCount = this.pdf.bufferedPageRange().count;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      this.pdf.switchToPage(pageIndex);
      const box = { right: PAGE.right, top: PAGE.footerTop, width: PAGE.width };
      const pageLabel = this.content.formatPageLabel(pageIndex + 1, pageCount);
      this.pdf.drawText(this.content.disclaimer, STYLES.caption, box);
      this.pdf.drawText(pageLabel, STYLES.caption, { ...box, right: PAGE.left + 50 });
    }
  }

  #drawHeading(heading, note) {
    this.#breakPageIfNeeded(MIN_SECTION_HEIGHT);
    const box = { right: PAGE.right, width: PAGE.width };
    this.#top = this.pdf.drawText(heading, STYLES.brand, { ...box, top: this.#top + PADDING });
    if (note) this.#top = this.pdf.drawText(note, STYLES.body, { ...box, top: this.#top });
    this.#top += 4;
    this.#drawRule(COLOURS.brand);
  }

  #drawRow(cellTexts, columnWidths, { onPageBreak, isCentred = false } = {}) {
    const cells = cellTexts.map((texts, index) =>
      this.#layOutCell(texts, columnWidths[index] - PADDING),
    );
    const height = Math.max(...cells.map((cell) => cell.height)) + 2 * ROW_PADDING;
    if (this.#breakPageIfNeeded(height)) onPageBreak?.();

    let right = PAGE.right;
    cells.forEach((cell, index) => {
      const offset = isCentred ? (height - cell.height) / 2 : ROW_PADDING;
      this.#drawCell(cell, { right, top: this.#top + offset });
      right -= columnWidths[index];
    });
    this.#top += height;
    this.#drawRule(COLOURS.border);
  }

  #drawRule(colour) {
    this.pdf
      .moveTo(PAGE.left, this.#top)
      .lineTo(PAGE.right, this.#top)
      .lineWidth(0.6)
      .stroke(colour);
  }

  #layOutCell(texts, width) {
    const blocks = texts.map(([text, style]) => this.pdf.layOutText(text, style, width));
    return { blocks, height: blocks.reduce((sum, block) => sum + block.height, 0) };
  }

  #drawCell({ blocks }, { right, top }) {
    let blockTop = top;
    for (const block of blocks) blockTop = this.pdf.drawBlock(block, { right, top: blockTop });
  }

  #breakPageIfNeeded(height) {
    if (this.#top + height <= PAGE.bottom) return false;
    this.pdf.addPage();
    this.#top = PAGE.top;
    return true;
  }
}

/** Returns the PDF's bytes. `insurerLogo` is a PNG, or null. */
export function renderPolicySummary({ policy, insurerLogo }) {
  const content = buildSummaryContent(policy);
  const pdf = new ArabicPdf({ size: 'A4', info: { Title: content.title, Author: PRODUCT_NAME } });
  const layout = new SummaryLayout(pdf, content);
  layout.drawHeader();
  layout.drawInsurerCard(insurerLogo);
  for (const section of content.factSections) layout.drawFactSection(section);
  layout.drawCoverage();
  layout.drawFooters();
  return pdf.toBuffer();
}
