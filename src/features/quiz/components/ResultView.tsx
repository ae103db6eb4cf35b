import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ReminderOffer, useStreak, useTodayProgress} from '@features/progress';
import {
  Button,
  MetricTiles,
  Notice,
  Screen,
  type StatusAction,
  Tag,
  Text,
} from '@ui/components';
import {useIsSingleColumn} from '@ui/theme';
import {formatDuration} from '@core/i18n';

import type {QuizResult} from '../logic/quizResult';
import {useSoundEffect} from '../logic/useQuizAudio';
import {Mascot} from './Mascot';
import {QuizHeader} from './QuizHeader';
import {WeakWordList} from './WeakWordList';

function GoalTag(): ReactElement {
  const {t} = useTranslation();
  const {minutes, goalMinutes, isMet} = useTodayProgress();
  return (
    <View style={styles.goal}>
      {isMet ? (
        <Tag icon="check-circle" label={t('quiz.goalMet')} tone="success" />
      ) : (
        <Tag
          icon="flag"
          label={t('quiz.goalProgress', {minutes, goalMinutes})}
          tone="accent"
        />
      )}
    </View>
  );
}

interface ResultViewProps {
  result: QuizResult;
  isSuccess: boolean;
  title: string;
  message: string;
  /** Shown between the mascot and the title. */
  rating?: ReactNode;
  primaryAction: StatusAction;
  secondaryAction: StatusAction;
}

export function ResultView({
  result,
  isSuccess,
  title,
  message,
  rating,
  primaryAction,
  secondaryAction,
}: ResultViewProps): ReactElement {
  const {t} = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const streak = useStreak();
  const {accuracy, durationSec, weakWords} = result;
  // With large text, two fixed buttons would leave little room for the result.
  const secondaryButton = <Button {...secondaryAction} variant="secondary" />;
  useSoundEffect(isSuccess ? 'finish' : 'wrong');

  return (
    <Screen
      header={
        <QuizHeader>
          <GoalTag />
        </QuizHeader>
      }
      footer={
        <>
          <Button {...primaryAction} />
          {!isSingleColumn && secondaryButton}
        </>
      }
      testID="quiz-result"
    >
      <Mascot isCelebrating={isSuccess} />
      {rating}
      <View>
        <Text
          accessibilityRole="header"
          variant={isSingleColumn ? 'heading' : 'title'}
          align="center"
        >
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      <MetricTiles
        metrics={[
          {label: t('quiz.accuracy'), value: `${accuracy}%`},
          {label: t('quiz.time'), value: formatDuration(durationSec)},
          {label: t('progress.currentStreak'), value: String(streak.current)},
        ]}
      />
      <ReminderOffer />
      {weakWords.length > 0 ? (
        <WeakWordList weakWords={weakWords} />
      ) : (
        <Notice
          icon="check-circle"
          tone="success"
          message={t('quiz.noWeakWords')}
        />
      )}
      {isSingleColumn && secondaryButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  goal: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end'},
});
