import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  LevelMeter,
  RecordingFailureNotice,
  TalkButton,
} from '@features/recording';
import {Button, Notice, useShowToast} from '@ui/components';
import {TOUCH_TARGET} from '@ui/theme';

import {Flashcard} from '../components/Flashcard';
import {PronunciationReport} from '../components/PronunciationReport';
import {SkipButton} from '../components/SkipButton';
import {StepLayout} from '../components/StepLayout';
import {gradeSpeech} from '../logic/pronunciation';
import {useAutoplay} from '../logic/useQuizAudio';
import {useSpeechAttempt} from '../logic/useSpeechAttempt';
import type {QuestionProps} from './questionProps';

export function RepeatQuestion({
  question,
  outcome,
  onAnswer,
  onCannotSpeak,
}: QuestionProps<'repeat'>): ReactElement {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const {word, target} = question;
  const {recording, clip, response} = useSpeechAttempt(target.lao, {
    onSpeech: recognizedText => onAnswer(gradeSpeech(question, recognizedText)),
    onUnavailable(cause) {
      showToast(t(`quiz.replaced_${cause}`));
      onCannotSpeak();
    },
  });
  useAutoplay(target);

  if (outcome && clip && response) {
    return (
      <StepLayout title={t('quiz.prompt_repeat')}>
        <PronunciationReport
          target={target}
          recognizedText={response.text}
          clipPath={clip.path}
        />
      </StepLayout>
    );
  }

  const actions = (
    <>
      {recording.failure && (
        <RecordingFailureNotice failure={recording.failure} />
      )}
      {response?.status === 'no_speech' && (
        <Notice icon="mic-off" message={t('quiz.noSpeech')} />
      )}
      <View style={styles.status}>
        {recording.status === 'recording' ? (
          <LevelMeter />
        ) : (
          <SkipButton label={t('quiz.cannotSpeak')} onPress={onCannotSpeak} />
        )}
      </View>
      {clip && !response ? (
        <Button
          label={t('quiz.scoring')}
          variant="secondary"
          isLoading
          style={styles.scoring}
        />
      ) : (
        <TalkButton recording={recording} />
      )}
    </>
  );
  return (
    <StepLayout title={t('quiz.prompt_repeat')} actions={actions}>
      <Flashcard
        text={target}
        illustration={word.illustration}
        isPlaybackDisabled={recording.status !== 'idle'}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  status: {justifyContent: 'center', minHeight: TOUCH_TARGET},
  // As tall as the talk button that it replaces.
  scoring: {minHeight: 68},
});
