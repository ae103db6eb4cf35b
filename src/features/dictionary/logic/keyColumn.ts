/**
 * The search keys of every row in one string: a line per row, each key between `|` characters.
 * A search is then a native `indexOf`, which stays fast on an engine without a JIT compiler.
 */
export interface KeyColumn {
  text: string;
  rowOffsets: number[];
}

export type MatchKind = 'exact' | 'prefix' | 'wordStart' | 'substring';

/** `rows` holds each row's keys, separated by `|`. */
export function createKeyColumn(
  rows: string[],
  foldKeys: (text: string) => string = text => text,
): KeyColumn {
  const text = foldKeys(`|${rows.join('|\n|')}|`);
  const rowOffsets = [0];
  for (
    let offset = text.indexOf('\n');
    offset >= 0;
    offset = text.indexOf('\n', offset + 1)
  ) {
    rowOffsets.push(offset + 1);
  }
  return {text, rowOffsets};
}

function findRowIndex({rowOffsets}: KeyColumn, offset: number): number {
  let low = 0;
  let high = rowOffsets.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((rowOffsets[middle] ?? Infinity) <= offset) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Returns the indexes of the first `limit` rows that have a matching key. */
export function findRows(
  column: KeyColumn,
  key: string,
  kind: MatchKind,
  limit: number,
): number[] {
  const pattern = {
    exact: `|${key}|`,
    prefix: `|${key}`,
    wordStart: ` ${key}`,
    substring: key,
  }[kind];
  const rowIndexes: number[] = [];
  let offset = key === '' ? -1 : column.text.indexOf(pattern);
  while (offset >= 0 && rowIndexes.length < limit) {
    const rowIndex = findRowIndex(column, offset);
    rowIndexes.push(rowIndex);
    offset = column.text.indexOf(
      pattern,
      column.rowOffsets[rowIndex + 1] ?? Infinity,
    );
  }
  return rowIndexes;
}
