import type {ReactElement} from 'react';

import {Text, type TextSpan} from '@ui/components';
import type {Sentence} from '@core/api';
import {useUiLanguage} from '@core/i18n';

interface SentenceTextsProps {
  sentence: Sentence;
  /** Replaces the plain Lao text. */
  laoSpans?: TextSpan[];
}

/** Lao, its romanisation and its meaning: in Chinese, and in English too in the English interface. */
export function SentenceTexts({
  sentence,
  laoSpans,
}: SentenceTextsProps): ReactElement {
  const {lao, roman, zh, en} = sentence;
  const isEnglishShown = useUiLanguage() === 'en';
  return (
    <>
      <Text variant="subheading" size={19}>
        {laoSpans ?? lao}
      </Text>
      <Text variant="caption" color="primary" isPhonetic>
        {roman}
      </Text>
      <Text size={15}>{zh}</Text>
      {isEnglishShown && (
        <Text variant="caption" color="textMuted">
          {en}
        </Text>
      )}
    </>
  );
}
