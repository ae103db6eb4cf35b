import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SentenceTexts, TeachingPointCard} from '@features/courses';
import {Button, Card, type TextSpan} from '@ui/components';

import type {QuizWord} from '../logic/quizWord';
import {useAutoplay} from '../logic/useQuizAudio';
import {Flashcard} from './Flashcard';
import {PromptRow} from './PromptRow';
import {StepLayout} from './StepLayout';

interface WordIntroductionProps {
  word: QuizWord;
  onContinue: () => void;
}

export function WordIntroduction({
  word,
  onContinue,
}: WordIntroductionProps): ReactElement {
  const {t} = useTranslation();
  const {example, teaches} = word;
  const exampleSpans = example?.segments.flatMap<TextSpan>(text => [
    text.includes(word.lao)
      ? {text, color: 'primary', backgroundColor: 'primarySoft'}
      : {text},
    {text: ' '},
  ]);
  useAutoplay(word);
  return (
    <StepLayout
      title={t('quiz.newWord')}
      actions={<Button label={t('quiz.gotIt')} onPress={onContinue} />}
    >
      <Flashcard text={word} illustration={word.illustration} />
      {teaches && <TeachingPointCard point={teaches} />}
      {example && (
        <Card>
          <PromptRow text={example}>
            <SentenceTexts sentence={example} laoSpans={exampleSpans} />
          </PromptRow>
        </Card>
      )}
    </StepLayout>
  );
}
