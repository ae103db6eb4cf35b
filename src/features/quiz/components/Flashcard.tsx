import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card, IllustrationTile, isIllustrationName, Text} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';

import type {SpokenText} from '../logic/quizWord';
import {useMeaning} from '../logic/useMeaning';
import {useQuizAudio} from '../logic/useQuizAudio';
import {SpeakerButtons} from './SpeakerButtons';

/** In code points. A longer text does not fit one line at the display size. */
const MAX_DISPLAY_LENGTH = 11;

interface FlashcardProps {
  text: SpokenText;
  illustration?: string;
  /** Set while recording, when playback would reach the microphone. */
  isPlaybackDisabled?: boolean;
}

/** Presents a word or sentence to learn: its picture, script, sound and meaning. */
export function Flashcard({
  text,
  illustration,
  isPlaybackDisabled,
}: FlashcardProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const meaning = useMeaning(text);
  const {canPlay} = useQuizAudio();
  const isLarge = !isSingleColumn && text.lao.length <= MAX_DISPLAY_LENGTH;
  return (
    <Card style={styles.card}>
      {isIllustrationName(illustration) && (
        <IllustrationTile
          name={illustration}
          size={isSingleColumn ? 64 : 116}
          backgroundColor="accentSoft"
          isRound
        />
      )}
      <View style={styles.texts}>
        <Text
          size={isLarge ? 40 : 25}
          isBold
          align="center"
          testID="flashcard-lao"
        >
          {text.lao}
        </Text>
        <Text size={18} color="primary" align="center" isPhonetic>
          {text.roman}
        </Text>
        <Text
          variant={isLarge ? 'heading' : 'subheading'}
          align="center"
          style={styles.meaning}
        >
          {meaning}
        </Text>
      </View>
      {canPlay(text) && (
        <SpeakerButtons
          utterance={text.utterance}
          size={56}
          isDisabled={isPlaybackDisabled}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
  },
  texts: {alignSelf: 'stretch'},
  meaning: {paddingVertical: spacing.xs},
});
