import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  MIN_TRACE_SIMILARITY,
  scoreTrace,
  type Stroke,
  TracingPad,
} from '@features/handwriting';
import {Button, Card, convertToPercent} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';

import {AnswerMotion} from '../components/AnswerMotion';
import {Gloss} from '../components/Gloss';
import {PromptRow} from '../components/PromptRow';
import {StepLayout} from '../components/StepLayout';
import {gradeWord} from '../logic/question';
import {useAutoplay} from '../logic/useQuizAudio';
import type {QuestionProps} from './questionProps';

export function HandwriteQuestion({
  question,
  outcome,
  onAnswer,
}: QuestionProps<'handwrite'>): ReactElement {
  const {t} = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const {word, letter} = question;
  useAutoplay(word);

  const submitTrace = (): void => {
    const similarity = scoreTrace(letter, strokes);
    const isCorrect = similarity >= MIN_TRACE_SIMILARITY;
    onAnswer({
      ...gradeWord(word, isCorrect),
      explanation: t(isCorrect ? 'quiz.traceAccepted' : 'quiz.traceRejected', {
        percent: convertToPercent(similarity),
        minPercent: convertToPercent(MIN_TRACE_SIMILARITY),
      }),
    });
  };

  // With large text the prompt comes last, so that the canvas and its buttons need no scrolling.
  const prompt = (
    <Card style={styles.prompt}>
      <PromptRow text={word} pictureWord={word}>
        <Gloss text={word} />
      </PromptRow>
    </Card>
  );

  return (
    <StepLayout
      title={t('quiz.prompt_handwrite', {letter})}
      actions={
        !outcome && (
          <Button
            label={t('quiz.check')}
            disabled={strokes.length === 0}
            onPress={submitTrace}
          />
        )
      }
    >
      {!isSingleColumn && prompt}
      <AnswerMotion isCorrect={outcome?.isCorrect}>
        <TracingPad
          letter={letter}
          strokes={strokes}
          onChangeStrokes={setStrokes}
          isDisabled={Boolean(outcome)}
        />
      </AnswerMotion>
      {isSingleColumn && prompt}
    </StepLayout>
  );
}

const styles = StyleSheet.create({prompt: {paddingVertical: spacing.sm}});
