import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {usePlaybackControl, VoiceTag} from '@features/audio';
import {useMicrophone} from '@features/recording';
import {markUnknownWords} from '@features/translate';
import {
  FlatPressable,
  IconCircle,
  Tag,
  Text,
  TONE_COLORS,
} from '@ui/components';
import {spacing, TOUCH_TARGET, useIsSingleColumn} from '@ui/theme';
import type {Language} from '@core/text';

import {getTurnUtterance, type Turn} from '../logic/turn';
import {type Side, SIDE_COLORS} from './sides';

/** Of both texts together, so that the two halves use one size. */
const MAX_TITLE_LENGTH = 48;

interface TurnViewProps {
  turn: Turn;
  /** The language of the reader, which is shown first. */
  language: Language;
  side: Side;
  isLatest: boolean;
}

/** Both texts of a turn. A press plays the translation again. */
export function TurnView({
  turn,
  language,
  side,
  isLatest,
}: TurnViewProps): ReactElement {
  const {t} = useTranslation();
  const colors = SIDE_COLORS[side];
  const utterance = getTurnUtterance(turn);
  const {icon, label, togglePlayback} = usePlaybackControl(utterance);
  const isMicrophoneReserved = useMicrophone(state => state.isReserved);
  const isLong = turn.source.length + turn.target.length > MAX_TITLE_LENGTH;
  const wideVariant = isLong ? 'heading' : 'title';
  const latestVariant = useIsSingleColumn() ? 'subheading' : wideVariant;
  const target = markUnknownWords(
    turn.target,
    turn.unknownWords,
    colors.warning,
  );
  const isListener = utterance.language === language;

  return (
    <FlatPressable
      accessibilityHint={label}
      disabled={isMicrophoneReserved}
      onPress={togglePlayback}
      style={styles.turn}
      testID="turn"
    >
      <Text
        aria-live="polite"
        variant={isLatest ? latestVariant : 'body'}
        color={colors.text}
        testID="turn-text"
      >
        {isListener ? target : turn.source}
      </Text>
      <View style={styles.row}>
        <IconCircle
          name={icon}
          size={18}
          diameter={28}
          color={colors.highlight}
          backgroundColor={TONE_COLORS[colors.tag].background}
        />
        <Text
          variant={isLatest ? 'body' : 'caption'}
          color={colors.mutedText}
          style={styles.otherText}
        >
          {isListener ? turn.source : target}
        </Text>
      </View>
      {/* A recording's meter or notice takes the space of the tags. */}
      {isLatest && !isMicrophoneReserved && (
        <View style={[styles.row, styles.tags]}>
          <Tag
            label={t(`translate.method_${turn.translationMethod}`)}
            tone={colors.tag}
          />
          {isListener && <VoiceTag utterance={utterance} tone={colors.tag} />}
          {turn.unknownWords.length > 0 && (
            <Tag
              label={t('translate.unknownWordsShort', {
                words: turn.unknownWords.join(', '),
              })}
              tone="accent"
            />
          )}
        </View>
      )}
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  turn: {minHeight: TOUCH_TARGET},
  row: {alignItems: 'center', flexDirection: 'row', gap: 6},
  otherText: {flex: 1},
  tags: {flexWrap: 'wrap', paddingTop: spacing.xs},
});
