import type {ReactElement} from 'react';
import {View} from 'react-native';

import {PlayButton, type Utterance, VoiceTag} from '@features/audio';
import {Card, IllustrationTile} from '@ui/components';
import {createStyleHook, spacing, useIsSingleColumn} from '@ui/theme';
import type {Sentence} from '@core/api';

import {SentenceTexts} from './SentenceTexts';

interface DialogueBubbleProps {
  line: Sentence;
  utterance: Utterance;
  isSecondSpeaker: boolean;
  isActive: boolean;
  onPlay: () => void;
}

export function DialogueBubble({
  line,
  utterance,
  isSecondSpeaker,
  isActive,
  onPlay,
}: DialogueBubbleProps): ReactElement {
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  const avatar = (
    <IllustrationTile
      name={isSecondSpeaker ? 'elephant' : 'panda'}
      size={40}
      backgroundColor={isSecondSpeaker ? 'accentSoft' : 'primarySoft'}
      isRound
    />
  );
  return (
    <View style={[styles.row, isSecondSpeaker && styles.mirroredRow]}>
      {!isSingleColumn && avatar}
      <Card
        style={[
          styles.bubble,
          !isSingleColumn && styles.inlineBubble,
          isSecondSpeaker ? styles.secondBubble : styles.firstBubble,
          isActive && styles.activeBubble,
        ]}
      >
        <View style={!isSingleColumn && styles.inlineTexts}>
          <SentenceTexts sentence={line} />
          <VoiceTag utterance={utterance} />
        </View>
        <View style={[styles.actions, isSecondSpeaker && styles.mirroredRow]}>
          {isSingleColumn && avatar}
          <PlayButton utterance={utterance} onPress={onPlay} />
        </View>
      </Card>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.md},
  actions: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  mirroredRow: {flexDirection: 'row-reverse'},
  bubble: {flex: 1, gap: spacing.sm, padding: spacing.md},
  inlineBubble: {alignItems: 'center', flexDirection: 'row'},
  firstBubble: {borderTopLeftRadius: spacing.sm},
  secondBubble: {borderTopRightRadius: spacing.sm},
  activeBubble: {borderColor: colors.primary},
  inlineTexts: {flex: 1},
}));
