import type {Direction} from './language';

/** A word or phrase in both languages. */
interface BilingualText {
  zh: string;
  lao: string;
  pinyin: string;
  roman: string;
}

export interface TextPair {
  direction: Direction;
  source: string;
  target: string;
  /** Romanisation or pinyin of `target`. */
  roman: string;
}

export function selectSides(
  direction: Direction,
  {zh, lao, pinyin, roman}: BilingualText,
): TextPair {
  return direction === 'zh-lo'
    ? {direction, source: zh, target: lao, roman}
    : {direction, source: lao, target: zh, roman: pinyin};
}
