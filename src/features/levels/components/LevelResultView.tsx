import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useClearedPredicate} from '@features/courses';
import {calculateStarCount, useLevelResults} from '@features/progress';
import {type QuizResultProps, ResultView} from '@features/quiz';
import {useOpenTab} from '@core/navigation';

import {countAnswersToNextStar} from '../logic/countAnswersToNextStar';
import type {LevelPlan} from '../logic/loadLevelPlan';
import {StarRating} from './StarRating';

/** Indexed by the attempt's star count. */
const TITLE_KEYS = [
  'levels.titleFailed',
  'levels.titleCleared',
  'levels.titleCleared',
  'levels.titlePerfect',
] as const;

interface LevelResultViewProps extends QuizResultProps<LevelPlan> {
  onOpenLevel: (levelId: string) => void;
}

export function LevelResultView({
  plan,
  result,
  onRestart,
  onOpenLevel,
}: LevelResultViewProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {levelId, nextLevelId, courseLevelIds, questionCount} = plan;
  const bestStars = useLevelResults(
    state => state.resultsByLevelId[levelId]?.bestStars ?? 0,
  );
  const starCount = calculateStarCount(result.accuracy);
  const missingCount = countAnswersToNextStar(
    bestStars,
    result.correctCount,
    questionCount,
  );
  const isCleared = bestStars > 0;
  const areCleared = useClearedPredicate();
  const isCourseComplete = !nextLevelId && areCleared(courseLevelIds);

  const backAction = {
    label: t('levels.backToCourse'),
    onPress: () => navigation.goBack(),
  };
  const catalogueAction = {
    label: t('levels.allCourses'),
    onPress: () => openTab('Learn'),
  };
  const exitAction = isCourseComplete ? catalogueAction : backAction;
  const forwardAction = nextLevelId
    ? {label: t('levels.nextLevel'), onPress: () => onOpenLevel(nextLevelId)}
    : exitAction;
  const replayAction = {label: t('levels.replay'), onPress: onRestart};

  return (
    <ResultView
      result={result}
      isSuccess={starCount > 0}
      rating={
        <StarRating
          starCount={bestStars}
          isEarlierBest={starCount < bestStars}
        />
      }
      title={t(
        isCourseComplete && starCount > 0
          ? 'levels.titleCourseComplete'
          : TITLE_KEYS[starCount]!,
      )}
      message={
        missingCount === undefined
          ? t('levels.allStars')
          : t(
              isCleared ? 'levels.answersToNextStar' : 'levels.answersToClear',
              {number: missingCount, stars: bestStars + 1},
            )
      }
      primaryAction={isCleared ? forwardAction : replayAction}
      secondaryAction={isCleared ? replayAction : backAction}
    />
  );
}
