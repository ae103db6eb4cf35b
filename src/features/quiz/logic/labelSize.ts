import {isCombiningMark} from './spelling';

/** Generous mean advances of a bold letter, as a ratio of the font size. */
const LETTER_WIDTHS = {lao: 0.8, latin: 0.66};
/** Below this size in dp a long Lao compound wraps instead. */
const MIN_LAO_SIZE = 15;

/** Returns the largest font size at which no word of `text` is wider than `width`. Chinese wraps anywhere. */
export function calculateMaxLabelSize(text: string, width: number): number {
  const laoSizes = (text.match(/[\u0E80-\u0EFF]+/g) ?? []).map(word => {
    const letterCount = Array.from(word).filter(
      letter => !isCombiningMark(letter),
    ).length;
    return Math.max(width / (letterCount * LETTER_WIDTHS.lao), MIN_LAO_SIZE);
  });
  const latinSizes = (text.match(/[!-~]+/g) ?? []).map(
    word => width / (word.length * LETTER_WIDTHS.latin),
  );
  return Math.min(...laoSizes, ...latinSizes);
}
