import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';

import {CourseUnavailable} from '@features/courses';
import {Screen} from '@ui/components';
import {useServices} from '@core/services';

import {detectAvailability} from '../logic/detectAvailability';
import type {QuizPlan} from '../logic/question';
import type {QuizResult} from '../logic/quizResult';
import type {QuizSetup} from '../logic/quizState';
import {createSeed} from '../logic/random';
import {QuizHeader} from './QuizHeader';
import {QuizPlayer} from './QuizPlayer';
import {QuizSkeleton} from './QuizSkeleton';

type Phase<Plan> =
  | {name: 'loading' | 'failed'}
  | {name: 'playing'; setup: QuizSetup & {plan: Plan}}
  | {name: 'finished'; plan: Plan; result: QuizResult};

export interface QuizResultProps<Plan = QuizPlan> {
  plan: Plan;
  result: QuizResult;
  onRestart: () => void;
}

interface QuizProps<Plan> {
  /** Called at the start of each run. */
  loadPlan: () => Promise<Plan>;
  onFinish?: (result: QuizResult) => void;
  renderResult: (props: QuizResultProps<Plan>) => ReactElement;
}

/** The screen of a level or practice session, from loading to its result. */
export function Quiz<Plan extends QuizPlan>({
  loadPlan,
  onFinish,
  renderResult,
}: QuizProps<Plan>): ReactElement {
  const services = useServices();
  const [phase, setPhase] = useState<Phase<Plan>>({name: 'loading'});
  const restartQuiz = (): void => setPhase({name: 'loading'});

  const prepareRun = useEffectEvent(async (): Promise<Phase<Plan>> => {
    const plan = await loadPlan();
    const availability = await detectAvailability(services, plan.words);
    return {
      name: 'playing',
      setup: {plan, availability, seed: createSeed(services.random)},
    };
  });
  useEffect(() => {
    if (phase.name === 'loading') {
      prepareRun().then(setPhase, () => setPhase({name: 'failed'}));
    }
  }, [phase.name]);

  switch (phase.name) {
    case 'playing':
      return (
        <QuizPlayer
          setup={phase.setup}
          onFinish={result => {
            onFinish?.(result);
            setPhase({name: 'finished', plan: phase.setup.plan, result});
          }}
        />
      );
    case 'finished':
      return renderResult({
        plan: phase.plan,
        result: phase.result,
        onRestart: restartQuiz,
      });
    default:
      return (
        <Screen header={<QuizHeader />}>
          {phase.name === 'failed' ? (
            <CourseUnavailable onRetry={restartQuiz} />
          ) : (
            <QuizSkeleton />
          )}
        </Screen>
      );
  }
}
