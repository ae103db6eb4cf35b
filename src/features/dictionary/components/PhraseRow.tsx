import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {SpokenPairRow} from '@features/audio';
import {FavouriteButton} from '@features/favourites';
import {CardList, SectionTitle, Text} from '@ui/components';
import type {Phrase} from '@core/api';
import {useUiLanguage} from '@core/i18n';
import {type Direction, selectSides, type TextPair} from '@core/text';

interface PhraseRowProps {
  phrase: Phrase;
  direction: Direction;
  /** By default a press shows the phrase full screen. */
  onSelect?: (pair: TextPair) => void;
}

export function PhraseRow({
  phrase,
  direction,
  onSelect,
}: PhraseRowProps): ReactElement {
  const navigation = useNavigation();
  const isEnglishShown = useUiLanguage() === 'en';
  const pair = selectSides(direction, phrase);
  return (
    <SpokenPairRow
      {...pair}
      footnote={
        isEnglishShown && (
          <Text variant="caption" color="textMuted">
            {phrase.en}
          </Text>
        )
      }
      onPress={() =>
        onSelect ? onSelect(pair) : navigation.navigate('FullScreenText', pair)
      }
      testID="phrase-row"
    >
      <FavouriteButton content={{...pair, kind: 'phrase', refId: phrase.id}} />
    </SpokenPairRow>
  );
}

interface PhraseSectionProps extends Omit<PhraseRowProps, 'phrase'> {
  title: string;
  phrases: Phrase[];
}

/** A titled card of a few phrases; nothing when there are none. */
export function PhraseSection({
  title,
  phrases,
  ...rowProps
}: PhraseSectionProps): ReactElement | null {
  if (phrases.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <CardList>
        {phrases.map(phrase => (
          <PhraseRow key={phrase.id} phrase={phrase} {...rowProps} />
        ))}
      </CardList>
    </>
  );
}
