import { partition } from 'es-toolkit';
import { FRAME_WIDTH } from './architecture.js';
import { decodeRuns } from './decode-runs.js';
import { runNetwork } from './network.js';
import { normalizeLine } from './normalize-line.js';

/** Runs the network with `parameters` on a line crop, and returns its runs in the crop's pixels. */
export function recognizeLine(line, parameters) {
  const { pixels, width, height } = line;
  if (pixels.length === 0 || pixels.length !== width * height) {
    throw new RangeError(
      `pixels has ${pixels.length} bytes; expected a ${width}×${height} grey image`,
    );
  }
  const { values, scaleX, offsetX } = normalizeLine(line);
  const convertFrameToX = (frameIndex) =>
    Math.min(width, Math.max(0, Math.round((frameIndex * FRAME_WIDTH - offsetX) / scaleX)));

  const { frames } = runNetwork(parameters, values);
  const runs = decodeRuns(frames).map(({ startFrame, endFrame, ...run }) => ({
    ...run,
    startX: convertFrameToX(startFrame),
    endX: convertFrameToX(endFrame),
  }));
  const [digitRuns, letterRuns] = partition(runs, ({ text }) => /\d/.test(text));
  return { digitRuns, letterRuns };
}
