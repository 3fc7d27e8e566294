import sharp from 'sharp';

const ROTATION_DEGREES = { turned90: 90, turned180: 180, turned270: 270, exif6: 270 };
const EXIF_ROTATE_CLOCKWISE = 6;
const SMALL_LONG_SIDE_PIXELS = 800;

function renderFlatScene(cardHtml, effect) {
  const transform = effect === 'scan' ? 'rotate(1.2deg)' : 'none';
  return `<div id="scene" style="width: fit-content; padding: 40px; background: #fff">
    <div style="transform: ${transform}">${cardHtml}</div></div>`;
}

/** Puts the card on a table, in perspective and under uneven light. */
function renderPhotoScene(random, cardHtml, effect) {
  const pickAngle = (limit) => `${random.real(-limit, limit)}deg`;
  const [hue, lightness] = [random.integer(0, 359), random.integer(18, 75)];
  const padding = effect === 'far' ? 460 : random.integer(130, 200);
  return `<style>
      #scene { position: relative; width: fit-content; padding: ${padding}px; perspective: 1900px;
        background: repeating-linear-gradient(${pickAngle(90)}, hsl(${hue} 18% ${lightness}%) 0,
          hsl(${hue} 22% ${lightness + 6}%) 23px, hsl(${hue} 18% ${lightness}%) 61px) }
      #scene .card { box-shadow: 6px 10px 18px #0007;
        transform: rotateX(${pickAngle(18)}) rotateY(${pickAngle(18)}) rotate(${pickAngle(10)}) }
      #scene::after { content: ''; position: absolute; inset: 0;
        background: linear-gradient(${pickAngle(180)}, #ffe9c018 35%, rgb(0 0 20 / ${random.real(0.15, 0.45)}) 70%) }
    </style><div id="scene">${cardHtml}</div>`;
}

function encodeJpeg(screenshot, { grade, effect }) {
  const image = sharp(screenshot).rotate(ROTATION_DEGREES[effect] ?? 0);
  if (effect === 'exif6') image.withMetadata({ orientation: EXIF_ROTATE_CLOCKWISE });
  if (effect === 'small')
    image.resize(SMALL_LONG_SIDE_PIXELS, SMALL_LONG_SIDE_PIXELS, { fit: 'inside' });
  if (effect === 'blur') image.blur(2.2);
  if (grade === 'photo') image.blur(0.8);
  return image.jpeg({ quality: grade === 'poor' ? 55 : 82 }).toBuffer();
}

/** Renders a card in a Playwright `page`, and returns the file that `grade` and `effect` describe. */
export async function captureCard(random, page, cardHtml, { grade, effect }) {
  const sceneHtml =
    grade === 'clean'
      ? renderFlatScene(cardHtml, effect)
      : renderPhotoScene(random, cardHtml, effect);
  await page.setContent(`<!doctype html><body style="margin: 0">${sceneHtml}</body>`);
  await page.evaluate('document.fonts.ready');
  if (effect === 'pdf-text') {
    return {
      extension: 'pdf',
      bytes: await page.pdf({ format: 'A4', scale: 0.65, printBackground: true }),
    };
  }
  const screenshot = await page.locator('#scene').screenshot();
  if (effect === 'screenshot') return { extension: 'png', bytes: screenshot };
  return { extension: 'jpg', bytes: await encodeJpeg(screenshot, { grade, effect }) };
}
