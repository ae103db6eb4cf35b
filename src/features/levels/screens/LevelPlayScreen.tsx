import type {ReactElement} from 'react';

import {useLevelResults} from '@features/progress';
import {Quiz} from '@features/quiz';
import type {RootScreenProps} from '@core/navigation';
import {useServices} from '@core/services';

import {LevelResultView} from '../components/LevelResultView';
import {loadLevelPlan} from '../logic/loadLevelPlan';

export function LevelPlayScreen({
  route,
  navigation,
}: RootScreenProps<'LevelPlay'>): ReactElement {
  const services = useServices();
  const recordAttempt = useLevelResults(state => state.recordAttempt);
  const {courseId, levelId} = route.params;
  const openLevel = (nextLevelId: string): void =>
    navigation.setParams({levelId: nextLevelId});
  return (
    <Quiz
      key={levelId}
      loadPlan={() => loadLevelPlan(services, courseId, levelId)}
      onFinish={({accuracy}) => recordAttempt(levelId, accuracy)}
      renderResult={props => (
        <LevelResultView {...props} onOpenLevel={openLevel} />
      )}
    />
  );
}
