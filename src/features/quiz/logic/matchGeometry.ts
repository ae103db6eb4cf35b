import type {LayoutRectangle} from 'react-native';

import type {BoardCard, Question} from './question';

export interface Point {
  x: number;
  y: number;
}

/** Each row holds a Lao card, a gap for the lines, and a meaning card. */
export interface MatchGeometry {
  question: Question<'match'>;
  rowsByIndex: Record<number, LayoutRectangle>;
  columnGap: number;
}

/** Each half of the gap counts as part of its card, so that a line may end on the connector. */
export function findCardAt(
  {question, rowsByIndex}: MatchGeometry,
  {x, y}: Point,
): BoardCard | undefined {
  for (const [index, word] of question.words.entries()) {
    const row = rowsByIndex[index];
    if (row && y >= row.y && y <= row.y + row.height) {
      return x < row.width / 2
        ? {word, side: 'lao'}
        : {word: question.meanings[index]!, side: 'meaning'};
    }
  }
  return undefined;
}

/** Returns the middle of the card's inner edge, once its row has been laid out. */
export function findConnector(
  {question, rowsByIndex, columnGap}: MatchGeometry,
  {word, side}: BoardCard,
): Point | undefined {
  const isLao = side === 'lao';
  const row =
    rowsByIndex[(isLao ? question.words : question.meanings).indexOf(word)];
  return (
    row && {
      x: (row.width + (isLao ? -columnGap : columnGap)) / 2,
      y: row.y + row.height / 2,
    }
  );
}
