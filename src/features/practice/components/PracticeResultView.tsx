import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {isDue, useWordStats} from '@features/progress';
import {type QuizResultProps, ResultView} from '@features/quiz';
import {useServices} from '@core/services';

/** Says what the next session holds. */
function useReviewMessage(): string {
  const {t} = useTranslation();
  const nowMs = useServices().clock.now();
  const stats = Object.values(useWordStats(state => state.statsByWordId));
  const countDue = (timeMs: number): number =>
    stats.filter(stat => isDue(stat, timeMs)).length;

  const dueCount = countDue(nowMs);
  if (dueCount > 0) {
    return t('practice.stillDue', {count: dueCount});
  }
  const tomorrowCount = countDue(
    moment(nowMs).add(1, 'day').endOf('day').valueOf(),
  );
  return tomorrowCount > 0
    ? t('practice.dueTomorrow', {count: tomorrowCount})
    : t('practice.nothingDue');
}

export function PracticeResultView({
  result,
  onRestart,
}: QuizResultProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const message = useReviewMessage();
  return (
    <ResultView
      result={result}
      isSuccess
      title={t('practice.finished')}
      message={message}
      primaryAction={{
        label: t('practice.done'),
        onPress: () => navigation.goBack(),
      }}
      secondaryAction={{label: t('practice.again'), onPress: onRestart}}
    />
  );
}
