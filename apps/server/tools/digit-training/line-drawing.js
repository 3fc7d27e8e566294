import { createCanvas } from '@napi-rs/canvas';
import { layOutWord } from './line-layout.js';
import { generateWordSegment } from './line-text.js';

const HEIGHT = 40;
const MAX_WIDTH = 2400;

const context = createCanvas(MAX_WIDTH, HEIGHT).getContext('2d');

function drawItem({ text, font, x, y, scaleX, scaleY }, outlineWidth = 0) {
  context.save();
  context.transform(scaleX, 0, 0, scaleY, x, y);
  context.font = font;
  context.fillText(text, 0, 0);
  if (outlineWidth > 0) {
    context.lineWidth = outlineWidth / scaleY;
    context.strokeText(text, 0, 0);
  }
  context.restore();
}

function drawBackgroundCurves(random, width) {
  const pickY = () => random.real(-HEIGHT, 2 * HEIGHT);
  context.globalAlpha = random.real(0.05, 0.3);
  context.lineWidth = random.real(0.5, 1.5);
  context.beginPath();
  for (let x = -80; x < width; x += random.real(8, 50)) {
    context.moveTo(x, pickY());
    context.bezierCurveTo(x + 40, pickY(), x + 80, pickY(), x + 120, pickY());
  }
  context.stroke();
}

/** Draws the edges of a table cell, which a loose crop includes. */
function drawCellBorders(random, width) {
  context.globalAlpha = random.real(0.2, 1);
  context.fillRect(0, random.pick([0, HEIGHT - 4]) + random.real(0, 3), width, random.real(0.7, 2));
  if (random.bool()) context.fillRect(random.pick([0, width - 2]), 0, random.real(0.7, 2), HEIGHT);
}

/** Draws a word of the line above or below, of which a loose crop includes a part. */
function drawAdjacentLine(random, { face, width }) {
  const startX = random.real(-1, width - 1);
  const { items } = layOutWord(random, generateWordSegment(random), { face, startX });
  drawItem({ ...items[0], y: random.pick([-1, 1]) * random.real(1.7, 2.2) });
}

/** Picks tight or loose margins around the ink, and returns the resulting scale in pixels. */
function pickVerticalCrop(random, { items }) {
  const inkAscent = Math.max(0.9, ...items.map(({ ascent, scaleY }) => ascent * scaleY));
  const inkDescent = Math.max(0, ...items.map(({ descent, scaleY }) => descent * scaleY));
  const isTight = random.bool(0.6);
  const pickMargin = () =>
    isTight ? (inkAscent + inkDescent) * random.real(0, 0.22) : random.real(0, 1);
  const top = inkAscent + pickMargin();
  const digitHeight = HEIGHT / (top + inkDescent + pickMargin());
  return { digitHeight, baselineY: top * digitHeight };
}

/**
 * Draws a layout as a text detector would crop it, with random margins, slope and slant. Returns
 * RGBA pixels whose alpha is the ink coverage, and the layout's runs in pixels.
 */
export function drawLine(random, layout) {
  const { digitHeight, baselineY } = pickVerticalCrop(random, layout);
  const unitWidth = digitHeight * random.real(0.8, 1.2);
  const [leftMargin, rightMargin] = [random.real(0, 20), random.real(0, 20)];
  const width = Math.ceil(leftMargin + layout.width * unitWidth + rightMargin) + 2;
  const slope = random.real(-1, 1) * Math.min(0.06, (0.35 * (HEIGHT - digitHeight)) / width);
  const slant = random.real(-0.14, 0.14) * digitHeight;

  context.reset();
  if (random.bool(0.3)) drawBackgroundCurves(random, width);
  if (random.bool(0.12)) drawCellBorders(random, width);
  context.globalAlpha = 1;
  context.setTransform(
    unitWidth,
    slope * unitWidth,
    slant,
    digitHeight,
    leftMargin + slant / 2,
    baselineY - (slope * width) / 2,
  );
  if (random.bool(0.2)) drawAdjacentLine(random, layout);

  const outlineWidth = random.bool(0.12) ? random.real(0.01, 0.05) : 0;
  const labelOpacity = random.bool(0.4) ? random.real(0.5, 1) : 1;
  for (const item of layout.items) {
    context.globalAlpha = item.text.length > 1 ? labelOpacity : 1;
    drawItem(item, outlineWidth);
  }

  const runs = layout.runs.map(({ text, startX, endX }) => ({
    text,
    startX: leftMargin + startX * unitWidth,
    endX: leftMargin + endX * unitWidth,
  }));
  return { rgba: context.getImageData(0, 0, width, HEIGHT).data, width, height: HEIGHT, runs };
}
