import { cleanText } from '@mizalla/rules/text';
import arabicData from '@tesseract.js-data/ara';
import { createWorker, OEM, PSM } from 'tesseract.js';

function encodePgm({ pixels, width, height }) {
  return Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
}

/** Starts Tesseract with its Arabic model, which reads letters but not Arabic-Indic digits. */
export async function createArabicRecognizer() {
  const worker = await createWorker(arabicData.code, OEM.LSTM_ONLY, {
    // Without a local langPath, tesseract.js downloads the model.
    langPath: arabicData.langPath,
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    user_defined_dpi: '300',
    tessedit_do_invert: '0',
  });

  return async function recognizeArabic(crop) {
    const { data } = await worker.recognize(encodePgm(crop), {}, { text: false, blocks: true });
    const words = data.blocks
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .flatMap((line) => line.words);
    return words.map(({ text, confidence, bbox }, index) => {
      // A word's box often extends over the words to its right.
      const previousStartX = words[index - 1]?.bbox.x0;
      return {
        text: cleanText(text),
        confidence: confidence / 100,
        startX: bbox.x0,
        endX: previousStartX > bbox.x0 ? Math.min(bbox.x1, previousStartX) : bbox.x1,
      };
    });
  };
}
