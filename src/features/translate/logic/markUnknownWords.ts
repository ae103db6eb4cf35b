import type {TextSpan} from '@ui/components';

/** Splits `text` so that each occurrence of an unknown word is its own highlighted span. */
export function markUnknownWords(
  text: string,
  unknownWords: string[],
): TextSpan[] {
  const [word, ...otherWords] = [...unknownWords].sort(
    (first, second) => second.length - first.length,
  );
  if (!word) {
    return text ? [{text}] : [];
  }
  const markedSpan: TextSpan = {
    text: word,
    color: 'accent',
    isUnderlined: true,
  };
  return text
    .split(word)
    .flatMap((part, index) => [
      ...(index > 0 ? [markedSpan] : []),
      ...markUnknownWords(part, otherWords),
    ]);
}
