import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {createLaoUtterance, PlayButton, VoiceTag} from '@features/audio';
import {SyllableTones} from '@features/dictionary';
import {FavouriteButton} from '@features/favourites';
import {
  ActionBar,
  HeroCard,
  IllustrationTile,
  isIllustrationName,
  Text,
  TitledCard,
} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import type {Word} from '@core/api';
import {selectSides} from '@core/text';

import {ExampleCard} from './ExampleCard';
import {TeachingPointCard} from './TeachingPointCard';

interface WordDetailsProps {
  word: Word;
  onPlay: () => void;
}

export function WordDetails({word, onPlay}: WordDetailsProps): ReactElement {
  const {t} = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const utterance = createLaoUtterance(word);
  return (
    <>
      <HeroCard style={styles.hero}>
        <View>
          <Text variant={isSingleColumn ? 'title' : 'display'} color="onHero">
            {word.lao}
          </Text>
          <Text size={19} color="onHero" isPhonetic>
            {word.roman}
          </Text>
        </View>
        <View style={styles.meaningRow}>
          <View style={styles.meaning}>
            <Text variant="heading" size={24} color="onHero">
              {word.zh}
            </Text>
            <Text variant="caption" color="onHero" isPhonetic>
              {word.pinyin}
            </Text>
            <Text color="onHero">{word.en}</Text>
          </View>
          {isIllustrationName(word.illustration) && (
            <IllustrationTile
              name={word.illustration}
              size={isSingleColumn ? 64 : 92}
              backgroundColor="onHero"
            />
          )}
        </View>
        <ActionBar
          mainAction={
            <PlayButton
              utterance={utterance}
              variant="labelled"
              onPress={onPlay}
            />
          }
        >
          <PlayButton
            utterance={utterance}
            speed="slow"
            variant="hero"
            onPress={onPlay}
          />
          <FavouriteButton
            content={{
              ...selectSides('zh-lo', word),
              kind: 'word',
              refId: word.id,
            }}
            variant="hero"
          />
        </ActionBar>
        <VoiceTag utterance={utterance} tone="hero" />
      </HeroCard>
      {word.teaches && <TeachingPointCard point={word.teaches} />}
      <ExampleCard word={word} onPlay={onPlay} />
      <TitledCard icon="graphic-eq" title={t('dictionary.tones')}>
        <SyllableTones
          syllables={word.syllables.map(({lao, roman, tone}) => [
            lao,
            roman,
            tone,
          ])}
        />
      </TitledCard>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {paddingTop: spacing.sm},
  meaningRow: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm},
  meaning: {flex: 1},
});
