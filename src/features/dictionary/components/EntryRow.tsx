import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {PlayButton, VoiceTag} from '@features/audio';
import {FlatPressable, Text, type TextSpan} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import type {DictionaryEntry} from '@core/dictionary';
import {useDefaultDirection, useUiLanguage} from '@core/i18n';
import {getTargetLanguage, reverseDirection, selectSides} from '@core/text';

import {highlightMatch} from '../logic/highlightMatch';
import {EntryPicture} from './EntryPicture';

interface EntryRowProps {
  entry: DictionaryEntry;
  /** Highlighted where it occurs. */
  query?: string;
}

export function EntryRow({entry, query = ''}: EntryRowProps): ReactElement {
  const navigation = useNavigation();
  const direction = useDefaultDirection();
  const isSingleColumn = useIsSingleColumn();
  const headword = selectSides(direction, entry);
  const meaning = selectSides(reverseDirection(direction), entry);
  const utterance = {
    language: getTargetLanguage(direction),
    text: headword.target,
  };
  // A span boundary inside a Lao word would detach a mark from its consonant.
  const highlightWord = (word: string): TextSpan[] =>
    highlightMatch(word, word === entry.lao ? '' : query);
  const englishSpans = highlightMatch(entry.en, query);
  const isEnglishShown = useUiLanguage() === 'en' || englishSpans.length > 1;

  return (
    <View style={styles.row} testID="entry-row">
      <FlatPressable
        onPress={() =>
          navigation.dispatch(
            StackActions.push('DictionaryEntry', {entryId: entry.id}),
          )
        }
        style={styles.link}
      >
        {!isSingleColumn && <EntryPicture entry={entry} size={48} />}
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text variant="subheading" size={19}>
              {highlightWord(headword.target)}
            </Text>
            <Text variant="caption" color="textMuted" isPhonetic>
              {highlightMatch(headword.roman, query)}
            </Text>
          </View>
          <View style={styles.line}>
            <Text>{highlightWord(meaning.target)}</Text>
            <Text variant="caption" color="textMuted" isPhonetic>
              {highlightMatch(meaning.roman, query)}
            </Text>
          </View>
          {isEnglishShown && (
            <Text variant="caption" color="textMuted">
              {englishSpans}
            </Text>
          )}
          <VoiceTag utterance={utterance} />
        </View>
      </FlatPressable>
      <PlayButton utterance={utterance} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm},
  link: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
  line: {
    alignItems: 'baseline',
    columnGap: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
