import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {PlayButton, VoiceTag} from '@features/audio';
import {ShareButton} from '@features/share';
import {
  ActionBar,
  CopyButton,
  HeroCard,
  RoundButton,
  Screen,
  Text,
  TopBar,
} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import {type RootScreenProps, useOpenTab} from '@core/navigation';
import {getTargetLanguage} from '@core/text';

import {MethodTag} from '../components/MethodTag';

const MAX_DISPLAY_LENGTH = 60;

/** One translation in large type, to show to another person. */
export function FullScreenTextScreen({
  route,
}: RootScreenProps<'FullScreenText'>): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const [isFlipped, setIsFlipped] = useState(false);
  const {direction, source, target, translationMethod} = route.params;
  const fitsDisplaySize =
    !useIsSingleColumn() && target.length <= MAX_DISPLAY_LENGTH;
  const utterance = {language: getTargetLanguage(direction), text: target};

  return (
    <Screen
      header={
        <TopBar title={t(`common.language_${utterance.language}`)}>
          <RoundButton
            icon="edit"
            label={t('translate.edit')}
            style={styles.editButton}
            variant="raised"
            onPress={() => openTab('Translate', {text: source, direction})}
          />
          <RoundButton
            icon="screen-rotation-alt"
            label={t('translate.flip')}
            variant="raised"
            onPress={() => setIsFlipped(!isFlipped)}
          />
        </TopBar>
      }
      footer={
        <ActionBar
          mainAction={<PlayButton utterance={utterance} variant="labelled" />}
        >
          <PlayButton utterance={utterance} speed="slow" />
          <CopyButton text={target} variant="soft" />
          <ShareButton utterance={utterance} variant="soft" />
        </ActionBar>
      }
    >
      <HeroCard style={styles.card}>
        <View style={styles.tags}>
          {translationMethod && <MethodTag method={translationMethod} />}
          <VoiceTag utterance={utterance} tone="hero" />
        </View>
        <View style={[styles.texts, isFlipped && styles.flipped]}>
          <Text
            variant={fitsDisplaySize ? 'display' : 'title'}
            color="onHero"
            align="center"
          >
            {target}
          </Text>
          <Text size={18} color="onHero" align="center">
            {source}
          </Text>
        </View>
      </HeroCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  editButton: {marginRight: 6},
  card: {flexGrow: 1},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  texts: {flexGrow: 1, gap: spacing.lg, justifyContent: 'center'},
  flipped: {transform: [{rotate: '180deg'}]},
});
