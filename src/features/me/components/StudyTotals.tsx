import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  countWholeMinutes,
  useLevelResults,
  useStudy,
  useWordStats,
} from '@features/progress';
import {MetricTiles} from '@ui/components';

export function StudyTotals(): ReactElement {
  const {t} = useTranslation();
  const wordCount = useWordStats(
    state => Object.keys(state.statsByWordId).length,
  );
  const starCount = useLevelResults(state =>
    Object.values(state.resultsByLevelId).reduce(
      (sum, result) => sum + result.bestStars,
      0,
    ),
  );
  const seconds = useStudy(state =>
    Object.values(state.daysByDate).reduce((sum, day) => sum + day.seconds, 0),
  );
  return (
    <MetricTiles
      metrics={[
        {label: t('progress.totalWords'), value: String(wordCount)},
        {label: t('progress.totalStars'), value: String(starCount)},
        {
          label: t('progress.totalMinutes'),
          value: String(countWholeMinutes(seconds)),
        },
      ]}
    />
  );
}
