import type {ReactElement} from 'react';

import {Quiz} from '@features/quiz';
import {useServices} from '@core/services';

import {PracticeResultView} from '../components/PracticeResultView';
import {loadPracticePlan} from '../logic/loadPracticePlan';

export function PracticeScreen(): ReactElement {
  const services = useServices();
  return (
    <Quiz
      loadPlan={() => loadPracticePlan(services)}
      renderResult={props => <PracticeResultView {...props} />}
    />
  );
}
