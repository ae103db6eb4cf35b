import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStudyTimer, useWordStats} from '@features/progress';
import {ProgressBar, Screen, Text} from '@ui/components';

import {listSpokenTexts} from '../logic/detectAvailability';
import type {Availability} from '../logic/question';
import {
  mergeWordAnswers,
  type QuizResult,
  summarizeQuiz,
} from '../logic/quizResult';
import {countConsecutiveCorrect, type QuizSetup} from '../logic/quizState';
import {useForegroundTimer} from '../logic/useForegroundTimer';
import {InaudibleTextsContext} from '../logic/useQuizAudio';
import {useQuizState} from '../logic/useQuizState';
import {QuestionView} from '../questions/QuestionView';
import {FeedbackPanel} from './FeedbackPanel';
import {LeaveConfirmation} from './LeaveConfirmation';
import {QuizHeader} from './QuizHeader';
import {WordIntroduction} from './WordIntroduction';

interface QuizPlayerProps {
  setup: QuizSetup;
  onFinish: (result: QuizResult) => void;
}

export function QuizPlayer({setup, onFinish}: QuizPlayerProps): ReactElement {
  const {t} = useTranslation();
  const [state, dispatch] = useQuizState(setup);
  const {plan, questionIndex, outcomes} = state;
  const markActivity = useStudyTimer(plan.subject);
  const getDurationSec = useForegroundTimer();
  const recordAnswers = useWordStats(stats => stats.recordAnswers);
  const [newWord] = state.pendingIntroductions;
  const question = state.questions[questionIndex]!;
  const currentOutcome = outcomes[questionIndex];

  const saveAnswers = (): void => recordAnswers(mergeWordAnswers(outcomes));
  const restrictAvailability = (restriction: Partial<Availability>): void =>
    dispatch({type: 'restrictAvailability', restriction});
  const disableListening = (): void =>
    restrictAvailability({
      inaudibleTexts: listSpokenTexts(plan.words).map(({lao}) => lao),
    });
  const finishIntroduction = (): void => {
    markActivity();
    dispatch({type: 'finishIntroduction'});
  };
  const continueQuiz = (): void => {
    markActivity();
    if (outcomes.length < plan.questionCount) {
      dispatch({type: 'showNextQuestion'});
    } else {
      saveAnswers();
      onFinish(summarizeQuiz(plan.words, outcomes, getDurationSec()));
    }
  };

  const header = (
    <QuizHeader>
      <ProgressBar
        progress={outcomes.length / plan.questionCount}
        label={t('quiz.progress')}
        style={styles.fill}
      />
      <Text
        isBold
        color="textMuted"
      >{`${questionIndex + 1} / ${plan.questionCount}`}</Text>
    </QuizHeader>
  );

  return (
    <Screen header={header} isScrollable={false} testID="quiz">
      <InaudibleTextsContext value={state.availability.inaudibleTexts}>
        <View onTouchEnd={markActivity} style={styles.fill}>
          {newWord ? (
            <WordIntroduction
              key={newWord.id}
              word={newWord}
              onContinue={finishIntroduction}
            />
          ) : (
            <QuestionView
              key={`${questionIndex}-${state.replacementCount}`}
              question={question}
              outcome={currentOutcome}
              onAnswer={outcome =>
                dispatch({type: 'answerQuestion', question, outcome})
              }
              onCannotListen={disableListening}
              onCannotSpeak={() => restrictAvailability({canSpeak: false})}
            />
          )}
          {currentOutcome && (
            <FeedbackPanel
              question={question}
              outcome={currentOutcome}
              comboCount={countConsecutiveCorrect(outcomes)}
              onContinue={continueQuiz}
            />
          )}
        </View>
      </InaudibleTextsContext>
      <LeaveConfirmation onLeave={saveAnswers} />
    </Screen>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
