import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Illustration, isIllustrationName} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';

import {CardLabel} from '../components/CardLabel';
import {ChoiceCard, type ChoiceStatus} from '../components/ChoiceCard';
import {SkipButton} from '../components/SkipButton';
import {SpeakerButtons} from '../components/SpeakerButtons';
import {StepLayout} from '../components/StepLayout';
import {gradeWord} from '../logic/question';
import type {QuizWord} from '../logic/quizWord';
import {useMeaning} from '../logic/useMeaning';
import {useAutoplay} from '../logic/useQuizAudio';
import type {QuestionProps} from './questionProps';

const OPTION_GAP = spacing.md;

interface OptionProps {
  word: QuizWord;
  status: ChoiceStatus;
  isDisabled: boolean;
  onPress: () => void;
}

/** A beginner cannot read the script yet, so an option also shows its picture or its meaning. */
function Option({
  word,
  status,
  isDisabled,
  onPress,
}: OptionProps): ReactElement {
  const meaning = useMeaning(word);
  const pictureSize = useIsSingleColumn() ? 40 : 60;
  return (
    <ChoiceCard
      accessibilityLabel={`${word.lao}, ${meaning}`}
      contentStyle={styles.optionContent}
      disabled={isDisabled}
      onPress={onPress}
      status={status}
      style={styles.option}
      testID="option"
    >
      <View style={[styles.picture, {minHeight: pictureSize}]}>
        {isIllustrationName(word.illustration) ? (
          <Illustration name={word.illustration} size={pictureSize} />
        ) : (
          <CardLabel size={18} color="primary" columnGap={OPTION_GAP}>
            {meaning}
          </CardLabel>
        )}
      </View>
      <CardLabel size={23} columnGap={OPTION_GAP}>
        {word.lao}
      </CardLabel>
    </ChoiceCard>
  );
}

export function ListenPickQuestion({
  question,
  outcome,
  onAnswer,
  onCannotListen,
}: QuestionProps<'listenPick'>): ReactElement {
  const {t} = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const [selectedOption, setSelectedOption] = useState<QuizWord>();
  const {word, options} = question;
  useAutoplay(word);

  const getStatus = (option: QuizWord): ChoiceStatus => {
    if (outcome && option === word) {
      return 'correct';
    }
    return option === selectedOption ? 'wrong' : 'idle';
  };
  const selectOption = (option: QuizWord): void => {
    setSelectedOption(option);
    onAnswer(gradeWord(word, option === word));
  };

  return (
    <StepLayout title={t('quiz.prompt_listenPick')}>
      <SpeakerButtons
        utterance={word.utterance}
        size={isSingleColumn ? 64 : 92}
      />
      <View style={styles.options}>
        {options.map(option => (
          <Option
            key={option.id}
            word={option}
            status={getStatus(option)}
            isDisabled={Boolean(outcome)}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
      {!outcome && (
        <SkipButton label={t('quiz.cannotListen')} onPress={onCannotListen} />
      )}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: OPTION_GAP},
  option: {flexBasis: '40%', flexGrow: 1},
  optionContent: {gap: spacing.xs, paddingTop: spacing.lg},
  picture: {justifyContent: 'center', maxWidth: '100%'},
});
