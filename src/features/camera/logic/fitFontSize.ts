import {type FontScript, getLineHeight, splitScriptRuns} from '@ui/theme';

import type {Size} from './blockLayout';

/** Average advance of a bold character, in em. */
const CHARACTER_WIDTHS: Record<FontScript, number> = {
  han: 1,
  lao: 0.76,
  latin: 0.62,
  phonetic: 0.62,
};
const LAO_COMBINING_MARK = /[\u0EB1\u0EB4-\u0EBC\u0EC8-\u0ECD]/g;
/** The share of a line that wrapped text fills, since it breaks between words. */
const WRAPPED_LINE_FILL = 0.8;
const SIZE_STEP_RATIO = 0.95;
const MIN_FONT_SIZE = 2;

/** Estimates the largest font size at which `text` fits `box`, on one line or wrapped. */
export function fitFontSize(text: string, box: Size): number {
  const runs = splitScriptRuns(text.replace(LAO_COMBINING_MARK, ''));
  const hasLao = runs.some(run => run.script === 'lao');
  const widthEm = runs.reduce(
    (sum, run) => sum + run.text.length * CHARACTER_WIDTHS[run.script],
    0,
  );
  const estimateHeight = (size: number): number => {
    const widthRatio = (widthEm * size) / box.width;
    const lineCount =
      widthRatio <= 1 ? 1 : Math.ceil(widthRatio / WRAPPED_LINE_FILL);
    return lineCount * getLineHeight(size, hasLao);
  };

  let fontSize = box.height;
  while (fontSize > MIN_FONT_SIZE && estimateHeight(fontSize) > box.height) {
    fontSize *= SIZE_STEP_RATIO;
  }
  return Math.max(fontSize, MIN_FONT_SIZE);
}
