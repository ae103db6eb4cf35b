import type {TextSpan} from '@ui/components';

/** Lowers case and drops Latin diacritics, and keeps every character at its index. */
function foldLatinLetters(text: string): string {
  return text.replace(/[A-Z\u00C0-\u024F]/g, letter =>
    letter.normalize('NFD').charAt(0).toLowerCase(),
  );
}

/** Highlights the first occurrence of `query` in `text`. */
export function highlightMatch(text: string, query: string): TextSpan[] {
  const key = foldLatinLetters(query.trim());
  const start = key === '' ? -1 : foldLatinLetters(text).indexOf(key);
  if (start < 0) {
    return [{text}];
  }
  const end = start + key.length;
  return [
    {text: text.slice(0, start)},
    {
      text: text.slice(start, end),
      color: 'primary',
      backgroundColor: 'primarySoft',
    },
    {text: text.slice(end)},
  ];
}
