import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {PlayButton} from '@features/audio';
import {Illustration, isIllustrationName} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';

import type {SpokenText} from '../logic/quizWord';
import {useQuizAudio} from '../logic/useQuizAudio';

interface PromptRowProps {
  text: SpokenText;
  illustration?: string;
  children: ReactNode;
}

/** A picture, the children and, if `text` can be played, its play button. */
export function PromptRow({
  text,
  illustration,
  children,
}: PromptRowProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const {canPlay} = useQuizAudio();
  return (
    <View style={styles.row}>
      {!isSingleColumn && isIllustrationName(illustration) && (
        <Illustration name={illustration} size={44} />
      )}
      <View style={styles.texts}>{children}</View>
      {canPlay(text) && <PlayButton utterance={text.utterance} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1},
});
