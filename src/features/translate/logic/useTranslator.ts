import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '@ui/components';
import {useDefaultDirection} from '@core/i18n';
import {useServices} from '@core/services';
import {
  detectLanguage,
  type Direction,
  getDirectionFrom,
  getSourceLanguage,
  isBlank,
  reverseDirection,
} from '@core/text';

import {createHistoryWriter} from './historyWriter';
import {
  type TranslationInput,
  type TranslationState,
  useLiveTranslation,
} from './useLiveTranslation';

const LATIN_LETTER = /[a-z]/gi;

export interface Translator {
  input: TranslationInput;
  state: TranslationState;
  changeText(text: string): void;
  /** Replaces the input with a chosen text, such as a phrase. */
  loadText(text: string, direction: Direction): void;
  swapDirection(): void;
  retryTranslation(): void;
  /** Keeps the result's history row when the user types on. */
  markResultUsed(): void;
}

export function useTranslator(): Translator {
  const {t} = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const defaultDirection = useDefaultDirection();
  const [historyWriter] = useState(() => createHistoryWriter(services));
  const [input, setInput] = useState<TranslationInput>({
    direction: defaultDirection,
    text: '',
    isTyped: true,
  });
  const state = useLiveTranslation(input, historyWriter);

  // The effect's clean-up runs when the user leaves the screen.
  useFocusEffect(useCallback(() => historyWriter.commitRow, [historyWriter]));

  const loadText = useCallback(
    (text: string, direction: Direction) => {
      historyWriter.commitRow();
      setInput({direction, text, isTyped: false});
    },
    [historyWriter],
  );

  /** Returns `direction`, unless the script of `text` contradicts it. */
  const resolveDirection = (text: string, direction: Direction): Direction => {
    // Latin letters, as in 有WiFi吗, belong to neither language.
    const language = detectLanguage(text.replace(LATIN_LETTER, ''));
    if (!language || language === getSourceLanguage(direction)) {
      return direction;
    }
    showToast(t(`translate.directionSwitched_${language}`));
    return getDirectionFrom(language);
  };

  return {
    input,
    state,
    loadText,
    changeText(text) {
      if (isBlank(text)) {
        historyWriter.commitRow();
      }
      setInput({
        direction: resolveDirection(text, input.direction),
        text,
        isTyped: true,
      });
    },
    swapDirection() {
      const text =
        state.status === 'translated' ? state.result.target : input.text;
      loadText(text, resolveDirection(text, reverseDirection(input.direction)));
    },
    retryTranslation: () => setInput({...input, isTyped: false}),
    markResultUsed: historyWriter.commitRow,
  };
}
