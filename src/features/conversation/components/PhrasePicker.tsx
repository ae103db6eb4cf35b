import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, StyleSheet, View} from 'react-native';

import {
  CardSegment,
  ChoiceChips,
  FlatPressable,
  Icon,
  listContentStyle,
  Skeleton,
  Text,
} from '@ui/components';
import {SCREEN_GUTTER, spacing} from '@ui/theme';
import {PHRASE_TOPICS, type PhraseTopic, useDictionary} from '@core/dictionary';
import {
  getDirectionFrom,
  isBlank,
  type Language,
  selectSides,
} from '@core/text';

import {suggestPhrases} from '../logic/suggestPhrases';

const SPOKEN_TOPICS = PHRASE_TOPICS.filter(topic => topic !== 'signs');

interface PhrasePickerProps {
  language: Language;
  draft: string;
  onPick: (text: string) => void;
}

export function PhrasePicker({
  language,
  draft,
  onPick,
}: PhrasePickerProps): ReactElement {
  const {t} = useTranslation();
  const dictionary = useDictionary();
  const [topic, setTopic] = useState<PhraseTopic>('basics');
  const phrases = dictionary
    ? suggestPhrases(dictionary, language, topic, draft)
    : [];

  return (
    <>
      {isBlank(draft) && (
        <ScrollView
          horizontal
          contentContainerStyle={styles.topicsContent}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.topics}
        >
          <ChoiceChips
            choices={SPOKEN_TOPICS.map(value => ({
              value,
              label: t(`dictionary.topic_${value}`),
            }))}
            selectedValue={topic}
            onSelect={setTopic}
          />
        </ScrollView>
      )}
      <FlatList
        // A new list starts at the top.
        key={topic}
        contentContainerStyle={listContentStyle}
        data={phrases}
        keyboardShouldPersistTaps="handled"
        keyExtractor={phrase => phrase.id}
        ListEmptyComponent={dictionary ? null : <Skeleton height={160} />}
        renderItem={({item: phrase, index}) => {
          const {source, target} = selectSides(
            getDirectionFrom(language),
            phrase,
          );
          return (
            <CardSegment index={index} count={phrases.length}>
              <FlatPressable
                onPress={() => onPick(source)}
                style={styles.phrase}
                testID="phrase-choice"
              >
                <View style={styles.texts}>
                  <Text variant="subheading">{source}</Text>
                  <Text variant="caption" color="textMuted">
                    {target}
                  </Text>
                </View>
                <Icon name="send" size={20} color="primary" />
              </FlatPressable>
            </CardSegment>
          );
        }}
        windowSize={5}
      />
    </>
  );
}

const styles = StyleSheet.create({
  topics: {flexGrow: 0, flexShrink: 0},
  topicsContent: {paddingBottom: spacing.xs, paddingHorizontal: SCREEN_GUTTER},
  phrase: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  texts: {flex: 1},
});
