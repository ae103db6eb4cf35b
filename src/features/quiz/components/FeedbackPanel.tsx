import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, ScrollView, StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button, Tag, Text, TONE_COLORS} from '@ui/components';
import {
  durationMs,
  radius,
  SCREEN_GUTTER,
  spacing,
  useIsSingleColumn,
  useTheme,
} from '@ui/theme';

import {listSolutions, type Outcome, type Question} from '../logic/question';
import {formatLetter} from '../logic/spelling';
import {useSoundEffect} from '../logic/useQuizAudio';
import {VerdictIcon} from './ChoiceCard';
import {Gloss} from './Gloss';
import {PromptRow} from './PromptRow';

const MIN_COMBO_COUNT = 3;

interface FeedbackPanelProps {
  question: Question;
  outcome: Outcome;
  /** The number of consecutive correct answers. */
  comboCount: number;
  onContinue: () => void;
}

export function FeedbackPanel({
  question,
  outcome,
  comboCount,
  onContinue,
}: FeedbackPanelProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  const isSingleColumn = useIsSingleColumn();
  const {isCorrect, explanation, explainedLetters} = outcome;
  const tone = TONE_COLORS[isCorrect ? 'success' : 'danger'];
  const title = t(isCorrect ? 'quiz.correct' : 'quiz.wrong');
  const solutions = listSolutions(question, outcome);
  // The panel's colour continues under the home indicator.
  const surfaceStyle = {
    backgroundColor: colors[tone.background],
    marginBottom: -bottom,
    paddingBottom: bottom + spacing.lg,
  };

  useSoundEffect(isCorrect ? 'correct' : 'wrong', solutions[0]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View
      entering={FadeInDown.duration(durationMs.transition)}
      style={[styles.panel, surfaceStyle]}
      testID="feedback"
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.row}>
          <VerdictIcon isCorrect={isCorrect} size={30} />
          <Text
            variant={isSingleColumn ? 'subheading' : 'heading'}
            color={tone.content}
            style={styles.title}
          >
            {title}
          </Text>
          {comboCount >= MIN_COMBO_COUNT && (
            <Tag
              icon="bolt"
              label={t('quiz.combo', {number: comboCount})}
              tone="accent"
              style={styles.combo}
            />
          )}
        </View>
        {explanation ? (
          <View style={styles.row} testID="explanation">
            <Text
              size={isSingleColumn ? 15 : 18}
              isBold
              color={tone.content}
              style={styles.explanation}
            >
              {explanation}
            </Text>
            {explainedLetters?.map((letter, index) => (
              <Text key={index} variant="heading" color={tone.content}>
                {formatLetter(letter)}
              </Text>
            ))}
          </View>
        ) : null}
        {solutions.map(solution => (
          <PromptRow key={solution.lao} text={solution}>
            <Gloss text={solution} />
          </PromptRow>
        ))}
      </ScrollView>
      <Button label={t('quiz.continue')} onPress={onContinue} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    gap: spacing.md,
    maxHeight: '65%',
    padding: SCREEN_GUTTER,
  },
  content: {gap: spacing.xs},
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  title: {flexGrow: 1},
  explanation: {maxWidth: '100%'},
  combo: {alignSelf: 'center'},
});
