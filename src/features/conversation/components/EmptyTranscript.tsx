import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStarterPhrases} from '@features/dictionary';
import {useMicrophone} from '@features/recording';
import {FlatPressable, Text, TONE_COLORS} from '@ui/components';
import {
  radius,
  spacing,
  TOUCH_TARGET,
  useIsSingleColumn,
  useTheme,
} from '@ui/theme';
import {getDirectionFrom, type Language, selectSides} from '@core/text';

import {type Side, SIDE_COLORS} from './sides';

interface EmptyTranscriptProps {
  language: Language;
  side: Side;
  onPick: (text: string) => void;
}

/** Explains how to talk, and offers phrases for the first turn. */
export function EmptyTranscript({
  language,
  side,
  onPick,
}: EmptyTranscriptProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const isSingleColumn = useIsSingleColumn();
  const isMicrophoneReserved = useMicrophone(state => state.isReserved);
  const phrases = useStarterPhrases();
  const colors = SIDE_COLORS[side];
  const chipColors = TONE_COLORS[colors.tag];

  return (
    <View>
      <Text
        variant={isSingleColumn ? 'subheading' : 'title'}
        color={colors.text}
      >
        {t('conversation.emptyTitle')}
      </Text>
      <Text
        variant={isSingleColumn ? 'caption' : 'body'}
        color={colors.mutedText}
      >
        {t('conversation.emptyHint')}
      </Text>
      {!isSingleColumn && !isMicrophoneReserved && (
        <View style={styles.chips}>
          {phrases.map(phrase => {
            const {source} = selectSides(getDirectionFrom(language), phrase);
            return (
              <FlatPressable
                key={phrase.id}
                onPress={() => onPick(source)}
                style={[
                  styles.chip,
                  {backgroundColor: theme.colors[chipColors.background]},
                ]}
              >
                <Text isBold color={chipColors.content}>
                  {source}
                </Text>
              </FlatPressable>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
  chip: {
    borderRadius: radius.tile,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
  },
});
