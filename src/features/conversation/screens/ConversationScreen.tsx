import {type ReactElement, useState} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useAudio} from '@features/audio';
import {useMicrophone} from '@features/recording';
import {RoundButton, Screen} from '@ui/components';
import {SCREEN_GUTTER, spacing, useIsSingleColumn} from '@ui/theme';
import {createI18n, useDefaultDirection} from '@core/i18n';
import type {RootScreenProps} from '@core/navigation';
import {
  getSourceLanguage,
  getTargetLanguage,
  type Language,
  reverseDirection,
} from '@core/text';

import type {Side} from '../components/sides';
import {SpeakerHalf} from '../components/SpeakerHalf';
import {getTurnUtterance} from '../logic/turn';
import {useConversation} from '../logic/useConversation';
import {useDictationLanguages} from '../logic/useDictationLanguages';

export function ConversationScreen({
  navigation,
}: RootScreenProps<'Conversation'>): ReactElement {
  const {t} = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const conversation = useConversation();
  const dictationLanguages = useDictationLanguages();
  const playUtterance = useAudio(state => state.playUtterance);
  const isMicrophoneReserved = useMicrophone(state => state.isReserved);
  const [i18nByLanguage] = useState(() => ({
    zh: createI18n('zh'),
    lo: createI18n('lo'),
  }));
  // From the person who holds the phone to the person opposite.
  const [direction, setDirection] = useState(useDefaultDirection());
  const latestTurn = conversation.turns.at(-1);

  const renderHalf = (language: Language, side: Side): ReactElement => (
    <I18nextProvider key={language} i18n={i18nByLanguage[language]}>
      <SpeakerHalf
        conversation={conversation}
        language={language}
        side={side}
        hasDictation={dictationLanguages.includes(language)}
      />
    </I18nextProvider>
  );

  return (
    <Screen isScrollable={false}>
      <View style={[styles.halves, !isSingleColumn && styles.wideHalves]}>
        {renderHalf(getTargetLanguage(direction), 'top')}
        <View style={styles.controls}>
          <RoundButton
            icon="close"
            label={t('common.close')}
            variant="raised"
            onPress={() => navigation.goBack()}
          />
          <RoundButton
            disabled={isMicrophoneReserved}
            icon="swap-vert"
            label={t('conversation.swapSides')}
            variant="raised"
            onPress={() => setDirection(reverseDirection)}
          />
          <RoundButton
            disabled={isMicrophoneReserved || !latestTurn}
            icon="replay"
            label={t('conversation.replay')}
            variant="raised"
            onPress={() =>
              latestTurn && playUtterance(getTurnUtterance(latestTurn))
            }
          />
        </View>
        {renderHalf(getSourceLanguage(direction), 'bottom')}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  halves: {flex: 1, gap: spacing.xs, padding: spacing.sm},
  wideHalves: {gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER},
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingBottom: spacing.xs,
  },
});
