import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {PlayButton, type Utterance, VoiceTag} from '@features/audio';
import {FlatPressable, Text} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import type {Word} from '@core/api';
import {useUiLanguage} from '@core/i18n';

import {SymbolTile} from './SymbolTile';
import {PICTURE_SIZE, WordPicture} from './WordPicture';

interface WordRowProps {
  word: Word;
  utterance: Utterance;
  onPress: () => void;
  onPlay: () => void;
}

export function WordRow({
  word,
  utterance,
  onPress,
  onPlay,
}: WordRowProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const isEnglishShown = useUiLanguage() === 'en';
  const {teaches} = word;
  const picture =
    teaches && teaches.kind !== 'tone' ? (
      <SymbolTile symbol={teaches.symbol} size={PICTURE_SIZE} />
    ) : (
      <WordPicture word={word} />
    );
  return (
    <View style={styles.row} testID="word-row">
      <FlatPressable onPress={onPress} style={[styles.row, styles.link]}>
        {!isSingleColumn && picture}
        <View style={styles.texts}>
          <View style={styles.headword}>
            <Text variant="subheading" size={19}>
              {word.lao}
            </Text>
            <Text variant="caption" color="primary" isPhonetic>
              {word.roman}
            </Text>
          </View>
          <Text size={15} color="textMuted">
            {isEnglishShown ? `${word.zh} · ${word.en}` : word.zh}
          </Text>
          <VoiceTag utterance={utterance} />
        </View>
      </FlatPressable>
      <PlayButton utterance={utterance} onPress={onPlay} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
  link: {flex: 1, paddingVertical: 10},
  texts: {flex: 1},
  headword: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
