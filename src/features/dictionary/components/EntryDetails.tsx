import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {PlayButton, VoiceTag} from '@features/audio';
import {FavouriteButton} from '@features/favourites';
import {
  ActionBar,
  Card,
  CardList,
  CopyButton,
  HeroCard,
  SectionTitle,
  Tag,
  Text,
  TitledCard,
} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import type {Dictionary, DictionaryEntry} from '@core/dictionary';
import {useDefaultDirection} from '@core/i18n';
import {getTargetLanguage, reverseDirection, selectSides} from '@core/text';

import {AddToPractice} from './AddToPractice';
import {EntryPicture} from './EntryPicture';
import {EntryRow} from './EntryRow';
import {PhraseSection} from './PhraseRow';
import {SyllableTones} from './SyllableTones';

interface EntryDetailsProps {
  dictionary: Dictionary;
  entry: DictionaryEntry;
}

export function EntryDetails({
  dictionary,
  entry,
}: EntryDetailsProps): ReactElement {
  const {t} = useTranslation();
  const direction = useDefaultDirection();
  const isSingleColumn = useIsSingleColumn();
  const headword = selectSides(direction, entry);
  const meaning = selectSides(reverseDirection(direction), entry);
  const headwordUtterance = {
    language: getTargetLanguage(direction),
    text: headword.target,
  };
  const meaningUtterance = {
    language: getTargetLanguage(meaning.direction),
    text: meaning.target,
  };
  const otherSenses = useMemo(
    () =>
      dictionary.entries.filter(
        other =>
          other !== entry && (other.lao === entry.lao || other.zh === entry.zh),
      ),
    [dictionary, entry],
  );

  return (
    <>
      <HeroCard>
        <View style={styles.tags}>
          <Tag label={t(`dictionary.pos_${entry.pos}`)} tone="hero" />
          <VoiceTag utterance={headwordUtterance} tone="hero" />
        </View>
        <View>
          <Text
            variant="display"
            size={isSingleColumn ? 26 : 34}
            color="onHero"
            selectable
          >
            {headword.target}
          </Text>
          <Text size={18} color="onHero" isPhonetic>
            {headword.roman}
          </Text>
        </View>
        <ActionBar
          mainAction={
            <PlayButton utterance={headwordUtterance} variant="labelled" />
          }
        >
          <PlayButton
            utterance={headwordUtterance}
            speed="slow"
            variant="hero"
          />
          <CopyButton text={headword.target} variant="hero" />
          <FavouriteButton
            content={{...headword, kind: 'word', refId: entry.id}}
            variant="hero"
          />
        </ActionBar>
      </HeroCard>

      <AddToPractice wordId={entry.id} />

      <Card style={styles.meaningCard}>
        <View style={styles.meaningRow}>
          {!isSingleColumn && <EntryPicture entry={entry} size={56} />}
          <View style={styles.meaningTexts}>
            <Text variant="heading">{meaning.target}</Text>
            <Text color="primary" isPhonetic>
              {meaning.roman}
            </Text>
            <Text variant="caption" color="textMuted">
              {entry.en}
            </Text>
          </View>
          <PlayButton utterance={meaningUtterance} />
        </View>
        {entry.classifier && (
          <Tag
            label={`${t('dictionary.classifier')}  ${entry.classifier.lao} · ${entry.classifier.zh}`}
            tone="accent"
          />
        )}
        <VoiceTag utterance={meaningUtterance} />
      </Card>

      {entry.syllables.length > 0 && (
        <TitledCard icon="graphic-eq" title={t('dictionary.tones')}>
          <SyllableTones syllables={entry.syllables} />
        </TitledCard>
      )}
      <PhraseSection
        title={t('dictionary.examples')}
        direction={direction}
        phrases={dictionary.getPhrases(entry.examples)}
      />
      {otherSenses.length > 0 && (
        <>
          <SectionTitle>{t('dictionary.otherSenses')}</SectionTitle>
          <CardList>
            {otherSenses.map(sense => (
              <EntryRow key={sense.id} entry={sense} />
            ))}
          </CardList>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  meaningCard: {gap: spacing.sm},
  meaningRow: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
  meaningTexts: {flex: 1},
});
