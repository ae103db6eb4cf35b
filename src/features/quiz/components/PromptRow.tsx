import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {PlayButton} from '@features/audio';
import {WordPicture} from '@features/courses';
import {spacing, useIsSingleColumn} from '@ui/theme';

import type {QuizWord, SpokenText} from '../logic/quizWord';
import {useQuizAudio} from '../logic/useQuizAudio';

interface PromptRowProps {
  text: SpokenText;
  pictureWord?: QuizWord;
  children: ReactNode;
}

/** A picture, the children and, if `text` can be played, its play button. */
export function PromptRow({
  text,
  pictureWord,
  children,
}: PromptRowProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const {canPlay} = useQuizAudio();
  return (
    <View style={styles.row}>
      {!isSingleColumn && pictureWord && <WordPicture word={pictureWord} />}
      <View style={styles.texts}>{children}</View>
      {canPlay(text) && <PlayButton utterance={text.utterance} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1},
});
