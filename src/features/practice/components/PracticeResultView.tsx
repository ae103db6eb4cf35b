import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDueWordCount} from '@features/progress';
import {type QuizResultProps, ResultView} from '@features/quiz';

export function PracticeResultView({
  result,
  onRestart,
}: QuizResultProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dueCount = useDueWordCount();
  const tomorrowCount = useDueWordCount(1);
  const hasDueWords = dueCount > 0;
  const upToDateMessage =
    tomorrowCount > 0
      ? t('practice.dueTomorrow', {count: tomorrowCount})
      : t('practice.nothingDue');
  const doneAction = {
    label: t('practice.done'),
    onPress: () => navigation.goBack(),
  };
  const restartAction = {label: t('practice.again'), onPress: onRestart};

  return (
    <ResultView
      result={result}
      isSuccess
      title={t('practice.finished')}
      message={
        hasDueWords
          ? t('practice.stillDue', {count: dueCount})
          : upToDateMessage
      }
      primaryAction={hasDueWords ? restartAction : doneAction}
      secondaryAction={hasDueWords ? doneAction : restartAction}
    />
  );
}
