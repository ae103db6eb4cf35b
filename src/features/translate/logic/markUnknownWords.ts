import type {TextSpan} from '@ui/components';
import type {ColorName} from '@ui/theme';

/** Splits `text` so that each occurrence of an unknown word is its own highlighted span. */
export function markUnknownWords(
  text: string,
  unknownWords: string[],
  color: ColorName = 'accent',
): TextSpan[] {
  const [word, ...otherWords] = [...unknownWords].sort(
    (first, second) => second.length - first.length,
  );
  if (!word) {
    return text ? [{text}] : [];
  }
  const markedSpan: TextSpan = {
    text: word,
    color,
    isUnderlined: true,
  };
  return text
    .split(word)
    .flatMap((part, index) => [
      ...(index > 0 ? [markedSpan] : []),
      ...markUnknownWords(part, otherWords, color),
    ]);
}
