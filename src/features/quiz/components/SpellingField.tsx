import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {RoundButton, Text, TONE_COLORS} from '@ui/components';
import {
  BORDER_WIDTH,
  radius,
  spacing,
  TOUCH_TARGET,
  useIsSingleColumn,
  useTheme,
} from '@ui/theme';

import {formatLetter} from '../logic/spelling';
import {AnswerMotion} from './AnswerMotion';
import {VerdictIcon} from './ChoiceCard';

interface SpellingFieldProps {
  spelling: string;
  /** `undefined` until the spelling is checked. */
  isCorrect: boolean | undefined;
  onDelete: () => void;
}

/** Shows the chosen tiles as one word, with each mark on its consonant. */
export function SpellingField({
  spelling,
  isCorrect,
  onDelete,
}: SpellingFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isSingleColumn = useIsSingleColumn();
  const isChecked = isCorrect !== undefined;
  const verdictTone = isCorrect ? 'success' : 'danger';
  const {background, content} =
    TONE_COLORS[isChecked ? verdictTone : 'primary'];
  return (
    <AnswerMotion
      isCorrect={isCorrect}
      style={[
        styles.field,
        {backgroundColor: colors[background], borderColor: colors[content]},
      ]}
    >
      <View
        aria-live="polite"
        style={[styles.text, !isSingleColumn && styles.centeredText]}
      >
        {spelling ? (
          <Text
            size={isSingleColumn ? 24 : 36}
            isBold
            align="center"
            testID="spelling"
          >
            {formatLetter(spelling.charAt(0)) + spelling.slice(1)}
          </Text>
        ) : (
          <Text variant="caption" color="primary" align="center">
            {t('quiz.spellPlaceholder')}
          </Text>
        )}
      </View>
      <View style={styles.action}>
        {isChecked ? (
          <VerdictIcon isCorrect={isCorrect} size={26} />
        ) : (
          <RoundButton
            icon="backspace"
            iconColor="primary"
            label={t('quiz.deleteLetter')}
            disabled={!spelling}
            onPress={onDelete}
          />
        )}
      </View>
    </AnswerMotion>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
    flexDirection: 'row',
    minHeight: 96,
    padding: spacing.sm,
  },
  text: {flex: 1},
  centeredText: {marginLeft: TOUCH_TARGET},
  action: {alignItems: 'center', width: TOUCH_TARGET},
});
