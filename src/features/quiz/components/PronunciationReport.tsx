import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useAudio} from '@features/audio';
import {
  Button,
  Card,
  CircularProgress,
  FixedSizeText,
  Text,
  useShowToast,
} from '@ui/components';
import {radius, spacing, useIsSingleColumn, useTheme} from '@ui/theme';
import {useServices} from '@core/services';

import {
  isPassingScore,
  scorePronunciation,
  scoreSegment,
} from '../logic/pronunciation';
import type {SpokenText} from '../logic/quizWord';
import {AnswerMotion} from './AnswerMotion';
import {VerdictIcon} from './ChoiceCard';

function MarkedSegment({
  text,
  isCorrect,
}: {
  text: string;
  isCorrect: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isSingleColumn = useIsSingleColumn();
  return (
    <View
      accessible
      accessibilityLabel={t(
        isCorrect ? 'quiz.segmentClear' : 'quiz.segmentWeak',
        {text},
      )}
      style={[
        styles.segment,
        {backgroundColor: isCorrect ? colors.successSoft : colors.dangerSoft},
      ]}
    >
      <Text
        variant={isSingleColumn ? 'subheading' : 'heading'}
        color={isCorrect ? 'success' : 'danger'}
        style={styles.segmentText}
      >
        {text}
      </Text>
      <VerdictIcon isCorrect={isCorrect} size={18} />
    </View>
  );
}

interface PronunciationReportProps {
  target: SpokenText;
  recognizedText: string;
  clipPath: string;
}

/** The score of a recording, each part marked, and the learner's voice beside the model. */
export function PronunciationReport({
  target,
  recognizedText,
  clipPath,
}: PronunciationReportProps): ReactElement {
  const {t} = useTranslation();
  const {audioPlayer} = useServices();
  const showToast = useShowToast();
  const playUtterance = useAudio(state => state.playUtterance);
  const stopAudio = useAudio(state => state.stopAudio);
  const score = scorePronunciation(target.lao, recognizedText);

  const playRecording = async (): Promise<void> => {
    await stopAudio();
    await audioPlayer
      .playFile(clipPath, 'normal')
      .catch(() => showToast(t('quiz.recordingUnplayable')));
  };

  return (
    <AnswerMotion isCorrect={isPassingScore(score)}>
      <Card style={styles.card}>
        <CircularProgress
          progress={score / 100}
          label={t('quiz.pronunciationScore', {score})}
          size={112}
        >
          <FixedSizeText size={34} testID="pronunciation-score">
            {String(score)}
          </FixedSizeText>
        </CircularProgress>
        <View style={styles.row}>
          {target.segments.map((segment, index) => (
            <MarkedSegment
              key={index}
              text={segment}
              isCorrect={isPassingScore(scoreSegment(segment, recognizedText))}
            />
          ))}
        </View>
        <Text color="textMuted" align="center">
          {recognizedText
            ? t('quiz.heard', {text: recognizedText})
            : t('quiz.notRecognized')}
        </Text>
        <View style={styles.row}>
          <Button
            icon="volume-up"
            label={t('quiz.playModel')}
            variant="secondary"
            isCompact
            onPress={() => playUtterance(target.utterance)}
            style={styles.button}
          />
          <Button
            icon="person"
            label={t('quiz.playRecording')}
            variant="secondary"
            isCompact
            onPress={playRecording}
            style={styles.button}
          />
        </View>
      </Card>
    </AnswerMotion>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.lg},
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'center',
  },
  segment: {
    alignItems: 'center',
    borderRadius: radius.small,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  segmentText: {flexShrink: 1},
  button: {flexGrow: 1},
});
