import type {TextStyle} from 'react-native';

import {FONT_SCALES, type FontScale} from './theme';

export const TEXT_VARIANTS = {
  display: {size: 40, isBold: true},
  title: {size: 28, isBold: true},
  heading: {size: 21, isBold: true},
  subheading: {size: 17, isBold: true},
  body: {size: 16, isBold: false},
  caption: {size: 14, isBold: false},
  label: {size: 12, isBold: true},
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** `phonetic` is pinyin and romanisation, whose tone marks Lexend lacks. */
export type FontScript = 'lao' | 'han' | 'latin' | 'phonetic';

interface ScriptRun {
  text: string;
  script: FontScript;
}

const FONTS: Record<FontScript, {regular: TextStyle; bold: TextStyle}> = {
  lao: {
    regular: {fontFamily: 'NotoSansLaoLooped-Regular'},
    bold: {fontFamily: 'NotoSansLaoLooped-Bold'},
  },
  han: {regular: {fontWeight: '400'}, bold: {fontWeight: '700'}},
  latin: {
    regular: {fontFamily: 'Lexend-Regular'},
    bold: {fontFamily: 'Lexend-SemiBold'},
  },
  phonetic: {
    regular: {fontFamily: 'NotoSans-Regular'},
    bold: {fontFamily: 'NotoSans-Regular'},
  },
};

const LAO_SIZE_RATIO = 1.15;
/** Lao stacks up to two marks above a consonant and two below it. */
const LAO_LINE_HEIGHT_RATIO = 1.75;
const LINE_HEIGHT_RATIO = 1.4;

const LAO_RANGE = '\\u0E80-\\u0EFF\\u25CC';
const HAN_RANGE = '\\u2E80-\\u9FFF\\uFF00-\\uFFEF';
const SCRIPT_RUN = new RegExp(
  `([${LAO_RANGE}][${LAO_RANGE} ]*)|([${HAN_RANGE}]+)|[^${LAO_RANGE}${HAN_RANGE}]+`,
  'g',
);

/** Splits text by font, because a phone does not fall back from one bundled font to another. */
export function splitScriptRuns(
  text: string,
  latinScript: 'latin' | 'phonetic' = 'latin',
): ScriptRun[] {
  return Array.from(text.matchAll(SCRIPT_RUN), ([run, lao, han]) => {
    if (lao) {
      return {text: run, script: 'lao'};
    }
    return {text: run, script: han ? 'han' : latinScript};
  });
}

export function getFontStyle(
  script: FontScript,
  size: number,
  isBold: boolean,
): TextStyle {
  return {
    ...FONTS[script][isBold ? 'bold' : 'regular'],
    fontSize: script === 'lao' ? size * LAO_SIZE_RATIO : size,
  };
}

export function getLineHeight(size: number, hasLao: boolean): number {
  return Math.round(
    size * (hasLao ? LAO_LINE_HEIGHT_RATIO : LINE_HEIGHT_RATIO),
  );
}

/** The system text size applies on top of `fontScale`, up to the largest scale that layouts support. */
export function getMaxSystemFontScale(fontScale: FontScale): number {
  return Math.max(...FONT_SCALES) / fontScale;
}
