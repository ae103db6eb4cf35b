import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {PlayButton, VoiceTag} from '@features/audio';
import {FavouriteButton} from '@features/favourites';
import {ShareButton} from '@features/share';
import {
  ActionBar,
  CopyButton,
  HeroCard,
  RoundButton,
  Text,
} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import {getTargetLanguage} from '@core/text';

import {markUnknownWords} from '../logic/markUnknownWords';
import type {TranslationResult} from '../logic/useLiveTranslation';
import {MethodTag} from './MethodTag';
import {WordChips} from './WordChips';

const MAX_TITLE_LENGTH = 48;

interface ResultCardProps {
  result: TranslationResult;
  /** Called when the result is played, copied, saved or shared. */
  onUse: () => void;
}

export function ResultCard({result, onUse}: ResultCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {direction, source, target, roman, translationMethod} = result;
  const utterance = {language: getTargetLanguage(direction), text: target};
  // The details of a tall result would push its actions out of view.
  const isTall = useIsSingleColumn() || target.length > MAX_TITLE_LENGTH;
  const wordDetails = (
    <View style={[styles.details, isTall && styles.trailingDetails]}>
      <Text color="onHero" isPhonetic>
        {roman}
      </Text>
      <WordChips tokens={result.tokens} />
    </View>
  );

  return (
    <HeroCard style={styles.card} testID="result-card">
      <View style={styles.tags}>
        <MethodTag method={translationMethod} />
        <VoiceTag utterance={utterance} tone="hero" />
      </View>
      <Text
        aria-live="polite"
        variant={isTall ? 'heading' : 'title'}
        color="onHero"
        selectable
        testID="result-text"
      >
        {markUnknownWords(target, result.unknownWords)}
      </Text>
      {!isTall && wordDetails}
      <ActionBar
        mainAction={
          <PlayButton
            utterance={utterance}
            variant="labelled"
            onPress={onUse}
          />
        }
      >
        <CopyButton text={target} variant="hero" onPress={onUse} />
        <FavouriteButton
          content={{
            kind: 'translation',
            refId: result.translationId,
            direction,
            source,
            target,
            roman,
          }}
          variant="hero"
          onPress={onUse}
        />
        <ShareButton utterance={utterance} variant="hero" onPress={onUse} />
        <RoundButton
          icon="fullscreen"
          label={t('translate.fullScreen')}
          variant="hero"
          onPress={() =>
            navigation.navigate('FullScreenText', {
              direction,
              source,
              target,
              translationMethod,
            })
          }
        />
      </ActionBar>
      {isTall && wordDetails}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  details: {gap: spacing.xs},
  trailingDetails: {paddingTop: spacing.sm},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
