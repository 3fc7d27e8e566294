import { degradeLine } from './line-degradation.js';
import { drawLine } from './line-drawing.js';
import { layOutLine } from './line-layout.js';
import { generateLineSegments } from './line-text.js';

/** Generates a grey `line` crop in one of `families`, and the `runs` that it truly holds. */
export async function generateLineSample(random, families) {
  const drawing = drawLine(random, layOutLine(random, generateLineSegments(random), families));
  const line = await degradeLine(random, drawing);
  const scale = line.width / drawing.width;
  const runs = drawing.runs.map(({ text, startX, endX }) => ({
    text,
    startX: startX * scale,
    endX: endX * scale,
  }));
  return { line, runs };
}
