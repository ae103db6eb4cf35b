import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  LevelMeter,
  RecordingFailureNotice,
  TalkButton,
  useRecording,
} from '@features/recording';
import {Card, HeroCard, RoundButton, Tag, Text} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import type {Language} from '@core/text';

import type {Conversation} from '../logic/conversationStore';
import {Composer} from './Composer';
import {EmptyTranscript} from './EmptyTranscript';
import {PendingTurnView} from './PendingTurnView';
import {ROTATED_STYLE, type Side, SIDE_COLORS} from './sides';
import {Transcript} from './Transcript';

interface HalfHeaderProps {
  language: Language;
  side: Side;
  /** True when the server recognises free speech in `language`, beyond its stored phrases. */
  hasDictation: boolean;
}

function HalfHeader({
  language,
  side,
  hasDictation,
}: HalfHeaderProps): ReactElement {
  const {t} = useTranslation();
  const colors = SIDE_COLORS[side];
  return (
    <View style={styles.header}>
      <Tag label={t(`common.language_${language}`)} tone={colors.tag} />
      {!hasDictation && (
        <Text
          variant="label"
          isBold={false}
          color={colors.mutedText}
          style={styles.note}
        >
          {t('conversation.phrasesOnly')}
        </Text>
      )}
    </View>
  );
}

interface SpeakerHalfProps extends HalfHeaderProps {
  conversation: Conversation;
}

/** One person's half of the screen. An `I18nextProvider` above it selects their language. */
export function SpeakerHalf({
  conversation,
  ...headerProps
}: SpeakerHalfProps): ReactElement {
  const {language, side} = headerProps;
  const {t} = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const [isComposing, setIsComposing] = useState(false);
  const recording = useRecording({
    onAttempt: () => conversation.discardPendingTurn(language),
    onClip: clip => conversation.submitClip(language, clip),
  });
  const pendingTurn = conversation.pendingTurns[language];
  const isTop = side === 'top';
  const Surface = isTop ? Card : HeroCard;
  const header = <HalfHeader {...headerProps} />;

  const submitText = (text: string): Promise<void> =>
    conversation.submitText(language, text);
  const openComposer = (): void => {
    recording.cancelRecording();
    setIsComposing(true);
  };

  const status = recording.failure ? (
    <RecordingFailureNotice
      key={recording.failure}
      failure={recording.failure}
    />
  ) : (
    pendingTurn && (
      <PendingTurnView
        key={pendingTurn.status}
        pendingTurn={pendingTurn}
        side={side}
        onChoose={submitText}
      />
    )
  );

  return (
    <Surface
      style={[styles.surface, isSingleColumn && styles.narrowSurface]}
      testID={`half-${language}`}
    >
      <View
        style={[styles.content, isTop && ROTATED_STYLE]}
        testID={`side-${side}`}
      >
        {/* With large text the header scrolls away, to leave room for the turns. */}
        {!isSingleColumn && header}
        <Transcript
          turns={conversation.turns}
          language={language}
          side={side}
          header={isSingleColumn && header}
          placeholder={
            <EmptyTranscript
              language={language}
              side={side}
              onPick={submitText}
            />
          }
          status={status}
        />
        {recording.status === 'recording' && (
          <LevelMeter color={SIDE_COLORS[side].highlight} />
        )}
        {recording.isDisabled && (
          <Text
            variant="caption"
            color={SIDE_COLORS[side].mutedText}
            align="center"
          >
            {t('conversation.otherIsTalking')}
          </Text>
        )}
        <View style={styles.controls}>
          <TalkButton
            recording={recording}
            variant={isTop ? 'primary' : 'accent'}
            style={styles.talkButton}
          />
          <RoundButton
            disabled={recording.isDisabled}
            icon="keyboard"
            label={t('conversation.compose')}
            variant={isTop ? 'soft' : 'hero'}
            onPress={openComposer}
            testID="compose-button"
          />
        </View>
      </View>
      <Composer
        language={language}
        side={side}
        isOpen={isComposing}
        onSubmit={submitText}
        onClose={() => setIsComposing(false)}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: {flex: 1},
  narrowSurface: {padding: 10},
  content: {flex: 1, gap: spacing.sm},
  header: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  note: {flexShrink: 1},
  controls: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm},
  talkButton: {flex: 1},
});
